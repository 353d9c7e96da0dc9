export { BookListError, type BookListProblem } from './BookListError';
export { exportBookList } from './exportBookList';
export { assertImportSize } from './limits';
export type { ListEntry, SkipReason } from './listEntry';
export { markDuplicates } from './markDuplicates';
export { readBookList, readBookListFile, type BookList } from './readBookList';
