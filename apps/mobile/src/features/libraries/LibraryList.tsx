import { FlashList } from '@shopify/flash-list';
import { sortLibraries } from '@spinehound/logic';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LIST_PROPS } from '../../components/listProps';
import { MessagePanel } from '../../components/MessagePanel';
import { useLibraries } from '../../session/useRows';
import { useSyncStatus } from '../../session/useSyncStatus';
import { FirstSyncStatus } from '../sync/FirstSyncStatus';
import { LibraryListItem } from './LibraryListItem';
import { listStyles } from './listStyles';
import type { SetSheet } from './sheets/SheetRequest';

interface Props {
  setSheet: SetSheet;
  onOpenLibrary: (libraryId: string) => void;
}

export function LibraryList({ setSheet, onOpenLibrary }: Props) {
  const { t } = useTranslation('libraries');
  const { hasSynced } = useSyncStatus();
  const libraries = useLibraries();
  const sortedLibraries = useMemo(() => sortLibraries(libraries), [libraries]);
  return (
    <FlashList
      {...LIST_PROPS}
      contentContainerStyle={listStyles.content}
      data={sortedLibraries}
      keyExtractor={(library) => library.id}
      renderItem={({ item: library }) => (
        <LibraryListItem
          library={library}
          onOpen={() => onOpenLibrary(library.id)}
          onOpenMenu={() => setSheet({ kind: 'libraryMenu', library })}
        />
      )}
      ListEmptyComponent={
        hasSynced ? (
          <MessagePanel icon={LibraryBig} title={t('empty.title')} message={t('empty.message')}>
            <Button
              icon={Plus}
              label={t('empty.action')}
              onPress={() => setSheet({ kind: 'newLibrary' })}
            />
          </MessagePanel>
        ) : (
          <FirstSyncStatus namespace="libraries" />
        )
      }
    />
  );
}
