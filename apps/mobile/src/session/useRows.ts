import type { Library, OwnedBook, Shelf, WantedBook } from '@spinehound/types';
import { useStore } from 'zustand';
import { useSession } from './useSession';

// Each list is unsorted, and omits deleted rows and the contents of deleted rows.

export function useWantedBooks(): readonly WantedBook[] {
  return useStore(useSession().state, (state) => state.wantedBooks);
}

export function useLibraries(): readonly Library[] {
  return useStore(useSession().state, (state) => state.libraries);
}

export function useShelves(): readonly Shelf[] {
  return useStore(useSession().state, (state) => state.shelves);
}

export function useOwnedBooks(): readonly OwnedBook[] {
  return useStore(useSession().state, (state) => state.ownedBooks);
}
