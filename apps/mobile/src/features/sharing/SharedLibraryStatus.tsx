import { getApiErrorCode } from '@spinehound/sync';
import { NOT_SHARED_CODE } from '@spinehound/types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { MessagePanel } from '../../components/MessagePanel';
import { useIsOnline } from '../../session/useIsOnline';

const PANELS = {
  empty: { icon: LibraryBig, tone: 'muted' },
  notShared: { icon: Unlink, tone: 'muted' },
  offline: { icon: WifiOff, tone: 'muted' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

interface Props {
  isLoaded: boolean;
  error: unknown;
  onRetry: () => void;
}

function getViewState(isLoaded: boolean, error: unknown, isOnline: boolean) {
  if (isLoaded) return 'empty';
  if (getApiErrorCode(error) === NOT_SHARED_CODE) return 'notShared';
  if (!isOnline) return 'offline';
  return error ? 'failed' : 'loading';
}

/** What a share link shows when there are no shelves to list. */
export function SharedLibraryStatus({ isLoaded, error, onRetry }: Props) {
  const { t } = useTranslation(['sharing', 'common']);
  const state = getViewState(isLoaded, error, useIsOnline());
  if (state === 'loading') return <LoadingRows rowCount={6} />;
  return (
    <MessagePanel
      {...PANELS[state]}
      title={t(`view.${state}.title`)}
      message={t(`view.${state}.message`)}
    >
      {state === 'failed' && <Button label={t('common:retry')} onPress={onRetry} />}
    </MessagePanel>
  );
}
