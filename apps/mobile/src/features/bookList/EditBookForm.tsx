import type { WantedBook } from '@spinehound/types';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { BookFields } from '../books/BookFields';
import { createBookChange } from '../books/createBookChange';
import { useBookForm } from '../books/useBookForm';
import { useDeleteBook } from './useDeleteBook';
import { WantedBookWarnings } from './WantedBookWarnings';

export function EditBookForm({ book, isDeleted }: { book: WantedBook; isDeleted: boolean }) {
  const { t } = useTranslation(['bookList', 'common']);
  const form = useBookForm(book);
  const saveChanges = useSaveChanges();
  const deleteBook = useDeleteBook();
  const { discardSheet, leaveWithoutConfirmation } = useLeaveGuard(form.isDirty);
  const [isSaving, setIsSaving] = useState(false);

  async function writeAndLeave(write: () => Promise<boolean>): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    if (await write()) leaveWithoutConfirmation();
    else setIsSaving(false);
  }

  function submitChanges(): void {
    if (!form.validateValues()) return;
    if (!form.isDirty && !isDeleted) return leaveWithoutConfirmation();
    const restoredFields = isDeleted ? { deleted: false, active: false } : {};
    const change = createBookChange(book.id, { ...form.changedValues, ...restoredFields });
    void writeAndLeave(() => saveChanges([change]));
  }

  return (
    <>
      {isDeleted && !isSaving && <Notice tone="warning" message={t('form.deletedElsewhere')} />}
      <BookFields form={form} autoFocus onSubmit={submitChanges} />
      <WantedBookWarnings title={form.title} editedBookId={book.id} />
      <Button label={t('common:save')} loading={isSaving} onPress={submitChanges} />
      {!isDeleted && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('common:delete')}
          onPress={() => void writeAndLeave(() => deleteBook(book))}
        />
      )}
      {discardSheet}
    </>
  );
}
