import type { OwnedBook, WritableFields } from '@spinehound/types';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useOwnedBooks } from '../../../session/useRows';
import { useBookForm } from '../../books/useBookForm';
import { useDeleteRow } from '../useDeleteRow';
import { useShelfLocations } from '../useShelfLocations';
import { BookFormSheet } from './BookFormSheet';

export function EditOwnedBookSheet({ book, onClose }: { book: OwnedBook; onClose: () => void }) {
  const { t } = useTranslation(['libraries', 'common']);
  const saveChanges = useSaveChanges();
  const deleteRow = useDeleteRow();
  const form = useBookForm(book);
  const [shelfId, setShelfId] = useState(book.shelfId);
  const location = useShelfLocations().get(shelfId);
  const isDeleted = !useOwnedBooks().some(({ id }) => id === book.id);
  const hasMoved = shelfId !== book.shelfId;
  const isDirty = form.isDirty || hasMoved;
  const row = { entity: 'ownedBook', entityId: book.id } as const;

  const save = usePendingAction(async () => {
    if (!form.validateValues() || !location) return;
    if (!isDirty) return onClose();
    const fields: WritableFields<'ownedBook'> = {
      ...form.changedValues,
      ...(hasMoved && { shelfId, libraryId: location.libraryId }),
      // Another device deleted the book during this edit, which would otherwise be lost.
      ...(isDeleted && { deleted: false }),
    };
    if (await saveChanges([{ ...row, fields }])) onClose();
  });

  const deletion = usePendingAction(async () => {
    if (await deleteRow(row, book.title)) onClose();
  });

  return (
    <BookFormSheet
      title={t('book.edit')}
      bookId={book.id}
      form={form}
      location={location}
      isDirty={isDirty}
      onChangeShelf={setShelfId}
      onSubmit={save.run}
      onClose={onClose}
    >
      <Button label={t('common:save')} onPress={save.run} />
      <Button variant="secondary" icon={Trash} label={t('book.delete')} onPress={deletion.run} />
    </BookFormSheet>
  );
}
