import { exportBookList } from '@spinehound/logic';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useServices } from '../../services/useServices';
import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';
import { sortBooks } from './sortBooks';

const EXPORT_FILE_NAME = 'spinehound-book-list.csv';

export function useExportBookList(): () => Promise<void> {
  const { t } = useTranslation('bookList');
  const { exportCsvFile } = useServices();
  const books = useWantedBooks();
  const { activeBookIds } = useCapacity();

  return async () => {
    const exportedBooks = sortBooks(books, 'newest').map((book) => ({
      ...book,
      active: activeBookIds.has(book.id),
    }));
    try {
      await exportCsvFile(EXPORT_FILE_NAME, exportBookList(exportedBooks));
    } catch {
      showToast({ tone: 'danger', message: t('toasts.exportFailed') });
    }
  };
}
