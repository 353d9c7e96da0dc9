import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { locateBoxes, NO_MOTION, planMotion, type BoxMeasurement } from './boxMotion';
import type { PreviewBox } from './previewBox';

export type AnimatedBoxes = DerivedValue<PreviewBox[]>;

/** Turns four measurements a second into positions at display rate, on the UI thread. */
export function useAnimatedBoxes(measurement: BoxMeasurement): AnimatedBoxes {
  const motion = useSharedValue(NO_MOTION);
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const nextMotion = planMotion(locateBoxes(motion.get(), elapsedMs.get()), measurement);
      motion.set(nextMotion);
      elapsedMs.set(0);
      elapsedMs.set(
        withTiming(nextMotion.durationMs, {
          duration: nextMotion.durationMs,
          easing: Easing.linear,
          // This is a clock: skipping to its end would put the boxes on the wrong books.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    });
  }, [measurement, motion, elapsedMs]);

  return useDerivedValue(() => locateBoxes(motion.get(), elapsedMs.get()));
}
