import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSessionManager } from '../../session/useSessionManager';
import { useAuthRequest } from './useAuthRequest';

export function ConfirmRemoveBooksSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  const { runRequest, isPending, errorMessage } = useAuthRequest();
  return (
    <ConfirmationSheet
      title={t('removeBooks.title')}
      message={t('removeBooks.message')}
      confirmLabel={t('removeBooks.confirm')}
      cancelLabel={t('removeBooks.cancel')}
      loading={isPending}
      onConfirm={() => runRequest(() => sessionManager.wipeMissingReplicas())}
      onClose={onClose}
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </ConfirmationSheet>
  );
}
