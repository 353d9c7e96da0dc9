import { getTint, radius, space } from '@spinehound/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Panel } from './Panel';

interface Props {
  icon: Glyph;
  tone?: 'accent' | 'muted' | 'danger';
  title: string;
  message?: string;
}

/** The empty, offline or failed state of a view. `children` are the buttons for the next step. */
export function MessagePanel({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  const colors = usePalette();
  return (
    <Panel role={tone === 'danger' ? 'alert' : undefined} style={styles.panel}>
      <View style={[styles.iconTile, getTint(colors[tone])]}>
        <Icon glyph={icon} size={28} color={tone} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="heading" centered>
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderWidth: 1,
    borderRadius: radius.large,
  },
  text: { gap: space.sm, width: '100%', maxWidth: 420 },
  actions: { gap: space.sm, width: '100%', maxWidth: 320 },
});
