import type { TitleMatch } from '@spinehound/logic';
import type { ScanSession } from '@spinehound/types';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useCapacity } from '../../session/useCapacity';
import { useSession } from '../../session/useSession';
import { useSetFound } from './useSetFound';

/** The books matched in one scan, each once. It lives in memory only. */
export function useScanSession(source: ScanSession['source']) {
  const { createId, clock } = useSession();
  const { activeBooks } = useCapacity();
  const setFound = useSetFound();

  function createScanSession(): ScanSession {
    return { id: createId(), source, startedAt: new Date(clock.now()).toISOString(), matches: [] };
  }

  // A store, because `recordMatches` must see the result of a call made before the next render.
  const [store] = useState(() => createStore(createScanSession));

  /** Returns the matches whose book is new to this scan, and refreshes their found dates. */
  function recordMatches(titleMatches: readonly TitleMatch[], imageIndex?: number): TitleMatch[] {
    const newMatches: TitleMatch[] = [];
    for (const titleMatch of titleMatches) {
      const { wantedBookId, confidence } = titleMatch;
      const { matches } = store.getState();
      if (matches.some((match) => match.wantedBookId === wantedBookId)) continue;
      const book = activeBooks.find(({ id }) => id === wantedBookId);
      if (!book) continue;

      store.setState({ matches: [...matches, { wantedBookId, confidence, imageIndex }] });
      if (book.lastFoundAt) void setFound(book.id, true);
      newMatches.push(titleMatch);
    }
    return newMatches;
  }

  const { id, matches } = useStore(store);
  return { id, matches, recordMatches, startNewSession: () => store.setState(createScanSession()) };
}
