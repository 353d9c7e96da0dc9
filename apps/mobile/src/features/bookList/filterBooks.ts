import type { WantedBook } from '@spinehound/types';

export const BOOK_FILTERS = ['all', 'searching', 'paused', 'found'] as const;
export type BookFilter = (typeof BOOK_FILTERS)[number];
export type BooksByFilter = Record<BookFilter, readonly WantedBook[]>;

export function groupBooksByFilter(
  books: readonly WantedBook[],
  activeBookIds: ReadonlySet<string>,
): BooksByFilter {
  return {
    all: books,
    searching: books.filter(({ id }) => activeBookIds.has(id)),
    paused: books.filter(({ id }) => !activeBookIds.has(id)),
    found: books.filter(({ lastFoundAt }) => lastFoundAt !== null),
  };
}
