import { space } from '@spinehound/tokens';
import type { ScanSession, WantedBook } from '@spinehound/types';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MenuSheet } from '../../components/MenuSheet';
import { useCapacity } from '../../session/useCapacity';
import { MoveToLibrarySheet } from '../libraries/MoveToLibrarySheet';
import { MatchChip } from './MatchChip';
import { useSetFound } from './useSetFound';

interface Props {
  matches: ScanSession['matches'];
  /** Horizontal padding that scrolls with the matches. */
  inset?: number;
}

/** Lists a scan's matches that are still searched for, newest first. */
export const MatchStrip = memo(function MatchStrip({ matches, inset = 0 }: Props) {
  const { t } = useTranslation('scan');
  const { activeBooks } = useCapacity();
  const setFound = useSetFound();
  const scrollViewRef = useRef<ScrollView>(null);
  const [foundBook, setFoundBook] = useState<WantedBook | null>(null);
  const [bookToMove, setBookToMove] = useState<WantedBook | null>(null);
  const books = matches
    .flatMap(({ wantedBookId }) => activeBooks.find(({ id }) => id === wantedBookId) ?? [])
    .reverse();

  async function markFound(book: WantedBook) {
    if (await setFound(book.id, true)) setFoundBook(book);
  }

  return (
    <View role="log" aria-label={t('matches.title')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: 0 })}
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
      >
        {books.map((book) => (
          <MatchChip key={book.id} book={book} onPress={() => void markFound(book)} />
        ))}
      </ScrollView>
      {foundBook && (
        <MenuSheet
          title={foundBook.title}
          subtitle={t('matches.markedFound')}
          onClose={() => setFoundBook(null)}
          items={[
            {
              title: t('matches.moveToLibrary'),
              subtitle: t('matches.moveToLibraryHelp'),
              icon: LibraryBig,
              onPress: () => setBookToMove(foundBook),
            },
            {
              title: t('matches.unmark'),
              subtitle: t('matches.unmarkHelp'),
              icon: Undo2,
              onPress: () => void setFound(foundBook.id, false),
            },
          ]}
        />
      )}
      {bookToMove && <MoveToLibrarySheet book={bookToMove} onClose={() => setBookToMove(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({ chips: { gap: space.sm } });
