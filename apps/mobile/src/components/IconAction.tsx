import { radius, type ColorRole } from '@spinehound/tokens';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  plain: 'muted',
  filled: 'text',
  primary: 'onAccent',
  overlay: 'text',
} as const;

interface Props extends TouchableProps {
  /** The accessible name. */
  label: string;
  icon: Glyph;
  /** `overlay` is for controls laid over a picture. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorRole;
}

export function IconAction({ label, icon, variant = 'plain', color, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.plain, styles[variant], style]}>
      <Icon glyph={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.scrim },
}));
