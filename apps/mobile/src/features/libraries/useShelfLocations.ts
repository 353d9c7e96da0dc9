import type { OwnedLocation } from '@spinehound/logic';
import { useMemo } from 'react';
import { useLibraries, useShelves } from '../../session/useRows';

export interface ShelfLocation extends OwnedLocation {
  libraryId: string;
  shelfId: string;
}

/** Returns the location of every shelf, by shelf id. */
export function useShelfLocations(): ReadonlyMap<string, ShelfLocation> {
  const libraries = useLibraries();
  const shelves = useShelves();
  return useMemo(() => {
    const libraryNames = new Map(libraries.map(({ id, name }) => [id, name]));
    return new Map(
      shelves.map(({ id, name, libraryId }) => [
        id,
        { shelfId: id, shelfName: name, libraryId, libraryName: libraryNames.get(libraryId) ?? '' },
      ]),
    );
  }, [libraries, shelves]);
}
