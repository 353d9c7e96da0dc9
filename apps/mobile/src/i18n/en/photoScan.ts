export const photoScan = {} as const;
