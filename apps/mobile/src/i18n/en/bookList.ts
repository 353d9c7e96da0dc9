export const bookList = {} as const;
