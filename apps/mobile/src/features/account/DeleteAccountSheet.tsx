import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { useAccount } from '../../session/useAccount';
import { useLibraries, useWantedBooks } from '../../session/useRows';
import { useSession } from '../../session/useSession';
import { useSessionManager } from '../../session/useSessionManager';
import { useAuthRequest } from '../auth/useAuthRequest';
import { ManageSubscriptionButton } from '../billing/ManageSubscriptionButton';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const { api } = useSession();
  const sessionManager = useSessionManager();
  const wantedBookCount = useWantedBooks().length;
  const libraryCount = useLibraries().length;
  const { runRequest, isPending, errorMessage } = useAuthRequest();

  async function deleteAccount(): Promise<void> {
    await api.delete('/me');
    await sessionManager.signOut('accountDeleted');
  }

  return (
    <ConfirmationSheet
      title={t('delete.title')}
      message={t('delete.message', { email })}
      confirmLabel={t('delete.confirm')}
      loading={isPending}
      onConfirm={() => runRequest(deleteAccount)}
      onClose={onClose}
    >
      {wantedBookCount + libraryCount > 0 && (
        <Panel>
          {wantedBookCount > 0 && (
            <PanelRow icon={BookOpen} title={t('delete.wantedBooks', { count: wantedBookCount })} />
          )}
          {libraryCount > 0 && (
            <PanelRow icon={LibraryBig} title={t('delete.libraries', { count: libraryCount })} />
          )}
        </Panel>
      )}
      <Notice tone="warning" message={t('delete.billing')} detail={t('delete.billingDetail')} />
      <ManageSubscriptionButton />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </ConfirmationSheet>
  );
}
