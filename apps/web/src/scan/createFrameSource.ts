import type { CameraFrame } from '@spinehound/mobile/Services';
import {
  getShift,
  INITIAL_TRACKING,
  THUMBNAIL_SIZE,
  trackShift,
} from '@spinehound/mobile/trackShift';
import type { Point } from '@spinehound/types';
import { transfer } from 'comlink';
import type { FrameWorker } from './frame.worker';
import frameWorkerUrl from './frame.worker?worker&url';
import { startWorker } from './startWorker';
import { takeSnapshot } from './takeSnapshot';

export interface FrameSourceOptions {
  video: HTMLVideoElement;
  /** Aborting stops the camera, also while it is starting. */
  signal: AbortSignal;
  /** Called for each video frame. */
  onShift: (shift: Point) => void;
}

/** Reads the pixels of a playing `video`, and tracks its shift, until `signal` aborts. */
export function createFrameSource({ video, signal, onShift }: FrameSourceOptions) {
  const worker = startWorker<FrameWorker>(frameWorkerUrl);
  signal.addEventListener('abort', worker.terminate);
  let tracking = INITIAL_TRACKING;

  async function captureFrame(): Promise<CameraFrame> {
    const snapshot = await takeSnapshot(video);
    const frame = await worker.call((api) => api.convertToFrame(transfer(snapshot, [snapshot])));
    return { frame, rotationDegrees: 0, shiftAtCapture: getShift(tracking) };
  }

  async function captureThumbnail(size: number): Promise<Uint8Array> {
    const snapshot = await takeSnapshot(video, { resizeWidth: size, resizeHeight: size });
    return worker.call((api) => api.convertToThumbnail(transfer(snapshot, [snapshot]), size));
  }

  async function trackVideoFrames(): Promise<void> {
    while (!signal.aborted) {
      const nextVideoFrame = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      tracking = trackShift(tracking, await captureThumbnail(THUMBNAIL_SIZE));
      onShift(getShift(tracking));
      await nextVideoFrame;
    }
  }

  // `captureFrame` fails in the same cases, and its caller reports the error.
  trackVideoFrames().catch(() => {});
  return { captureFrame };
}
