import type { SyncFailure, SyncStatus } from '@spinehound/sync';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../components/Icon';
import { useIsOnline } from '../../session/useIsOnline';
import { useSyncStatus } from '../../session/useSyncStatus';

type SyncPhase = 'synced' | 'syncing' | 'offline' | SyncFailure;

const ICONS: Partial<Record<SyncPhase, Glyph>> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
};

function getSyncPhase(status: SyncStatus, isOnline: boolean): SyncPhase {
  if (!isOnline) return 'offline';
  // After a reconnection, `failure` still describes the time offline.
  if (status.isCatchingUp) return 'syncing';
  if (status.failure) return status.failure;
  return status.pendingEditCount > 0 ? 'syncing' : 'synced';
}

export function useSyncSummary() {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const phase = getSyncPhase(status, useIsOnline());
  const count = status.pendingEditCount;
  const phaseLabel = t(`status.${phase}`);
  return {
    phase,
    isFailure: phase === status.failure,
    icon: ICONS[phase] ?? TriangleAlert,
    label:
      count > 0 && phase !== 'syncing' ? t('waiting', { status: phaseLabel, count }) : phaseLabel,
  };
}
