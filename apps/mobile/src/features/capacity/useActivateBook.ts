import { useCallback } from 'react';
import { useSession } from '../../session/useSession';
import { saveActiveFlags } from './saveActiveFlags';
import { useOpenLimitSheet } from './useOpenLimitSheet';

/** Returns a stable function that activates a book, or opens the Limit sheet at capacity. */
export function useActivateBook(): (wantedBookId: string) => void {
  const session = useSession();
  const openLimitSheet = useOpenLimitSheet();
  return useCallback(
    (wantedBookId) => {
      const { activeBookIds, capacity } = session.state.getState().capacity;
      if (activeBookIds.has(wantedBookId)) return;
      if (activeBookIds.size < capacity) void saveActiveFlags(session, { [wantedBookId]: true });
      else openLimitSheet(wantedBookId);
    },
    [session, openLimitSheet],
  );
}
