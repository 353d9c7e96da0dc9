import { getTint, radius, space } from '@spinehound/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = { info: Info, accent: Info, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: Glyph;
  message: string;
  detail?: string;
}

/** An inline message. `children` are its actions. */
export function Notice({
  tone = 'info',
  icon,
  message,
  detail,
  children,
}: PropsWithChildren<Props>) {
  const colors = usePalette();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, getTint(colors[tone])]}
    >
      <Icon glyph={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        <AppText variant={detail ? 'strong' : 'body'}>{message}</AppText>
        {detail ? <AppText variant="small">{detail}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  content: { flex: 1, gap: space.xs },
});
