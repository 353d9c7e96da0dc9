import { BookListError } from './BookListError';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BOOKS = 20_000;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new BookListError({ code: 'tooLarge', limit: MAX_IMPORT_MEGABYTES });
  }
}

export function assertBookCount(bookCount: number): void {
  if (bookCount > MAX_IMPORT_BOOKS) {
    throw new BookListError({ code: 'tooManyBooks', limit: MAX_IMPORT_BOOKS });
  }
}
