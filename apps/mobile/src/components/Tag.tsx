import { getTint, radius, space, type ColorRole } from '@spinehound/tokens';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

interface Props {
  label: string;
  color?: ColorRole;
  icon?: Glyph;
  /** Keeps the width constant while digits change. */
  monospaced?: boolean;
}

export function Tag({ label, color = 'muted', icon, monospaced }: Props) {
  const colors = usePalette();
  return (
    <View style={[styles.tag, getTint(colors[color])]}>
      {icon && <Icon glyph={icon} size={13} color={color} />}
      <AppText variant={monospaced ? 'mono' : 'label'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  label: { flexShrink: 1 },
});
