import { findTitleIssue } from '@spinehound/logic';
import type { WantedBook } from '@spinehound/types';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../i18n/formatDate';
import { BookCountdown } from '../capacity/BookCountdown';

export function BookTags({ book, isActive }: { book: WantedBook; isActive: boolean }) {
  const { t } = useTranslation('bookList');
  const foundDate = book.lastFoundAt && formatDate(book.lastFoundAt);
  return (
    <>
      {foundDate ? (
        <Tag color="match" icon={Check} label={t('row.found', { date: foundDate })} />
      ) : null}
      {isActive && <BookCountdown wantedBookId={book.id} />}
      {isActive && findTitleIssue(book.title) !== null && (
        <Tag color="warning" icon={TriangleAlert} label={t('row.unscannable')} />
      )}
    </>
  );
}
