import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { StatusPanel } from '../../components/StatusPanel';
import { useIsOnline } from '../../session/useIsOnline';
import { useSession } from '../../session/useSession';
import { useSyncStatus } from '../../session/useSyncStatus';

interface Props {
  onAdd: () => void;
  onImport: () => void;
}

/** Before the first sync it is unknown whether the account's list is empty. */
export function EmptyBookList({ onAdd, onImport }: Props) {
  const { t } = useTranslation(['bookList', 'common']);
  const { retrySync } = useSession();
  const { hasSynced, failure } = useSyncStatus();
  const isOnline = useIsOnline();
  const addButton = <Button icon={Plus} label={t('add')} onPress={onAdd} />;

  if (hasSynced) {
    return (
      <StatusPanel icon={BookOpen} title={t('empty.title')} message={t('empty.message')}>
        {addButton}
        <Button variant="secondary" icon={ListPlus} label={t('menu.import')} onPress={onImport} />
      </StatusPanel>
    );
  }
  if (isOnline && !failure) return <LoadingRows rowCount={6} />;
  return (
    <StatusPanel
      icon={CloudOff}
      tone="muted"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
    >
      {isOnline && <Button variant="secondary" label={t('common:retry')} onPress={retrySync} />}
      {addButton}
    </StatusPanel>
  );
}
