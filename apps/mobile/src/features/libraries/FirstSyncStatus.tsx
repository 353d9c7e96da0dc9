import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { LoadingRows } from '../../components/LoadingRows';
import { StatusPanel } from '../../components/StatusPanel';
import { useIsOnline } from '../../session/useIsOnline';
import { useSyncStatus } from '../../session/useSyncStatus';

/** Shown in place of an empty state until this device has pulled the account once. */
export function FirstSyncStatus() {
  const { t } = useTranslation('libraries');
  const { failure } = useSyncStatus();
  const isOnline = useIsOnline();
  if (isOnline && !failure) return <LoadingRows />;
  return (
    <StatusPanel
      icon={CloudOff}
      tone="muted"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
    />
  );
}
