import { useCallback } from 'react';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../books/createBookChange';
import { getFreeCapacity } from './getFreeCapacity';
import { useOpenLimitSheet } from './useOpenLimitSheet';

/** Returns a stable function that activates a book, or opens the Limit sheet at capacity. */
export function useActivateBook(): (wantedBookId: string) => void {
  const session = useSession();
  const saveChanges = useSaveChanges();
  const openLimitSheet = useOpenLimitSheet();
  return useCallback(
    (wantedBookId) => {
      const { capacity } = session.state.getState();
      if (capacity.activeBookIds.has(wantedBookId)) return;
      if (getFreeCapacity(capacity) === 0) openLimitSheet(wantedBookId);
      else void saveChanges([createBookChange(wantedBookId, { active: true })]);
    },
    [session, saveChanges, openLimitSheet],
  );
}
