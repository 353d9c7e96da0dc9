import { groupBooksByShelf } from '@spinehound/logic';
import { size, space } from '@spinehound/tokens';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LibraryIcon from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { MessagePanel } from '../../components/MessagePanel';
import { useOwnedBooks } from '../../session/useRows';
import { listStyles } from './listStyles';
import type { SetSheet } from './sheets/SheetRequest';
import { ShelfList } from './ShelfList';
import { useLibraryShelves } from './useLibraryShelves';

/** The shelves and books of one of the user's libraries, with the controls that edit them. */
export function LibraryContents({
  libraryId,
  setSheet,
}: {
  libraryId: string;
  setSheet: SetSheet;
}) {
  const { t } = useTranslation('libraries');
  const shelves = useLibraryShelves(libraryId);
  const ownedBooks = useOwnedBooks();
  const shelvesWithBooks = useMemo(
    () => groupBooksByShelf(shelves, ownedBooks),
    [shelves, ownedBooks],
  );
  // New shelves go last, so that is the one being filled.
  const lastShelf = shelves.at(-1);
  const addShelf = () => setSheet({ kind: 'newShelf', libraryId });

  if (!lastShelf) {
    return (
      <ScrollView contentContainerStyle={listStyles.content}>
        <MessagePanel
          icon={LibraryIcon}
          title={t('library.empty.title')}
          message={t('library.empty.message')}
        >
          <Button icon={Plus} label={t('shelf.add')} onPress={addShelf} />
        </MessagePanel>
      </ScrollView>
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Button
          icon={Plus}
          label={t('book.add')}
          onPress={() => setSheet({ kind: 'addBook', shelf: lastShelf })}
          style={styles.toolbarButton}
        />
        <Button
          variant="secondary"
          icon={LibraryIcon}
          label={t('shelf.add')}
          onPress={addShelf}
          style={styles.toolbarButton}
        />
      </View>
      <ShelfList
        shelves={shelvesWithBooks}
        onEditBook={(book) => setSheet({ kind: 'editBook', book })}
        renderShelfActions={(shelf) => (
          <>
            <IconAction
              icon={Plus}
              color="accent"
              label={t('book.addTo', { shelfName: shelf.name })}
              onPress={() => setSheet({ kind: 'addBook', shelf })}
            />
            <IconAction
              icon={Ellipsis}
              label={t('moreActions', { name: shelf.name })}
              onPress={() => setSheet({ kind: 'shelfMenu', shelf })}
            />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: size.dialog,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
  toolbarButton: { flex: 1 },
});
