import { radius, size, space } from '@spinehound/tokens';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type Glyph } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePalette } from '../../theme/usePalette';
import { floatingSurface } from './floatingSurface';

interface Props {
  message: string;
  /** Defaults to a spinner. */
  icon?: Glyph;
}

export function GuidanceBadge({ message, icon, children }: PropsWithChildren<Props>) {
  const { accent } = usePalette();
  useAnnouncement(message);
  return (
    <View role="status" style={[floatingSurface, styles.pill]}>
      {icon ? (
        <Icon glyph={icon} color="accent" />
      ) : (
        <ActivityIndicator aria-hidden color={accent} />
      )}
      <AppText variant="strong" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.large,
  },
  message: { flexShrink: 1, paddingVertical: space.sm },
});
