import type { ShelfLocation } from '@spinehound/logic';
import { useTranslation } from 'react-i18next';
import type { LibraryCounts } from './useLibraryCounts';

export function useLibraryFormatters() {
  const { t } = useTranslation(['libraries', 'bookList']);

  function formatCounts({ shelfCount, bookCount }: LibraryCounts) {
    return {
      shelves: t('shelfCount', { count: shelfCount }),
      books: t('bookCount', { count: bookCount }),
    };
  }

  function formatSummary(counts: LibraryCounts): string {
    return t('summary', formatCounts(counts));
  }

  function formatLocation({ libraryName, shelfName }: ShelfLocation): string {
    return t('bookList:warnings.location', { libraryName, shelfName });
  }

  return { formatCounts, formatSummary, formatLocation };
}
