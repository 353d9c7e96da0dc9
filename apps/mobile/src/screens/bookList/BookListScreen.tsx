import type { FlashListRef } from '@shopify/flash-list';
import type { WantedBook } from '@spinehound/types';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AdBanner } from '../../features/ads/AdBanner';
import { BookListActions } from '../../features/bookList/BookListActions';
import { BookListFilters } from '../../features/bookList/BookListFilters';
import { BookListStatus } from '../../features/bookList/BookListStatus';
import { EmptyBookList } from '../../features/bookList/EmptyBookList';
import { groupBooksByFilter } from '../../features/bookList/filterBooks';
import { NoMatchingBooks } from '../../features/bookList/NoMatchingBooks';
import { QuickAddForm } from '../../features/bookList/QuickAddForm';
import { createIncrementalSorter } from '../../features/bookList/sortBooks';
import { SortSheet } from '../../features/bookList/SortSheet';
import { useListOptions } from '../../features/bookList/useListOptions';
import { WantedBookList } from '../../features/bookList/WantedBookList';
import { searchBooks } from '../../features/books/searchBooks';
import type { BooksScreenProps } from '../../navigation/BooksStack';
import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';

export function BookListScreen({ navigation }: BooksScreenProps<'BookList'>) {
  const { t } = useTranslation(['bookList', 'common']);
  const books = useWantedBooks();
  const { activeBookIds } = useCapacity();
  const { filter, sortOrder, setFilter, setSortOrder } = useListOptions();
  const [query, setQuery] = useState('');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const listRef = useRef<FlashListRef<WantedBook>>(null);

  const deferredQuery = useDeferredValue(query.trim());
  const sortBooks = useMemo(() => createIncrementalSorter(sortOrder), [sortOrder]);
  const sortedBooks = useMemo(() => sortBooks(books), [books, sortBooks]);
  const booksByFilter = useMemo(
    () => groupBooksByFilter(searchBooks(sortedBooks, deferredQuery), activeBookIds),
    [sortedBooks, deferredQuery, activeBookIds],
  );

  const hasBooks = books.length > 0;

  /** Removes whatever would hide a newly added book. */
  function resetView(): void {
    setQuery('');
    if (filter !== 'all') setFilter('all');
    listRef.current?.scrollToTop();
  }

  function openAddScreen(): void {
    resetView();
    navigation.navigate('AddBook');
  }

  function openImportScreen(): void {
    resetView();
    navigation.navigate('ImportList');
  }

  const header = (
    <>
      <QuickAddForm onAdded={resetView} />
      {hasBooks && (
        <BookListFilters
          query={query}
          filter={filter}
          booksByFilter={booksByFilter}
          onChangeQuery={setQuery}
          onChangeFilter={setFilter}
          onOpenSortSheet={() => setIsSortSheetOpen(true)}
        />
      )}
    </>
  );
  const emptyState = hasBooks ? (
    <NoMatchingBooks
      filter={filter}
      hasQuery={deferredQuery !== ''}
      onAddQuery={() => navigation.navigate('AddBook', { title: deferredQuery })}
      onClearFilter={() => setFilter('all')}
    />
  ) : (
    <EmptyBookList onAdd={openAddScreen} onImport={openImportScreen} />
  );

  return (
    <Screen
      layout="list"
      title={t('common:tabs.bookList')}
      actions={
        <BookListActions hasBooks={hasBooks} onAdd={openAddScreen} onImport={openImportScreen} />
      }
      footer={<AdBanner />}
    >
      <BookListStatus />
      <WantedBookList
        listRef={listRef}
        books={booksByFilter[filter]}
        activeBookIds={activeBookIds}
        header={header}
        emptyState={emptyState}
      />
      {isSortSheetOpen && (
        <SortSheet
          sortOrder={sortOrder}
          onSelect={setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
