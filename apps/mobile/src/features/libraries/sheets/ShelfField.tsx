import type { ShelfLocation } from '@spinehound/logic';
import { radius, size, space } from '@spinehound/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useLibraryFormatters } from '../useLibraryFormatters';

interface Props {
  /** Undefined when the chosen shelf has been deleted. */
  location: ShelfLocation | undefined;
  onPress: () => void;
}

export function ShelfField({ location, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('libraries');
  const { formatLocation } = useLibraryFormatters();
  const value = location ? formatLocation(location) : t('book.chooseShelf');
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {t('book.shelf')}
      </AppText>
      <Touchable
        aria-label={t('book.shelfValue', { location: value })}
        onPress={onPress}
        style={styles.box}
      >
        <AppText variant="input" style={styles.value}>
          {value}
        </AppText>
        <Icon glyph={ChevronRight} color="muted" />
      </Touchable>
      {!location && <Notice tone="danger" message={t('book.shelfMissing')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: space.sm, paddingVertical: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.medium,
  },
  value: { flex: 1 },
}));
