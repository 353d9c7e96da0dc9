import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../session/useSession';
import { useSyncStatus } from '../../session/useSyncStatus';
import { RejectionList } from './RejectionList';
import { useSyncSummary } from './useSyncSummary';

export function SyncSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('sync');
  const { retrySync } = useSession();
  const { rejections, isCatchingUp } = useSyncStatus();
  const { phase, isFailure, icon, label } = useSyncSummary();
  return (
    <Sheet title={t('title')} onClose={onClose}>
      {rejections.length > 0 && <RejectionList rejections={rejections} />}
      {(rejections.length === 0 || phase !== 'synced') && (
        <>
          <Notice
            tone={isFailure ? 'warning' : 'info'}
            icon={icon}
            message={label}
            detail={t(`explanation.${phase}`)}
          />
          <Button
            variant="secondary"
            label={t('syncNow')}
            loading={isCatchingUp}
            onPress={retrySync}
          />
        </>
      )}
    </Sheet>
  );
}
