import type { BookValues } from '@spinehound/logic';
import { space } from '@spinehound/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GeneratedCover } from '../../components/GeneratedCover';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface Props {
  book: BookValues;
  location?: string;
  /** The row is read-only without it. */
  onEdit?: () => void;
}

export function OwnedBookRow({ book, location, onEdit }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('libraries');
  const content = (
    <>
      <GeneratedCover title={book.title} width={32} />
      <View style={styles.text}>
        <AppText variant="strong">{book.title}</AppText>
        {book.author ? (
          <AppText variant="small" color="muted">
            {book.author}
          </AppText>
        ) : null}
        {location ? (
          <AppText variant="small" color="accent">
            {location}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onEdit) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityHint={t('book.editHint')} onPress={onEdit} style={styles.row}>
      {content}
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingEnd: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    outlineOffset: -2,
  },
  text: { flex: 1, gap: space.xxs },
}));
