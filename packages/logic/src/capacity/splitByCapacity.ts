import type { WantedBook } from '@spinehound/types';
import { compareStrings } from '../compareStrings';

type Activation = Pick<WantedBook, 'id' | 'active' | 'activeChangedAt'>;

function compareActivationOrder(left: Activation, right: Activation): number {
  return (
    compareStrings(left.activeChangedAt, right.activeChangedAt) || compareStrings(left.id, right.id)
  );
}

/**
 * Splits the books flagged `active` into those that are searched and the most recently activated
 * ones that exceed `capacity`. With a finite `capacity`, both lists are in activation order.
 */
export function splitByCapacity<Book extends Activation>(
  books: readonly Book[],
  capacity: number,
): { activeBooks: Book[]; excessBooks: Book[] } {
  const flaggedBooks = books.filter((book) => book.active);
  if (capacity === Infinity) return { activeBooks: flaggedBooks, excessBooks: [] };
  flaggedBooks.sort(compareActivationOrder);
  return {
    activeBooks: flaggedBooks.slice(0, capacity),
    excessBooks: flaggedBooks.slice(capacity),
  };
}
