import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { MessagePanel } from '../../components/MessagePanel';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast/toastQueue';
import { useServices } from '../../services/useServices';
import { useSessionManager } from '../../session/useSessionManager';

export function StorageFailureScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const { hideSplashScreen } = useServices();
  const { loadStoredSession, signOut } = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  function confirmSignOut() {
    signOut().catch(() =>
      showToast({ tone: 'danger', message: t('storageFailure.signOutFailed') }),
    );
  }

  return (
    <Screen layout="form" title={t('common:appName')}>
      <MessagePanel
        icon={HardDrive}
        tone="danger"
        title={t('storageFailure.title')}
        message={t('storageFailure.message')}
      >
        <Button label={t('common:retry')} onPress={() => void loadStoredSession()} />
        <Button
          variant="secondary"
          label={t('storageFailure.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </MessagePanel>
      {isConfirming && (
        <ConfirmationSheet
          title={t('storageFailure.confirmTitle')}
          message={t('storageFailure.confirmMessage')}
          confirmLabel={t('storageFailure.signOut')}
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
