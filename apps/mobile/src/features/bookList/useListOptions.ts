import { useNavigation, useRoute } from '@react-navigation/native';
import type { BooksScreenProps } from '../../navigation/BooksStack';
import { BOOK_FILTERS, type BookFilter } from './filterBooks';
import { SORT_ORDERS, type SortOrder } from './sortBooks';

/** Keeps the filter and the sort order in the URL, where any value can be typed. */
export function useListOptions() {
  const navigation = useNavigation<BooksScreenProps<'BookList'>['navigation']>();
  const route = useRoute<BooksScreenProps<'BookList'>['route']>();
  return {
    filter: BOOK_FILTERS.find((filter) => filter === route.params?.filter) ?? 'all',
    sortOrder: SORT_ORDERS.find((sortOrder) => sortOrder === route.params?.sort) ?? 'newest',
    setFilter: (filter: BookFilter) =>
      navigation.setParams({ filter: filter === 'all' ? undefined : filter }),
    setSortOrder: (sortOrder: SortOrder) =>
      navigation.setParams({ sort: sortOrder === 'newest' ? undefined : sortOrder }),
  };
}
