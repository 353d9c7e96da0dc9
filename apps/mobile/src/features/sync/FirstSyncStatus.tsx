import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { MessagePanel } from '../../components/MessagePanel';
import { useIsOnline } from '../../session/useIsOnline';
import { useSession } from '../../session/useSession';
import { useSyncStatus } from '../../session/useSyncStatus';

interface Props {
  /** The i18n namespace whose `notLoaded` texts name what is missing. */
  namespace: 'bookList' | 'libraries';
}

/** Shown in place of an empty state until this device has pulled the account once. */
export function FirstSyncStatus({ namespace, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation(['common', 'bookList', 'libraries']);
  const { retrySync } = useSession();
  const { failure } = useSyncStatus();
  const isOnline = useIsOnline();
  if (isOnline && !failure) return <LoadingRows rowCount={6} />;
  return (
    <MessagePanel
      icon={CloudOff}
      tone="muted"
      title={t(`${namespace}:notLoaded.title`)}
      message={t(`${namespace}:notLoaded.message`)}
    >
      <Button variant="secondary" label={t('retry')} disabled={!isOnline} onPress={retrySync} />
      {children}
    </MessagePanel>
  );
}
