import { useCallback, useRef, useState } from 'react';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { ThumbnailListener } from '../../src/services/Services';
import { sampleThumbnail } from './sampleThumbnail';

/** `publishThumbnail` runs on the camera thread, and reads the frame's memory without copying it. */
export function useThumbnails() {
  const [requestedSize] = useState(() => createSynchronizable(0));
  const currentListener = useRef<ThumbnailListener>(null);

  const notifyListener = useCallback((buffer: ArrayBufferLike) => {
    currentListener.current?.(new Uint8Array(buffer));
  }, []);

  const publishThumbnail = useCallback(
    (frame: Frame) => {
      'worklet';
      const size = requestedSize.getBlocking();
      if (size === 0) return;
      // On Android the frame's own buffer needs minSdk 26. On iOS an RGB frame has no planes.
      const buffer = (frame.getPlanes()[0] ?? frame).getPixelBuffer();
      const thumbnail = sampleThumbnail(new Uint8Array(buffer), frame, size);
      scheduleOnRN(notifyListener, thumbnail.buffer);
    },
    [requestedSize, notifyListener],
  );

  const subscribeToThumbnails = useCallback(
    (size: number, listener: ThumbnailListener) => {
      currentListener.current = listener;
      requestedSize.setBlocking(size);
      return () => {
        currentListener.current = null;
        requestedSize.setBlocking(0);
      };
    },
    [requestedSize],
  );

  return { publishThumbnail, subscribeToThumbnails };
}
