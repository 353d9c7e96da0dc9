import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { compareBooksByTitle } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import type { OwnedBook } from '@spinehound/types';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LIST_PROPS } from '../../components/listProps';
import { MessagePanel } from '../../components/MessagePanel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useOwnedBooks } from '../../session/useRows';
import { searchBooks } from '../books/searchBooks';
import { listStyles } from './listStyles';
import { OwnedBookRow } from './OwnedBookRow';
import type { SetSheet } from './sheets/SheetRequest';
import { useLibraryFormatters } from './useLibraryFormatters';
import { useShelfLocations } from './useShelfLocations';

/** Answers "do I own this?" with the books of every library that match `query`. */
export function OwnedBookResults({ query, setSheet }: { query: string; setSheet: SetSheet }) {
  const { t } = useTranslation('libraries');
  const { formatLocation } = useLibraryFormatters();
  const locations = useShelfLocations();
  const ownedBooks = useOwnedBooks();
  const sortedBooks = useMemo(() => [...ownedBooks].sort(compareBooksByTitle), [ownedBooks]);
  const results = useMemo(() => searchBooks(sortedBooks, query), [sortedBooks, query]);
  const isOwned = results.length > 0;
  const answer = isOwned ? t('search.owned', { count: results.length }) : t('search.notOwned');
  useAnnouncement(answer);

  const listRef = useRef<FlashListRef<OwnedBook>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  function renderBook({ item: book }: { item: OwnedBook }) {
    const location = locations.get(book.shelfId);
    return (
      <OwnedBookRow
        book={book}
        location={location && formatLocation(location)}
        onEdit={() => setSheet({ kind: 'editBook', book })}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      {...LIST_PROPS}
      contentContainerStyle={listStyles.content}
      data={results}
      renderItem={renderBook}
      keyExtractor={(book) => book.id}
      ListHeaderComponent={
        <View role="status" style={styles.answer}>
          {isOwned ? (
            <AppText variant="caption" color="muted">
              {answer}
            </AppText>
          ) : (
            <MessagePanel
              icon={SearchX}
              tone="muted"
              title={answer}
              message={t('search.notOwnedHelp')}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ answer: { paddingTop: space.xs, paddingBottom: space.md } });
