import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { space } from '@spinehound/tokens';
import type { WantedBook } from '@spinehound/types';
import { useCallback, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { OrderedListCell } from '../../components/OrderedListCell';
import { useWindowClass } from '../../responsive/useWindowClass';
import { useBookActions } from './useBookActions';
import { WantedBookRow } from './WantedBookRow';

// By default FlashList follows the first visible row, which hides a book added above it and
// scrolls away from the search field when the results change.
const SCROLL_ANCHORING = { disabled: true };
// react-native-web blurs the focused input on any scroll, even one caused by typing.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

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
        data={books}
        renderItem={renderBook}
        keyExtractor={getBookId}
        CellRendererComponent={OrderedListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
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
