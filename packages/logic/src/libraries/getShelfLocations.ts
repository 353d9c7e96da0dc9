import type { Library, Shelf } from '@spinehound/types';

export interface ShelfLocation {
  libraryId: string;
  libraryName: string;
  shelfId: string;
  shelfName: string;
}

/** Returns the location of every shelf in one of `libraries`, by shelf id. */
export function getShelfLocations(
  libraries: readonly Library[],
  shelves: readonly Shelf[],
): ReadonlyMap<string, ShelfLocation> {
  const libraryNames = new Map(libraries.map(({ id, name }) => [id, name]));
  const locations = new Map<string, ShelfLocation>();
  for (const { id: shelfId, name: shelfName, libraryId } of shelves) {
    const libraryName = libraryNames.get(libraryId);
    if (libraryName) locations.set(shelfId, { libraryId, libraryName, shelfId, shelfName });
  }
  return locations;
}
