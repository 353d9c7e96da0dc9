import { compareStrings, getSurnames } from '@spinehound/logic';
import type { WantedBook } from '@spinehound/types';

export const SORT_ORDERS = ['newest', 'title', 'author'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Sorts after every name. */
const UNKNOWN_SURNAME = '\uFFFF';

const MAX_INSERTION_COUNT = 10;

type BookComparator = (left: WantedBook, right: WantedBook) => number;

const surnameCache = new WeakMap<WantedBook, string>();

function getSurname(book: WantedBook): string {
  let surname = surnameCache.get(book);
  if (surname === undefined) {
    surname = getSurnames(book.author ?? '')[0] ?? UNKNOWN_SURNAME;
    surnameCache.set(book, surname);
  }
  return surname;
}

// The keys are already normalized, and `localeCompare` is slow on Hermes.
const COMPARATORS: Record<SortOrder, BookComparator> = {
  newest: (left, right) => compareStrings(right.createdAt, left.createdAt),
  title: (left, right) => compareStrings(left.normTitle, right.normTitle),
  author: (left, right) =>
    compareStrings(getSurname(left), getSurname(right)) ||
    compareStrings(left.normTitle, right.normTitle),
};

/** Ties are ordered by id, so that every device shows the same order. */
function createComparator(sortOrder: SortOrder): BookComparator {
  const compareBooks = COMPARATORS[sortOrder];
  return (left, right) => compareBooks(left, right) || compareStrings(left.id, right.id);
}

export function sortBooks(books: readonly WantedBook[], sortOrder: SortOrder): WantedBook[] {
  return [...books].sort(createComparator(sortOrder));
}

/**
 * Returns a sort function that inserts a few changed rows into its previous result. Without a
 * JIT, a full sort of 20,000 books would delay every toggle.
 */
export function createIncrementalSorter(sortOrder: SortOrder) {
  const compareBooks = createComparator(sortOrder);
  let sortedBooks: WantedBook[] = [];

  function insertBook(book: WantedBook): void {
    const nextIndex = sortedBooks.findIndex((other) => compareBooks(book, other) < 0);
    sortedBooks.splice(nextIndex === -1 ? sortedBooks.length : nextIndex, 0, book);
  }

  return function sortIncrementally(books: readonly WantedBook[]): readonly WantedBook[] {
    const unsortedBooks = new Set(books);
    sortedBooks = sortedBooks.filter((book) => unsortedBooks.has(book));
    for (const book of sortedBooks) unsortedBooks.delete(book);

    if (unsortedBooks.size <= MAX_INSERTION_COUNT) unsortedBooks.forEach(insertBook);
    else sortedBooks = sortBooks(books, sortOrder);
    return sortedBooks;
  };
}
