import { space } from '@spinehound/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Must hold no control when the row has `onPress`. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function PanelRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive,
  disabled,
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={destructive ? 'danger' : 'muted'} />}
      {leading}
      <View style={styles.text}>
        <AppText color={destructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The panel clips the first row's divider.
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
    outlineOffset: -3,
  },
  text: { flex: 1 },
}));
