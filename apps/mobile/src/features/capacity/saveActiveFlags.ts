import type { Session } from '@spinehound/sync';
import { showToast } from '../../components/toast/toastQueue';
import { i18n } from '../../i18n/i18n';

/** Saves `active` for each book id atomically. On failure, shows a toast and returns false. */
export async function saveActiveFlags(
  session: Session,
  flagsByBookId: Record<string, boolean>,
): Promise<boolean> {
  try {
    await session.saveChanges(
      Object.entries(flagsByBookId).map(([entityId, active]) => ({
        entity: 'wantedBook',
        entityId,
        fields: { active },
      })),
    );
    return true;
  } catch {
    showToast({ tone: 'danger', message: i18n.t('capacity:toasts.saveFailed') });
    return false;
  }
}
