import { cleanBookText, findBookErrors, type BookValues } from '@spinehound/logic';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';

const EMPTY_VALUES: BookValues = { title: '', author: null };

export type BookForm = ReturnType<typeof useBookForm>;

/** The state of `BookFields`. Changes to `book` after the first render are ignored. */
export function useBookForm(book: BookValues = EMPTY_VALUES) {
  const [initialValues, setInitialValues] = useState<BookValues>(book);
  const [title, setTitle] = useState(book.title);
  const [author, setAuthor] = useState(book.author ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const titleInputRef = useRef<TextInput>(null);
  const authorInputRef = useRef<TextInput>(null);

  const values = { title: cleanBookText(title), author: cleanBookText(author) || null };
  const errors = findBookErrors(values);
  const hidesTitleError = errors.title === 'titleMissing' && !wasSubmitted;

  // Saving only these keeps another device's concurrent edit of the other field.
  const changedValues: Partial<BookValues> = {};
  if (title.trim() !== initialValues.title) changedValues.title = values.title;
  if (author.trim() !== (initialValues.author ?? '')) changedValues.author = values.author;
  const isDirty = Object.keys(changedValues).length > 0;
  useUnloadGuard(isDirty);

  /** Returns the cleaned values, or null after showing and focusing the first error. */
  function validateValues(): BookValues | null {
    setWasSubmitted(true);
    if (errors.title) titleInputRef.current?.focus();
    else if (errors.author) authorInputRef.current?.focus();
    return errors.title || errors.author ? null : values;
  }

  /** Empties the fields and focuses the title, ready for the next book. */
  function clearFields(): void {
    setInitialValues(EMPTY_VALUES);
    setTitle('');
    setAuthor('');
    setWasSubmitted(false);
    titleInputRef.current?.focus();
  }

  return {
    title,
    author,
    setTitle,
    setAuthor,
    titleError: hidesTitleError ? undefined : errors.title,
    authorError: errors.author,
    titleInputRef,
    authorInputRef,
    changedValues,
    isDirty,
    validateValues,
    clearFields,
  };
}
