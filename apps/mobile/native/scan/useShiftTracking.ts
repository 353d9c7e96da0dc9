import type { Point } from '@spinehound/types';
import { useCallback, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable } from 'react-native-worklets';
import {
  getShift,
  INITIAL_TRACKING,
  THUMBNAIL_SIZE,
  trackShift,
} from '../../src/features/scan/trackShift';
import { sampleThumbnail } from './sampleThumbnail';

/**
 * Returns a worklet for the camera thread, which sets `sceneShift` from a frame and returns that
 * shift. It reads the frame's memory without copying it, and never calls the JavaScript thread.
 */
export function useShiftTracking(sceneShift: SharedValue<Point>) {
  const [storedTracking] = useState(() => createSynchronizable(INITIAL_TRACKING));

  return useCallback(
    (frame: Frame): Point => {
      'worklet';
      // On Android the frame's own buffer needs minSdk 26. On iOS an RGB frame has no planes.
      const buffer = (frame.getPlanes()[0] ?? frame).getPixelBuffer();
      const thumbnail = sampleThumbnail(new Uint8Array(buffer), frame, THUMBNAIL_SIZE);
      const tracking = trackShift(storedTracking.getBlocking(), thumbnail);
      storedTracking.setBlocking(tracking);

      const shift = getShift(tracking);
      sceneShift.set(shift);
      return shift;
    },
    [storedTracking, sceneShift],
  );
}
