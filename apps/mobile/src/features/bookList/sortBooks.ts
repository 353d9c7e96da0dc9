import { getSurnames } from '@spinehound/logic';
import type { WantedBook } from '@spinehound/types';

export const SORT_ORDERS = ['newest', 'title', 'author'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Sorts after every name. */
const UNKNOWN_SURNAME = '\uFFFF';

const surnameCache = new WeakMap<WantedBook, string>();

function getSurname(book: WantedBook): string {
  let surname = surnameCache.get(book);
  if (surname === undefined) {
    surname = getSurnames(book.author ?? '')[0] ?? UNKNOWN_SURNAME;
    surnameCache.set(book, surname);
  }
  return surname;
}

/** The keys are already normalized, and `localeCompare` is slow on Hermes. */
function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, (left: WantedBook, right: WantedBook) => number> = {
  newest: (left, right) => compareKeys(right.createdAt, left.createdAt),
  title: (left, right) => compareKeys(left.normTitle, right.normTitle),
  author: (left, right) =>
    compareKeys(getSurname(left), getSurname(right)) ||
    compareKeys(left.normTitle, right.normTitle),
};

/** Ties are ordered by id, so that every device shows the same order. */
export function sortBooks(books: readonly WantedBook[], sortOrder: SortOrder): WantedBook[] {
  const compareBooks = COMPARATORS[sortOrder];
  return [...books].sort(
    (left, right) => compareBooks(left, right) || compareKeys(left.id, right.id),
  );
}
