import { BookListError } from './BookListError';

const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BOOKS = 20_000;
/** Above Excel's 1,048,576 rows, all of which it can save as empty lines. */
const MAX_IMPORT_LINES = 1_100_000;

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

export function assertLineCount(text: string): void {
  if (text.split('\n', MAX_IMPORT_LINES + 1).length > MAX_IMPORT_LINES) {
    throw new BookListError({ code: 'tooManyLines', limit: MAX_IMPORT_LINES });
  }
}
