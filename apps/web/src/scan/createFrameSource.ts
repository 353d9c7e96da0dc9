import type { CameraFrame, ThumbnailListener } from '@spinehound/mobile/Services';
import type { Frame } from '@spinehound/vision';
import { transfer } from 'comlink';
import type { FrameWorker } from './frame.worker';
import frameWorkerUrl from './frame.worker?worker&url';
import { startWorker } from './startWorker';

function extractGreenChannel({ pixels, width, height }: Frame): Uint8Array {
  return new Uint8Array(width * height).map((_, index) => pixels[4 * index + 1]!);
}

/** Reads the pixels of a playing `video` until `signal` aborts. */
export function createFrameSource(video: HTMLVideoElement, signal: AbortSignal) {
  const worker = startWorker<FrameWorker>(frameWorkerUrl);
  signal.addEventListener('abort', worker.terminate);

  async function readPixels(options?: ImageBitmapOptions): Promise<Frame> {
    const bitmap = await createImageBitmap(video, options);
    return worker.call((api) => api.convertToFrame(transfer(bitmap, [bitmap])));
  }

  async function captureFrame(): Promise<CameraFrame> {
    return { frame: await readPixels(), rotationDegrees: 0 };
  }

  function subscribeToThumbnails(size: number, listener: ThumbnailListener): () => void {
    let isSubscribed = true;

    async function deliverThumbnails(): Promise<void> {
      while (isSubscribed) {
        const nextVideoFrame = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
        const frame = await readPixels({ resizeWidth: size, resizeHeight: size });
        if (isSubscribed) listener(extractGreenChannel(frame));
        await nextVideoFrame;
      }
    }

    // `captureFrame` fails in the same cases, and its caller reports the error.
    deliverThumbnails().catch(() => {});
    return () => (isSubscribed = false);
  }

  return { captureFrame, subscribeToThumbnails };
}
