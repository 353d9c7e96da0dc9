import { space } from '@spinehound/tokens';
import type { Point } from '@spinehound/types';
import type { TrackedSpine } from '@spinehound/vision';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useDerivedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { Boxes } from './Boxes';
import { MatchLabels } from './MatchLabels';
import { mapCorners, type BoxKind } from './previewBox';
import {
  mapFrameToPreview,
  mapPointToPreview,
  mapVectorToPreview,
  type PreviewLayout,
  type Size,
} from './previewMapping';
import { useAnimatedBoxes } from './useAnimatedBoxes';

const NO_SHIFT = { x: 0, y: 0 };

export type OverlaySpine = Pick<TrackedSpine, 'id' | 'corners' | 'match'>;

interface Props {
  spines: readonly OverlaySpine[];
  /** The size in pixels of the picture in which `spines` were read. */
  frameSize: Size;
  resizeMode: PreviewLayout['resizeMode'];
  rotationDegrees?: number;
  /** How far a moving scene had shifted when it was read, in frame widths and heights. */
  shiftAtCapture?: Point;
  /** How far it has shifted by now. */
  animatedShift?: SharedValue<Point>;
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
  shiftAtCapture = NO_SHIFT,
  animatedShift,
  topInset = 0,
}: Props) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  const { width, height } = frameSize;
  const layout = useMemo(
    () => ({ frameSize: { width, height }, viewSize, rotationDegrees, resizeMode }),
    [width, height, viewSize, rotationDegrees, resizeMode],
  );

  // These positions are fixed to the scene, so they change only when the reader corrects them.
  const boxes = useMemo(() => {
    if (layout.viewSize.width === 0) return [];
    return spines.map((spine) => ({
      id: spine.id,
      kind: getBoxKind(spine),
      corners: mapCorners(spine.corners, ({ x, y }) =>
        mapPointToPreview({ x: x - shiftAtCapture.x, y: y - shiftAtCapture.y }, layout),
      ),
    }));
  }, [spines, shiftAtCapture, layout]);
  const offset = useDerivedValue(() =>
    mapVectorToPreview(animatedShift?.get() ?? NO_SHIFT, layout),
  );
  const animatedBoxes = useAnimatedBoxes(boxes, offset, viewSize);
  const hasMatchInView = useDerivedValue(() =>
    animatedBoxes.get().some(({ kind }) => kind !== 'unmatched'),
  );
  const scrimRect = useMemo(() => mapFrameToPreview(layout), [layout]);
  const scrimOpacity = useDerivedValue<number>(() => withTiming(hasMatchInView.get() ? 1 : 0));

  const labelBounds = useMemo(
    () => ({
      left: space.sm,
      top: topInset + space.sm,
      right: viewSize.width - space.sm,
      bottom: viewSize.height - space.sm,
    }),
    [viewSize, topInset],
  );

  function updateViewSize({ nativeEvent }: LayoutChangeEvent) {
    setViewSize({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return (
    <View style={styles.overlay} onLayout={updateViewSize}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Boxes
          boxes={boxes}
          animatedBoxes={animatedBoxes}
          scrimRect={scrimRect}
          scrimOpacity={scrimOpacity}
        />
      </View>
      <MatchLabels spines={spines} animatedBoxes={animatedBoxes} bounds={labelBounds} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
