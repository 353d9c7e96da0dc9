import { useIsFocused } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { useSyncStatus } from '../../session/useSyncStatus';
import { FirstSyncStatus } from '../sync/FirstSyncStatus';
import { listStyles } from './listStyles';

export function MissingLibrary({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation('libraries', { keyPrefix: 'library.missing' });
  const { hasSynced } = useSyncStatus();
  const isFocused = useIsFocused();
  // After the user deletes the library, its screen stays mounted while it slides out.
  if (!isFocused) return null;
  return (
    <ScrollView contentContainerStyle={listStyles.content}>
      {hasSynced ? (
        <MessagePanel icon={LibraryBig} tone="muted" title={t('title')} message={t('message')}>
          <Button label={t('action')} onPress={onBack} />
        </MessagePanel>
      ) : (
        <FirstSyncStatus namespace="libraries" />
      )}
    </ScrollView>
  );
}
