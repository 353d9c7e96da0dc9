import type { ShelfLocation } from '@spinehound/logic';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/FormSheet';
import { BookFields } from '../../books/BookFields';
import { OwnedWarning } from '../../books/OwnedWarning';
import type { BookForm } from '../../books/useBookForm';
import { ShelfPicker } from '../shelfPicker/ShelfPicker';
import { useNewShelfForm } from '../shelfPicker/useNewShelfForm';
import { ShelfField } from './ShelfField';

interface Props {
  title: string;
  bookId: string;
  form: BookForm;
  location: ShelfLocation | undefined;
  isDirty: boolean;
  onChangeShelf: (shelfId: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** The fields of an owned book, which give way to the shelf picker. `children` are the buttons. */
export function BookFormSheet({
  title,
  bookId,
  form,
  location,
  isDirty,
  onChangeShelf,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation('libraries');
  const newShelfForm = useNewShelfForm();
  const [isPickingShelf, setIsPickingShelf] = useState(false);

  function selectShelf({ shelfId }: ShelfLocation) {
    onChangeShelf(shelfId);
    setIsPickingShelf(false);
  }

  function closePicker() {
    newShelfForm.closeForm();
    setIsPickingShelf(false);
  }

  if (isPickingShelf) {
    return (
      <FormSheet title={t('book.chooseShelf')} isDirty={newShelfForm.isDirty} onClose={closePicker}>
        <ShelfPicker
          form={newShelfForm}
          createLabel={t('picker.createAndChoose')}
          currentShelfId={location?.shelfId}
          onSelect={selectShelf}
        />
      </FormSheet>
    );
  }

  return (
    <FormSheet title={title} isDirty={isDirty} onClose={onClose}>
      <BookFields form={form} autoFocus={form.title === ''} onSubmit={onSubmit} />
      <OwnedWarning title={form.title} editedBookId={bookId} />
      <ShelfField location={location} onPress={() => setIsPickingShelf(true)} />
      {children}
    </FormSheet>
  );
}
