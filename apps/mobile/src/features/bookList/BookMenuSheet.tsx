import type { WantedBook } from '@spinehound/types';
import Eraser from 'lucide-react-native/icons/eraser';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { BookActions } from './useBookActions';

interface Props {
  book: WantedBook;
  actions: BookActions;
  onClose: () => void;
}

export function BookMenuSheet({ book, actions, onClose }: Props) {
  const { t } = useTranslation(['bookList', 'common']);
  const items: MenuItem[] = [
    { title: t('actions.edit'), icon: Pencil, onPress: () => actions.editBook(book) },
    { title: t('actions.move'), icon: LibraryBig, onPress: () => actions.moveBook(book) },
  ];
  if (book.lastFoundAt) {
    items.push({
      title: t('actions.clearFound'),
      icon: Eraser,
      onPress: () => actions.clearFoundDate(book),
    });
  }
  items.push({
    title: t('common:delete'),
    icon: Trash,
    destructive: true,
    onPress: () => void actions.deleteBook(book),
  });
  return (
    <MenuSheet
      title={book.title}
      subtitle={book.author ?? undefined}
      items={items}
      onClose={onClose}
    />
  );
}
