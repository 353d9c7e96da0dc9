import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FrameCaptureError, runScanLoop } from '../../../src/features/scan/runScanLoop';

const FRAME = { pixels: new Uint8Array(4), width: 1, height: 1, channelOrder: 'RGBA' };
const CAMERA = { captureFrame: async () => ({ frame: FRAME, rotationDegrees: 0 }) };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startLoop({
  readDurationMs = 100,
  firstReadDurationMs = readDurationMs,
  camera = CAMERA,
}) {
  const controller = new AbortController();
  const timestamps: number[] = [];
  const completion = runScanLoop({
    camera,
    scanner: {
      push: (_frame, timestampMs) => {
        const durationMs = timestamps.length === 0 ? firstReadDurationMs : readDurationMs;
        return new Promise((resolve) => setTimeout(resolve, durationMs, { timestampMs }));
      },
    },
    signal: controller.signal,
    onResult: ({ timestampMs }) => timestamps.push(timestampMs),
  });
  return { controller, timestamps, completion };
}

test('reads four frames a second when the scanner is faster than that', async () => {
  const { timestamps } = startLoop({ readDurationMs: 100 });
  await vi.advanceTimersByTimeAsync(1000);
  expect(timestamps).toEqual([0, 250, 500, 750]);
});

test('captures the next frame only when a slow scanner has finished', async () => {
  const { timestamps } = startLoop({ readDurationMs: 700 });
  await vi.advanceTimersByTimeAsync(1500);
  expect(timestamps).toEqual([0, 700]);
});

test('returns to its schedule after a slow frame', async () => {
  const { timestamps } = startLoop({ firstReadDurationMs: 350 });
  await vi.advanceTimersByTimeAsync(1000);
  expect(timestamps).toEqual([0, 350, 500, 750]);
});

test('makes up for at most one interval after a long stall', async () => {
  const { timestamps } = startLoop({ firstReadDurationMs: 5000 });
  await vi.advanceTimersByTimeAsync(5700);
  expect(timestamps).toEqual([0, 5000, 5100, 5250, 5500]);
});

test('discards the result of a frame that was being read when the loop was aborted', async () => {
  const { controller, timestamps } = startLoop({ readDurationMs: 100 });
  await vi.advanceTimersByTimeAsync(50);
  controller.abort();
  await vi.advanceTimersByTimeAsync(1000);
  expect(timestamps).toEqual([]);
});

test('rejects with FrameCaptureError when the camera fails', async () => {
  const { completion } = startLoop({ camera: { captureFrame: () => Promise.reject(new Error()) } });
  await expect(completion).rejects.toThrow(FrameCaptureError);
});
