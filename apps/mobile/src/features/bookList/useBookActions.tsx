import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { WantedBook } from '@spinehound/types';
import { useMemo, useState } from 'react';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import type { BooksStackParams } from '../../navigation/BooksStack';
import { createBookChange } from '../books/createBookChange';
import { useActivateBook } from '../capacity/useActivateBook';
import { MoveToLibrarySheet } from '../libraries/MoveToLibrarySheet';
import { BookMenuSheet } from './BookMenuSheet';
import { useDeleteBook } from './useDeleteBook';

export interface BookActions {
  editBook: (book: WantedBook) => void;
  moveBook: (book: WantedBook) => void;
  deleteBook: (book: WantedBook) => Promise<boolean>;
  setBookActive: (book: WantedBook, isActive: boolean) => void;
  clearFoundDate: (book: WantedBook) => void;
  openBookMenu: (book: WantedBook) => void;
}

/** Returns the row actions, whose identity is stable, and the sheets that they open. */
export function useBookActions() {
  const navigation = useNavigation<NavigationProp<BooksStackParams>>();
  const saveChanges = useSaveChanges();
  const activateBook = useActivateBook();
  const deleteBook = useDeleteBook();
  const [menuBook, setMenuBook] = useState<WantedBook | null>(null);
  const [movedBook, setMovedBook] = useState<WantedBook | null>(null);

  const actions = useMemo<BookActions>(
    () => ({
      editBook: ({ id }) => navigation.navigate('EditBook', { bookId: id }),
      moveBook: setMovedBook,
      deleteBook,
      setBookActive({ id }, isActive) {
        if (isActive) activateBook(id);
        else void saveChanges([createBookChange(id, { active: false })]);
      },
      clearFoundDate: ({ id }) => void saveChanges([createBookChange(id, { lastFoundAt: null })]),
      openBookMenu: setMenuBook,
    }),
    [activateBook, deleteBook, navigation, saveChanges],
  );

  const actionSheets = (
    <>
      {menuBook && (
        <BookMenuSheet book={menuBook} actions={actions} onClose={() => setMenuBook(null)} />
      )}
      {movedBook && <MoveToLibrarySheet book={movedBook} onClose={() => setMovedBook(null)} />}
    </>
  );
  return { actions, actionSheets };
}
