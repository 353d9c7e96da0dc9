import type { Library, OwnedBook, Shelf } from '@spinehound/types';
import { getShelfLocations, type ShelfLocation } from '../libraries';
import { findDuplicates, getBaseTitleKey, hasSameTitle, type TitledBook } from './findDuplicates';

export interface Inventory {
  libraries: readonly Library[];
  shelves: readonly Shelf[];
  ownedBooks: readonly OwnedBook[];
}

/** Returns each shelf that holds a copy of `title`, ignoring the owned book being edited. */
export function findOwnedLocations(
  title: string,
  inventory: Inventory,
  editedBookId?: string,
): ShelfLocation[] {
  const copies = findDuplicates(title, inventory.ownedBooks, editedBookId);
  const shelfIds = new Set(copies.map((copy) => copy.shelfId));
  const locations = getShelfLocations(inventory.libraries, inventory.shelves);
  return [...shelfIds].flatMap((shelfId) => locations.get(shelfId) ?? []);
}

/** Indexes `inventory` for many lookups. The returned function locates the first copy of a book. */
export function createOwnedBookLocator(inventory: Inventory) {
  const locations = getShelfLocations(inventory.libraries, inventory.shelves);
  const booksByBaseTitle = new Map<string, OwnedBook[]>();
  for (const ownedBook of inventory.ownedBooks) {
    const key = getBaseTitleKey(ownedBook);
    const group = booksByBaseTitle.get(key);
    if (group) group.push(ownedBook);
    else booksByBaseTitle.set(key, [ownedBook]);
  }

  return function locateOwnedBook(book: TitledBook): ShelfLocation | undefined {
    const group = booksByBaseTitle.get(getBaseTitleKey(book));
    const copy = group?.find((ownedBook) => hasSameTitle(ownedBook, book));
    return copy && locations.get(copy.shelfId);
  };
}
