import { sortShelves } from '@spinehound/logic';
import type { Shelf } from '@spinehound/types';
import { useMemo } from 'react';
import { useShelves } from '../../session/useRows';

/** Returns the shelves of one library, in the user's order. */
export function useLibraryShelves(libraryId: string): Shelf[] {
  const shelves = useShelves();
  return useMemo(
    () => sortShelves(shelves.filter((shelf) => shelf.libraryId === libraryId)),
    [shelves, libraryId],
  );
}
