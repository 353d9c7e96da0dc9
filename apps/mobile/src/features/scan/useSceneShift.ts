import type { Point } from '@spinehound/types';
import { useCallback, useEffect, useRef } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { RunningCamera } from '../../services/scan';
import { measureDistance } from './overlay/previewBox';
import { ShiftTracker, THUMBNAIL_SIZE } from './ShiftTracker';

const CAMERA_FRAME_MS = 1000 / 30;
/** In frame widths. Smaller changes are sensor noise, and would redraw a still picture. */
const MIN_SHIFT_CHANGE = 0.002;

/** How far the scene has moved across the camera's frame, in frame widths and heights. */
export function useSceneShift(camera: RunningCamera | null) {
  const latestShift = useRef<Point>({ x: 0, y: 0 });
  const animatedShift = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    const tracker = new ShiftTracker();
    let target: Point | undefined;
    return camera?.subscribeToThumbnails(THUMBNAIL_SIZE, (thumbnail) => {
      const previous = latestShift.current;
      const shift = tracker.update(thumbnail);
      latestShift.current = shift;

      // The display is faster than the camera, so the movement continues until the next frame.
      const predicted = { x: 2 * shift.x - previous.x, y: 2 * shift.y - previous.y };
      if (target && measureDistance(target, predicted) < MIN_SHIFT_CHANGE) return;
      target = predicted;
      animatedShift.set(shift);
      animatedShift.set(withTiming(target, { duration: CAMERA_FRAME_MS, easing: Easing.linear }));
    });
  }, [camera, animatedShift]);

  const getShift = useCallback(() => latestShift.current, []);
  return { animatedShift, getShift };
}
