import type { Point } from '@spinehound/types';
import { useCallback, useRef, useState } from 'react';
import type { RawPixelData } from 'react-native-nitro-image';
import type { SharedValue } from 'react-native-reanimated';
import {
  CommonResolutions,
  HybridFrameConverter,
  useFrameOutput,
  type Frame as NativeFrame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { convertPixelData } from './convertPixelData';
import { useShiftTracking } from './useShiftTracking';

interface Capture {
  pixelData: RawPixelData;
  shiftAtCapture: Point;
}

interface PendingCapture {
  resolve: (capture: Capture) => void;
  reject: (error: Error) => void;
}

/** The camera thread copies a frame's pixels only when `captureFrame` has asked for one. */
export function useFrameCapture(sceneShift: SharedValue<Point>) {
  const [isFrameRequested] = useState(() => createSynchronizable(false));
  const trackFrame = useShiftTracking(sceneShift);
  const pendingCapture = useRef<PendingCapture>(null);

  const resolveCapture = useCallback((capture: Capture) => {
    pendingCapture.current?.resolve(capture);
  }, []);
  const rejectCapture = useCallback((reason: string) => {
    pendingCapture.current?.reject(new Error(`Cannot convert the camera frame: ${reason}`));
  }, []);

  const onFrame = useCallback(
    (frame: NativeFrame) => {
      'worklet';
      try {
        const shiftAtCapture = trackFrame(frame);
        if (!isFrameRequested.getBlocking()) return;
        isFrameRequested.setBlocking(false);
        const image = HybridFrameConverter.convertFrameToImage(frame);
        scheduleOnRN(resolveCapture, { pixelData: image.toRawPixelData(), shiftAtCapture });
        image.dispose();
      } catch (error) {
        scheduleOnRN(rejectCapture, String(error));
      } finally {
        frame.dispose();
      }
    },
    [isFrameRequested, trackFrame, resolveCapture, rejectCapture],
  );

  const frameOutput = useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: CommonResolutions.FHD_16_9,
    // On iOS, `toRawPixelData` ignores the image's orientation flag.
    enablePhysicalBufferRotation: true,
    onFrame,
    // Most frames are skipped on purpose, and the default handler warns of each.
    onFrameDropped: () => {},
  });

  const captureFrame = useCallback(async () => {
    const { pixelData, shiftAtCapture } = await new Promise<Capture>((resolve, reject) => {
      pendingCapture.current = { resolve, reject };
      isFrameRequested.setBlocking(true);
    });
    return { frame: convertPixelData(pixelData), shiftAtCapture };
  }, [isFrameRequested]);

  return { frameOutput, captureFrame };
}
