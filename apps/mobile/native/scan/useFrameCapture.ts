import type { Frame } from '@spinehound/vision';
import { useCallback, useRef, useState } from 'react';
import type { RawPixelData } from 'react-native-nitro-image';
import {
  CommonResolutions,
  HybridFrameConverter,
  useFrameOutput,
  type Frame as NativeFrame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { convertPixelData } from './convertPixelData';
import { useThumbnails } from './useThumbnails';

interface PendingCapture {
  resolve: (pixelData: RawPixelData) => void;
  reject: (error: Error) => void;
}

/** The camera thread copies a frame's pixels only when `captureFrame` has asked for one. */
export function useFrameCapture() {
  const [isFrameRequested] = useState(() => createSynchronizable(false));
  const { publishThumbnail, subscribeToThumbnails } = useThumbnails();
  const pendingCapture = useRef<PendingCapture>(null);

  const resolveCapture = useCallback((pixelData: RawPixelData) => {
    pendingCapture.current?.resolve(pixelData);
  }, []);
  const rejectCapture = useCallback((reason: string) => {
    pendingCapture.current?.reject(new Error(`Cannot convert the camera frame: ${reason}`));
  }, []);

  const onFrame = useCallback(
    (frame: NativeFrame) => {
      'worklet';
      try {
        publishThumbnail(frame);
        if (!isFrameRequested.getBlocking()) return;
        isFrameRequested.setBlocking(false);
        const image = HybridFrameConverter.convertFrameToImage(frame);
        scheduleOnRN(resolveCapture, image.toRawPixelData());
        image.dispose();
      } catch (error) {
        scheduleOnRN(rejectCapture, String(error));
      } finally {
        frame.dispose();
      }
    },
    [isFrameRequested, publishThumbnail, resolveCapture, rejectCapture],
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

  const captureFrame = useCallback(async (): Promise<Frame> => {
    const pixelData = await new Promise<RawPixelData>((resolve, reject) => {
      pendingCapture.current = { resolve, reject };
      isFrameRequested.setBlocking(true);
    });
    return convertPixelData(pixelData);
  }, [isFrameRequested]);

  return { frameOutput, captureFrame, subscribeToThumbnails };
}
