import { BookListError, readBookList, readBookListFile } from '../../src';

function readEntries(input: string | Uint8Array) {
  return (typeof input === 'string' ? readBookList(input) : readBookListFile(input)).entries;
}

/** Returns `[title, author]` for each wanted book of `input`. */
export function readWantedBooks(input: string | Uint8Array) {
  return readEntries(input)
    .filter((entry) => !entry.skipReason)
    .map(({ title, author }) => [title, author]);
}

/** Returns `[title, skipReason]` for each skipped row of `input`. */
export function readSkippedRows(input: string) {
  return readEntries(input)
    .filter((entry) => entry.skipReason)
    .map(({ title, skipReason }) => [title, skipReason]);
}

export function getProblem(input: string | Uint8Array) {
  try {
    readEntries(input);
    return null;
  } catch (error) {
    if (error instanceof BookListError) return error.problem;
    throw error;
  }
}
