import type { Point } from '@spinehound/types';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { measureDistance } from './overlay/previewBox';

const CAMERA_FRAME_MS = 1000 / 30;
/** In frame widths. Smaller changes are sensor noise, and would redraw a still picture. */
const MIN_SHIFT_CHANGE = 0.002;

/** Follows `sceneShift` on the UI thread, and continues its movement between camera frames. */
export function useAnimatedShift(sceneShift: SharedValue<Point>): SharedValue<Point> {
  const animatedShift = useSharedValue<Point>({ x: 0, y: 0 });
  const target = useSharedValue<Point>({ x: 0, y: 0 });

  useAnimatedReaction(
    () => sceneShift.get(),
    (shift, previous) => {
      if (!previous) return;
      const predicted = { x: 2 * shift.x - previous.x, y: 2 * shift.y - previous.y };
      if (measureDistance(target.get(), predicted) < MIN_SHIFT_CHANGE) return;
      target.set(predicted);
      animatedShift.set(shift);
      animatedShift.set(
        withTiming(predicted, { duration: CAMERA_FRAME_MS, easing: Easing.linear }),
      );
    },
  );

  return animatedShift;
}
