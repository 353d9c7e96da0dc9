import { space } from '@spinehound/tokens';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { IconAction } from '../../components/IconAction';
import { SearchInput } from '../../components/SearchInput';
import { BOOK_FILTERS, type BookFilter, type BooksByFilter } from './filterBooks';

interface Props {
  query: string;
  filter: BookFilter;
  booksByFilter: BooksByFilter;
  onChangeQuery: (query: string) => void;
  onChangeFilter: (filter: BookFilter) => void;
  onOpenSortSheet: () => void;
}

export function BookListFilters({
  query,
  filter,
  booksByFilter,
  onChangeQuery,
  onChangeFilter,
  onOpenSortSheet,
}: Props) {
  const { t } = useTranslation('bookList');
  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchInput label={t('search')} value={query} onChangeText={onChangeQuery} />
        </View>
        <IconAction
          label={t('sortOrders.label')}
          icon={ArrowUpDown}
          variant="filled"
          onPress={onOpenSortSheet}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={t('filters.label')} style={styles.chips}>
          {BOOK_FILTERS.map((option) => (
            <FilterChip
              key={option}
              label={t(`filters.${option}`)}
              count={booksByFilter[option].length}
              selected={option === filter}
              onPress={() => onChangeFilter(option)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingVertical: space.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
  },
  search: { flex: 1 },
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xl },
});
