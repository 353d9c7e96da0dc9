import BookOpen from 'lucide-react-native/icons/book-open';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { useSyncStatus } from '../../session/useSyncStatus';
import { FirstSyncStatus } from '../sync/FirstSyncStatus';

interface Props {
  onAdd: () => void;
  onImport: () => void;
}

/** Before the first sync it is unknown whether the account's list is empty. */
export function EmptyBookList({ onAdd, onImport }: Props) {
  const { t } = useTranslation('bookList');
  const { hasSynced } = useSyncStatus();
  const addButton = <Button icon={Plus} label={t('add')} onPress={onAdd} />;

  if (!hasSynced) return <FirstSyncStatus namespace="bookList">{addButton}</FirstSyncStatus>;
  return (
    <MessagePanel icon={BookOpen} title={t('empty.title')} message={t('empty.message')}>
      {addButton}
      <Button variant="secondary" icon={ListPlus} label={t('menu.import')} onPress={onImport} />
    </MessagePanel>
  );
}
