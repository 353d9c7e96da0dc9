export { BookListError, type BookListProblem } from './BookListError';
export {
  cleanBookText,
  findBookErrors,
  type BookError,
  type BookErrors,
  type BookValues,
} from './bookValues';
export { exportBookList } from './exportBookList';
export { assertImportSize, MAX_IMPORT_BOOKS, MAX_IMPORT_MEGABYTES } from './limits';
export type { ListEntry, SkipReason } from './listEntry';
export { markDuplicates } from './markDuplicates';
export { readBookList, readBookListFile, type BookList } from './readBookList';
