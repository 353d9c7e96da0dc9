import type { RowChange } from '@spinehound/types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast/toastQueue';
import { useSession } from '../session/useSession';

/** The returned function resolves to whether `changes` were stored, and reports a failure. */
export function useSaveChanges(): (changes: RowChange[]) => Promise<boolean> {
  const { t } = useTranslation();
  const session = useSession();
  return useCallback(
    async (changes) => {
      try {
        await session.saveChanges(changes);
        return true;
      } catch {
        showToast({ tone: 'danger', message: t('saveFailed') });
        return false;
      }
    },
    [session, t],
  );
}
