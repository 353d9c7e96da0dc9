import type { BookValues } from '@spinehound/logic';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../books/createBookChange';
import { useBookForm } from '../books/useBookForm';
import { getFreeCapacity } from '../capacity/getFreeCapacity';
import { useActivateBook } from '../capacity/useActivateBook';

export interface AddedBook {
  title: string;
  active: boolean;
}

export function useAddBookForm(initialTitle = '') {
  const { t } = useTranslation('bookList');
  const session = useSession();
  const saveChanges = useSaveChanges();
  const activateBook = useActivateBook();
  const form = useBookForm({ title: initialTitle, author: null });

  /** Saves the book as active if there is room, else as paused. Resolves to null on failure. */
  async function addBook(values: BookValues): Promise<AddedBook | null> {
    const bookId = session.createId();
    const capacityState = session.state.getState().capacity;
    const active = getFreeCapacity(capacityState) > 0;
    const createdAt = new Date(session.clock.now()).toISOString();
    const isSaved = await saveChanges([createBookChange(bookId, { ...values, active, createdAt })]);
    if (!isSaved) return null;
    if (!active) {
      showToast({
        message: t('toasts.addedPaused', { capacity: capacityState.capacity }),
        action: { label: t('toasts.searchIt'), onPress: () => activateBook(bookId) },
      });
    }
    return { title: values.title, active };
  }

  /** Clears the fields before the save finishes, so that no keystroke of the next title is lost. */
  async function submitAndClear(): Promise<AddedBook | null> {
    const values = form.validateValues();
    if (!values) return null;
    form.clearFields();
    const addedBook = await addBook(values);
    if (addedBook) return addedBook;
    form.setTitle(values.title);
    form.setAuthor(values.author ?? '');
    return null;
  }

  return { form, addBook, submitAndClear };
}
