import { getShelfLocations, type ShelfLocation } from '@spinehound/logic';
import { useMemo } from 'react';
import { useLibraries, useShelves } from '../../session/useRows';

/** Returns the location of every shelf, by shelf id. */
export function useShelfLocations(): ReadonlyMap<string, ShelfLocation> {
  const libraries = useLibraries();
  const shelves = useShelves();
  return useMemo(() => getShelfLocations(libraries, shelves), [libraries, shelves]);
}
