import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toast/toastQueue';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useSession } from '../../../session/useSession';
import { useBookForm } from '../../books/useBookForm';
import { useLibraryFormatters } from '../useLibraryFormatters';
import { useShelfLocations } from '../useShelfLocations';
import { BookFormSheet } from './BookFormSheet';

interface Props {
  initialShelfId: string;
  onClose: () => void;
}

export function AddOwnedBookSheet({ initialShelfId, onClose }: Props) {
  const { t } = useTranslation(['libraries', 'bookList', 'common']);
  const { formatLocation } = useLibraryFormatters();
  const { createId } = useSession();
  const saveChanges = useSaveChanges();
  const form = useBookForm();
  const [bookId, setBookId] = useState(createId);
  const [shelfId, setShelfId] = useState(initialShelfId);
  const [hasAddedBook, setHasAddedBook] = useState(false);
  const location = useShelfLocations().get(shelfId);

  const save = usePendingAction(async (onSaved: () => void) => {
    const values = form.validateValues();
    if (!values || !location) return;
    const fields = { ...values, shelfId, libraryId: location.libraryId };
    if (!(await saveChanges([{ entity: 'ownedBook', entityId: bookId, fields }]))) return;
    const message = t('book.added', { title: values.title, location: formatLocation(location) });
    showToast({ message });
    onSaved();
  });

  function startNextBook() {
    form.clearFields();
    setBookId(createId());
    setHasAddedBook(true);
  }

  function saveAndClose() {
    if (hasAddedBook && !form.isDirty) onClose();
    else save.run(onClose);
  }

  return (
    <BookFormSheet
      title={t('book.add')}
      bookId={bookId}
      form={form}
      location={location}
      isDirty={form.isDirty}
      onChangeShelf={setShelfId}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <Button label={t('common:save')} onPress={saveAndClose} />
      <Button
        variant="secondary"
        label={t('bookList:form.saveAndAddAnother')}
        onPress={() => save.run(startNextBook)}
      />
    </BookFormSheet>
  );
}
