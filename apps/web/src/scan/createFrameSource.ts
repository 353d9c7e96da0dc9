import type { CameraFrame, ThumbnailListener } from '@spinehound/mobile/Services';
import { transfer } from 'comlink';
import type { FrameWorker } from './frame.worker';
import frameWorkerUrl from './frame.worker?worker&url';
import { startWorker } from './startWorker';
import { takeSnapshot } from './takeSnapshot';

/** Reads the pixels of a playing `video` until `signal` aborts. */
export function createFrameSource(video: HTMLVideoElement, signal: AbortSignal) {
  const worker = startWorker<FrameWorker>(frameWorkerUrl);
  signal.addEventListener('abort', worker.terminate);

  async function captureFrame(): Promise<CameraFrame> {
    const snapshot = await takeSnapshot(video);
    const frame = await worker.call((api) => api.convertToFrame(transfer(snapshot, [snapshot])));
    return { frame, rotationDegrees: 0 };
  }

  async function captureThumbnail(size: number): Promise<Uint8Array> {
    const snapshot = await takeSnapshot(video, { resizeWidth: size, resizeHeight: size });
    return worker.call((api) => api.convertToThumbnail(transfer(snapshot, [snapshot]), size));
  }

  function subscribeToThumbnails(size: number, listener: ThumbnailListener): () => void {
    let isSubscribed = true;

    async function deliverThumbnails(): Promise<void> {
      while (isSubscribed) {
        const nextVideoFrame = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
        const thumbnail = await captureThumbnail(size);
        if (isSubscribed) listener(thumbnail);
        await nextVideoFrame;
      }
    }

    // `captureFrame` fails in the same cases, and its caller reports the error.
    deliverThumbnails().catch(() => {});
    return () => (isSubscribed = false);
  }

  return { captureFrame, subscribeToThumbnails };
}
