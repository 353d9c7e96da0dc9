import { radius, space } from '@spinehound/tokens';
import type { WantedBook } from '@spinehound/types';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GeneratedCover } from '../../components/GeneratedCover';
import { IconAction } from '../../components/IconAction';
import { SwitchControl } from '../../components/SwitchControl';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BookCaption } from '../books/BookCaption';
import { BookTags } from './BookTags';
import { DeletableRow } from './DeletableRow';
import type { BookActions } from './useBookActions';

interface Props {
  book: WantedBook;
  isActive: boolean;
  isWide: boolean;
  actions: BookActions;
}

function InlineActions({ book, actions }: Pick<Props, 'book' | 'actions'>) {
  const { t } = useTranslation('bookList');
  const { title } = book;
  return (
    <>
      <IconAction
        label={t('row.edit', { title })}
        icon={Pencil}
        onPress={() => actions.editBook(book)}
      />
      <IconAction
        label={t('row.move', { title })}
        icon={LibraryBig}
        onPress={() => actions.moveBook(book)}
      />
      <IconAction
        label={t('row.delete', { title })}
        icon={Trash}
        onPress={() => void actions.deleteBook(book)}
      />
    </>
  );
}

export const WantedBookRow = memo(function WantedBookRow({
  book,
  isActive,
  isWide,
  actions,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('bookList');
  const { title, author } = book;
  return (
    <DeletableRow itemId={book.id} onDelete={() => actions.deleteBook(book)}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('editBook')}
          onPress={() => actions.editBook(book)}
          style={styles.summary}
        >
          <GeneratedCover title={title} />
          <BookCaption title={title} author={author}>
            <BookTags book={book} isActive={isActive} />
          </BookCaption>
        </Touchable>
        <SwitchControl
          label={t('row.toggle', { title })}
          value={isActive}
          onValueChange={(shouldSearch) => actions.setBookActive(book, shouldSearch)}
        />
        <View style={isWide ? styles.inlineActions : styles.menuAction}>
          {isWide ? (
            <InlineActions book={book} actions={actions} />
          ) : (
            <IconAction
              label={t('row.more', { title })}
              icon={EllipsisVertical}
              onPress={() => actions.openBookMenu(book)}
            />
          )}
        </View>
      </View>
    </DeletableRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.xl,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginEnd: space.sm,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.cover,
  },
  inlineActions: { flexDirection: 'row', marginStart: space.lg },
  menuAction: { marginEnd: -space.lg },
}));
