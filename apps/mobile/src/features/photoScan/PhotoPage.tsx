import { radius, space } from '@spinehound/tokens';
import { useMemo } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { usePalette } from '../../theme/usePalette';
import { SpineOverlay, type OverlaySpine } from '../scan/overlay/SpineOverlay';
import { RetryCard } from './RetryCard';
import type { MatchedPhoto } from './useMatchedPhotos';

interface Props extends MatchedPhoto {
  label: string;
  onRetry: () => void;
}

export function PhotoPage({ status, photo, reads, matches, failure, label, onRetry }: Props) {
  const colors = usePalette();
  const spines = useMemo<OverlaySpine[]>(
    () =>
      reads.map(({ corners }, id) => ({
        id,
        corners,
        match: matches.find((match) => match.corners === corners) ?? null,
      })),
    [reads, matches],
  );

  return (
    <View style={styles.page}>
      {photo && (
        <>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <SpineOverlay spines={spines} frameSize={photo} resizeMode="contain" />
        </>
      )}
      {status === 'pending' && (
        <Panel style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </Panel>
      )}
      {failure && <RetryCard failure={failure} onRetry={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  spinner: { padding: space.md, borderRadius: radius.pill },
});
