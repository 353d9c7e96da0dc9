import type { OwnedBook } from '@spinehound/types';
import { compareStrings } from '../compareStrings';
import { sortShelves, type PositionedShelf } from './shelfOrder';

type ShelvedBook = Pick<OwnedBook, 'id' | 'shelfId' | 'normTitle'>;

export function compareBooksByTitle(left: ShelvedBook, right: ShelvedBook): number {
  return compareStrings(left.normTitle, right.normTitle) || compareStrings(left.id, right.id);
}

/** Returns `shelves` in order, each with its books by title. Books of other shelves are dropped. */
export function groupBooksByShelf<Shelf extends PositionedShelf, Book extends ShelvedBook>(
  shelves: readonly Shelf[],
  books: readonly Book[],
): (Shelf & { books: Book[] })[] {
  const groups = new Map<string, Shelf & { books: Book[] }>(
    sortShelves(shelves).map((shelf) => [shelf.id, { ...shelf, books: [] }]),
  );
  for (const book of books) groups.get(book.shelfId)?.books.push(book);
  for (const group of groups.values()) group.books.sort(compareBooksByTitle);
  return [...groups.values()];
}
