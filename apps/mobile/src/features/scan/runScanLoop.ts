import type { Point } from '@spinehound/types';
import { FRAME_INTERVAL_MS, type LiveScanResult, type LiveScanner } from '@spinehound/vision';
import type { RunningCamera } from '../../services/scan';
import type { Size } from './overlay/previewMapping';

export interface FrameResult extends LiveScanResult {
  frameSize: Size;
  rotationDegrees: number;
  shiftAtCapture: Point;
}

export class FrameCaptureError extends Error {
  override name = 'FrameCaptureError';
}

interface ScanLoopOptions {
  camera: Pick<RunningCamera, 'captureFrame'>;
  scanner: Pick<LiveScanner, 'push'>;
  signal: AbortSignal;
  onResult: (result: FrameResult) => void;
}

/** Reads the newest frame every `FRAME_INTERVAL_MS`, one at a time, until `signal` aborts. */
export async function runScanLoop(options: ScanLoopOptions): Promise<void> {
  const { camera, scanner, signal, onResult } = options;
  let dueTimeMs = performance.now();
  while (!signal.aborted) {
    const captureTimeMs = performance.now();
    const capture = await camera.captureFrame().catch((cause: unknown) => {
      throw new FrameCaptureError('captureFrame failed.', { cause });
    });
    if (signal.aborted) return;

    const { frame, rotationDegrees, shiftAtCapture } = capture;
    const result = await scanner.push(frame, captureTimeMs);
    if (signal.aborted) return;

    const frameSize = { width: frame.width, height: frame.height };
    onResult({ ...result, frameSize, rotationDegrees, shiftAtCapture });

    // Quick frames make up for slow ones, by at most one interval.
    dueTimeMs = Math.max(dueTimeMs + FRAME_INTERVAL_MS, performance.now() - FRAME_INTERVAL_MS);
    const remainingMs = dueTimeMs - performance.now();
    if (remainingMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, remainingMs));
  }
}
