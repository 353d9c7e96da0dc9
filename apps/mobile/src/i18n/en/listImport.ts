export const listImport = {} as const;
