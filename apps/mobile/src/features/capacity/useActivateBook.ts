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
      const { activeBooks, capacity } = session.state.getState().capacity;
      if (activeBooks.length < capacity) void saveActiveFlags(session, { [wantedBookId]: true });
      else openLimitSheet(wantedBookId);
    },
    [session, openLimitSheet],
  );
}
