import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAddBookForm, type AddedBook } from '../../features/bookList/useAddBookForm';
import { WantedBookWarnings } from '../../features/bookList/WantedBookWarnings';
import { BookFields } from '../../features/books/BookFields';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { BooksScreenProps } from '../../navigation/BooksStack';

export function AddBookScreen({ navigation, route }: BooksScreenProps<'AddBook'>) {
  const { t } = useTranslation(['bookList', 'common']);
  const { form, addBook, submitAndClear } = useAddBookForm(route.params?.title);
  const { discardSheet, leaveWithoutConfirmation } = useLeaveGuard(form.isDirty);
  const [isSaving, setIsSaving] = useState(false);
  const [addedBook, setAddedBook] = useState<AddedBook | null>(null);

  async function saveAndLeave(): Promise<void> {
    if (addedBook && !form.isDirty) return leaveWithoutConfirmation();
    const values = form.validateValues();
    if (!values || isSaving) return;
    setIsSaving(true);
    if (await addBook(values)) leaveWithoutConfirmation();
    else setIsSaving(false);
  }

  async function saveAndStay(): Promise<void> {
    setAddedBook(await submitAndClear());
  }

  return (
    <Screen layout="form" title={t('addBook')} onBack={() => navigation.goBack()}>
      <BookFields form={form} autoFocus onSubmit={() => void saveAndLeave()} />
      {/* The saved book would count as its own duplicate while the screen closes. */}
      {!isSaving && <WantedBookWarnings title={form.title} />}
      {addedBook && !form.isDirty && (
        <Notice
          tone="accent"
          icon={Check}
          message={t(addedBook.active ? 'form.added' : 'form.addedPaused', {
            title: addedBook.title,
          })}
        />
      )}
      <Button label={t('common:save')} loading={isSaving} onPress={() => void saveAndLeave()} />
      <Button
        variant="secondary"
        label={t('form.saveAndAddAnother')}
        disabled={isSaving}
        onPress={() => void saveAndStay()}
      />
      {discardSheet}
    </Screen>
  );
}
