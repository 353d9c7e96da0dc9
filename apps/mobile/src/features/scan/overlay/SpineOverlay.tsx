import { space } from '@spinehound/tokens';
import type { Point } from '@spinehound/types';
import type { TrackedSpine } from '@spinehound/vision';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Boxes } from './Boxes';
import { MatchLabels } from './MatchLabels';
import { mapCorners, type BoxKind } from './previewBox';
import {
  mapPointToPreview,
  mapVectorToPreview,
  type PreviewLayout,
  type Size,
} from './previewMapping';
import { useAnimatedBoxes } from './useAnimatedBoxes';

const ZERO_VELOCITY = { x: 0, y: 0 };

export type OverlaySpine = Pick<TrackedSpine, 'id' | 'corners' | 'match'>;

interface Props {
  spines: readonly OverlaySpine[];
  /** The size in pixels of the picture in which `spines` were read. */
  frameSize: Size;
  resizeMode: PreviewLayout['resizeMode'];
  rotationDegrees?: number;
  /** In frame widths and heights per second. */
  velocity?: Point;
  /** How long ago the picture was captured. */
  ageMs?: number;
  /** The height of the controls at the top of the view, which labels stay below. */
  topInset?: number;
}

function getBoxKind({ match }: OverlaySpine): BoxKind {
  if (!match) return 'unmatched';
  return match.doubtful ? 'doubtfulMatch' : 'match';
}

/** Fills its parent with the boxes and title labels of the picture that the parent shows. */
export function SpineOverlay({
  spines,
  frameSize,
  resizeMode,
  rotationDegrees = 0,
  velocity = ZERO_VELOCITY,
  ageMs = 0,
  topInset = 0,
}: Props) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  const measurement = useMemo(() => {
    const layout = { frameSize, viewSize, rotationDegrees, resizeMode };
    const isLaidOut = viewSize.width > 0;
    const boxes = (isLaidOut ? spines : []).map((spine) => ({
      id: spine.id,
      kind: getBoxKind(spine),
      corners: mapCorners(spine.corners, (corner) => mapPointToPreview(corner, layout)),
    }));
    return { boxes, velocity: mapVectorToPreview(velocity, layout), ageMs };
  }, [spines, frameSize, viewSize, rotationDegrees, resizeMode, velocity, ageMs]);
  const animatedBoxes = useAnimatedBoxes(measurement);

  const labelBounds = useMemo(
    () => ({
      left: space.sm,
      top: topInset + space.sm,
      right: viewSize.width - space.sm,
      bottom: viewSize.height - space.sm,
    }),
    [viewSize, topInset],
  );

  return (
    <View style={styles.overlay} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Boxes boxes={measurement.boxes} animatedBoxes={animatedBoxes} />
      </View>
      <MatchLabels spines={spines} animatedBoxes={animatedBoxes} bounds={labelBounds} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
