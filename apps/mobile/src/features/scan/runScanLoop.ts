import type { Point } from '@spinehound/types';
import { FRAME_INTERVAL_MS, type LiveResult, type LiveScanner } from '@spinehound/vision';
import type { RunningCamera } from '../../services/scan';
import type { Size } from './overlay/previewMapping';

export interface FrameResult extends LiveResult {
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
  getShift: () => Point;
  signal: AbortSignal;
  onResult: (result: FrameResult) => void;
}

/** Reads the newest frame at most every `FRAME_INTERVAL_MS`, one at a time, until `signal` aborts. */
export async function runScanLoop(options: ScanLoopOptions): Promise<void> {
  const { camera, scanner, getShift, signal, onResult } = options;
  while (!signal.aborted) {
    const captureTimeMs = performance.now();
    const { frame, rotationDegrees } = await camera.captureFrame().catch((cause: unknown) => {
      throw new FrameCaptureError('captureFrame failed.', { cause });
    });
    if (signal.aborted) return;

    const shiftAtCapture = getShift();
    const result = await scanner.push(frame, captureTimeMs);
    if (signal.aborted) return;

    const frameSize = { width: frame.width, height: frame.height };
    onResult({ ...result, frameSize, rotationDegrees, shiftAtCapture });

    const remainingMs = captureTimeMs + FRAME_INTERVAL_MS - performance.now();
    if (remainingMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, remainingMs));
  }
}
