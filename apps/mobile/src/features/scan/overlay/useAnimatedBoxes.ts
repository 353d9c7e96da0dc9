import type { Point } from '@spinehound/types';
import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { locateBoxes, needsAnimation, planTransitions, type BoxTransition } from './boxMotion';
import type { PreviewBox } from './previewBox';

const TRANSITION_DURATION_MS = 160;

export type AnimatedBoxes = DerivedValue<PreviewBox[]>;

/** On the UI thread, eases each box to its measured position and adds `offset` to it. */
export function useAnimatedBoxes(
  measuredBoxes: PreviewBox[],
  offset: DerivedValue<Point>,
): AnimatedBoxes {
  const transitions = useSharedValue<BoxTransition[]>([]);
  const progress = useSharedValue(0);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const drawnBoxes = locateBoxes(transitions.get(), progress.get(), { x: 0, y: 0 });
      transitions.set(planTransitions(drawnBoxes, measuredBoxes));
      progress.set(0);
      if (needsAnimation(transitions.get())) {
        progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
      }
    });
  }, [measuredBoxes, transitions, progress]);

  return useDerivedValue(() => locateBoxes(transitions.get(), progress.get(), offset.get()));
}
