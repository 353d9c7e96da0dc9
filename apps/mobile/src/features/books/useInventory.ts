import type { Inventory } from '@spinehound/logic';
import { useMemo } from 'react';
import { useLibraries, useOwnedBooks, useShelves } from '../../session/useRows';

export function useInventory(): Inventory {
  const libraries = useLibraries();
  const shelves = useShelves();
  const ownedBooks = useOwnedBooks();
  return useMemo(() => ({ libraries, shelves, ownedBooks }), [libraries, shelves, ownedBooks]);
}
