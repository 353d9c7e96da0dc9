import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSessionManager } from '../../session/useSessionManager';
import { useSyncStatus } from '../../session/useSyncStatus';
import { useAuthRequest } from '../auth/useAuthRequest';

export function ConfirmSignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const sessionManager = useSessionManager();
  const { pendingEditCount, rejections } = useSyncStatus();
  const { runRequest, isPending, errorMessage } = useAuthRequest();
  // The text of a rejected edit also exists only on this device.
  const unsentCount = pendingEditCount + rejections.length;
  const hasUnsentEdits = unsentCount > 0;
  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      message={t(hasUnsentEdits ? 'signOut.unsentMessage' : 'signOut.message')}
      confirmLabel={t(hasUnsentEdits ? 'signOut.confirmUnsent' : 'signOut.label')}
      cancelLabel={t('signOut.cancel')}
      loading={isPending}
      onConfirm={() => runRequest(() => sessionManager.signOut())}
      onClose={onClose}
    >
      {hasUnsentEdits && (
        <Notice
          tone="warning"
          message={t('signOut.unsent', { count: unsentCount })}
          detail={t('signOut.unsentDetail')}
        />
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </ConfirmationSheet>
  );
}
