import type { WantedBook } from '@spinehound/types';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../books/createBookChange';
import { getFreeCapacity } from '../capacity/getFreeCapacity';

const DOUBLE_PRESS_INTERVAL_MS = 400;

/** The returned function deletes a book, offers Undo, and resolves to whether it was deleted. */
export function useDeleteBook(): (book: WantedBook) => Promise<boolean> {
  const { t } = useTranslation(['bookList', 'common']);
  const session = useSession();
  const saveChanges = useSaveChanges();
  const lastDeletionTimeMs = useRef(0);

  return useCallback(
    async ({ id, title, active }) => {
      async function restoreBook(): Promise<void> {
        const { capacity } = session.state.getState();
        // Restoring it as active would pause the book that was activated in the meantime.
        const exceedsCapacity = active && getFreeCapacity(capacity) === 0;
        const fields = exceedsCapacity ? { deleted: false, active: false } : { deleted: false };
        const isRestored = await saveChanges([createBookChange(id, fields)]);
        if (isRestored && exceedsCapacity) {
          showToast({ message: t('toasts.restoredPaused', { title }) });
        }
      }

      // The second press of a double press hits the row that has replaced the deleted one.
      const nowMs = Date.now();
      if (Math.abs(nowMs - lastDeletionTimeMs.current) < DOUBLE_PRESS_INTERVAL_MS) return false;
      lastDeletionTimeMs.current = nowMs;

      const isDeleted = await saveChanges([createBookChange(id, { deleted: true })]);
      if (isDeleted) {
        showToast({
          message: t('toasts.deleted', { title }),
          action: { label: t('common:undo'), onPress: () => void restoreBook() },
        });
      }
      return isDeleted;
    },
    [saveChanges, session, t],
  );
}
