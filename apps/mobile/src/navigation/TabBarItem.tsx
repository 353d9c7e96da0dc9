import { getTint, radius, size, space } from '@spinehound/tokens';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type Glyph } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';

interface Props {
  label?: string;
  icon?: Glyph;
  selected: boolean;
  horizontal: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, selected, horizontal, onPress }: Props) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  const highlight = selected && styles.selected;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={horizontal ? [styles.row, highlight] : styles.column}
    >
      <View style={!horizontal && [styles.iconPill, highlight]}>
        {icon && <Icon glyph={icon} size={22} color={color} />}
      </View>
      <AppText
        variant={horizontal ? 'body' : 'label'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.medium,
  },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    width: size.rail,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
    outlineOffset: -3,
  },
  iconPill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: getTint(colors.accent).backgroundColor },
}));
