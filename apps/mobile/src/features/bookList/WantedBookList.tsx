import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { space } from '@spinehound/tokens';
import type { WantedBook } from '@spinehound/types';
import { useCallback, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_PROPS } from '../../components/listProps';
import { useWindowClass } from '../../responsive/useWindowClass';
import { useBookActions } from './useBookActions';
import { WantedBookRow } from './WantedBookRow';

interface Props {
  listRef: RefObject<FlashListRef<WantedBook> | null>;
  books: readonly WantedBook[];
  activeBookIds: ReadonlySet<string>;
  header: ReactElement;
  emptyState: ReactElement;
}

function getBookId(book: WantedBook): string {
  return book.id;
}

export function WantedBookList({ listRef, books, activeBookIds, header, emptyState }: Props) {
  const isWide = useWindowClass() !== 'compact';
  const { actions, actionSheets } = useBookActions();
  useScrollToTop(listRef);

  const renderBook = useCallback(
    ({ item }: { item: WantedBook }) => (
      <WantedBookRow
        book={item}
        isActive={activeBookIds.has(item.id)}
        isWide={isWide}
        actions={actions}
      />
    ),
    [actions, activeBookIds, isWide],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        {...LIST_PROPS}
        data={books}
        renderItem={renderBook}
        keyExtractor={getBookId}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        contentContainerStyle={styles.content}
      />
      {actionSheets}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xxl },
  emptyState: { paddingHorizontal: space.xl, paddingTop: space.xs },
});
