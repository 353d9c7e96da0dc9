export const libraries = {} as const;
