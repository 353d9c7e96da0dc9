import { NOT_SHARED_CODE, type SharedLibrary } from '@spinehound/types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { StatusPanel } from '../../components/StatusPanel';
import { useIsOnline } from '../../session/useIsOnline';
import type { ApiResource } from './useApiResource';

const PANELS = {
  empty: { icon: LibraryBig, tone: 'muted' },
  notShared: { icon: Unlink, tone: 'muted' },
  offline: { icon: WifiOff, tone: 'muted' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

interface Props {
  resource: ApiResource<SharedLibrary>;
  onRetry: () => void;
}

function getViewState(resource: Props['resource'], isOnline: boolean) {
  if (resource.status === 'loaded') return 'empty';
  if (resource.status === 'failed' && resource.errorCode === NOT_SHARED_CODE) return 'notShared';
  return isOnline ? resource.status : 'offline';
}

/** What a share link shows when there are no shelves to list. */
export function SharedLibraryStatus({ resource, onRetry }: Props) {
  const { t } = useTranslation(['sharing', 'common']);
  const state = getViewState(resource, useIsOnline());
  if (state === 'loading') return <LoadingRows rowCount={6} />;
  return (
    <StatusPanel
      {...PANELS[state]}
      title={t(`view.${state}.title`)}
      message={t(`view.${state}.message`)}
    >
      {state === 'failed' && <Button label={t('common:retry')} onPress={onRetry} />}
    </StatusPanel>
  );
}
