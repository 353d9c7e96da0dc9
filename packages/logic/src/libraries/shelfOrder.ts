import type { RowChange, Shelf } from '@spinehound/types';
import { compareStrings } from '../compareStrings';

export type PositionedShelf = Pick<Shelf, 'id' | 'position'>;

/** Shelves added offline on two devices can share a position, so the id breaks ties. */
export function sortShelves<Item extends PositionedShelf>(shelves: readonly Item[]): Item[] {
  return [...shelves].sort(
    (left, right) => left.position - right.position || compareStrings(left.id, right.id),
  );
}

/** Returns the position after the last shelf of the library with `libraryId`. */
export function getNextShelfPosition(shelves: readonly Shelf[], libraryId: string): number {
  return shelves
    .filter((shelf) => shelf.libraryId === libraryId)
    .reduce((position, shelf) => Math.max(position, shelf.position + 1), 0);
}

/**
 * Returns the changes that move the shelf at `fromIndex` of `sortedShelves` to `toIndex`. Every
 * position is written, so the later of two concurrent reorders wins as a whole.
 */
export function moveShelf(
  sortedShelves: readonly PositionedShelf[],
  fromIndex: number,
  toIndex: number,
): RowChange[] {
  const shelfIds = sortedShelves.map((shelf) => shelf.id);
  shelfIds.splice(toIndex, 0, ...shelfIds.splice(fromIndex, 1));
  return shelfIds.map((entityId, position) => ({
    entity: 'shelf',
    entityId,
    fields: { position },
  }));
}
