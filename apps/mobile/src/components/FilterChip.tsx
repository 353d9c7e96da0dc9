import { getTint, radius, space } from '@spinehound/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

/** One option of a single choice. Its parent has the `radiogroup` role. */
export function FilterChip({ label, count, selected, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="mono" color={color}>
            {t('number', { value: count })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: getTint(colors.accent),
}));
