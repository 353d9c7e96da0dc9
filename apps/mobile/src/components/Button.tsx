import { radius, size, space } from '@spinehound/tokens';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'accent',
  danger: 'onDanger',
} as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, without taking focus from the button. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  onPress,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon glyph={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: size.touchTarget, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
