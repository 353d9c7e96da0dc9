import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useSession } from '../../session/useSession';

/** Returns a function that sets `lastFoundAt` to now or null, and resolves with whether it saved. */
export function useSetFound() {
  const { t } = useTranslation('scan');
  const { saveChanges, clock } = useSession();

  return async function setFound(wantedBookId: string, isFound: boolean): Promise<boolean> {
    const lastFoundAt = isFound ? new Date(clock.now()).toISOString() : null;
    try {
      await saveChanges([
        { entity: 'wantedBook', entityId: wantedBookId, fields: { lastFoundAt } },
      ]);
      return true;
    } catch {
      showToast({ tone: 'danger', message: t('matches.saveFailed') });
      return false;
    }
  };
}
