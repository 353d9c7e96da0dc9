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
import { isInView, type PreviewBox } from './previewBox';
import type { Size } from './previewMapping';

const TRANSITION_DURATION_MS = 160;

export type AnimatedBoxes = DerivedValue<PreviewBox[]>;

/** The boxes in view. The UI thread eases each to its measured position and adds `offset` to it. */
export function useAnimatedBoxes(
  measuredBoxes: PreviewBox[],
  offset: DerivedValue<Point>,
  viewSize: Size,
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

  return useDerivedValue(() =>
    locateBoxes(transitions.get(), progress.get(), offset.get()).filter((box) =>
      isInView(box, viewSize),
    ),
  );
}
