import { useMemo } from 'react';
import { useOwnedBooks } from '../../session/useRows';
import { useLibraryShelves } from './useLibraryShelves';

export interface LibraryCounts {
  shelfCount: number;
  bookCount: number;
}

export function useLibraryCounts(libraryId: string): LibraryCounts {
  const shelves = useLibraryShelves(libraryId);
  const ownedBooks = useOwnedBooks();
  const bookCount = useMemo(
    () => ownedBooks.filter((book) => book.libraryId === libraryId).length,
    [ownedBooks, libraryId],
  );
  return { shelfCount: shelves.length, bookCount };
}
