import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SHELF_SIZE } from '../../../../../dev/sampleShelf/shelfGeometry';
import { SAMPLE_SHELF_PATH } from '../../../../../dev/sampleShelf/shelfPath';
import { sampleThumbnail } from '../../../native/scan/sampleThumbnail';
import { ShiftTracker, THUMBNAIL_SIZE } from '../../../src/features/scan/ShiftTracker';

const VIEW = { width: 720, height: 1200, bytesPerRow: 4 * SHELF_SIZE.width };
const START = { left: 600, top: 120 };
/** A tenth of a spine's width. */
const MAX_ERROR_PIXELS = 12;

const shelfPixels = await sharp(SAMPLE_SHELF_PATH).ensureAlpha().raw().toBuffer();

function captureThumbnail({ left, top }: typeof START): Uint8Array {
  return sampleThumbnail(
    shelfPixels.subarray(top * VIEW.bytesPerRow + 4 * left),
    VIEW,
    THUMBNAIL_SIZE,
  );
}

test('follows half a second of hand movement', () => {
  const step = fc.record({
    x: fc.integer({ min: -40, max: 40 }),
    y: fc.integer({ min: -8, max: 8 }),
  });
  const property = fc.property(fc.array(step, { minLength: 15, maxLength: 15 }), (steps) => {
    const tracker = new ShiftTracker();
    const view = { ...START };
    tracker.update(captureThumbnail(view));
    for (const { x, y } of steps) {
      view.left += x;
      view.top += y;
      const shift = tracker.update(captureThumbnail(view));
      expect(Math.abs(shift.x * VIEW.width - (START.left - view.left))).toBeLessThan(
        MAX_ERROR_PIXELS,
      );
      expect(Math.abs(shift.y * VIEW.height - (START.top - view.top))).toBeLessThan(
        MAX_ERROR_PIXELS,
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a change of exposure is no movement', () => {
  const tracker = new ShiftTracker();
  tracker.update(captureThumbnail(START));
  const shift = tracker.update(captureThumbnail(START).map((value) => value / 2));
  expect(shift).toEqual({ x: expect.closeTo(0, 3), y: expect.closeTo(0, 3) });
});

test('a blank picture keeps the last shift', () => {
  const tracker = new ShiftTracker();
  tracker.update(captureThumbnail(START));
  const lastShift = tracker.update(captureThumbnail({ ...START, left: START.left + 30 }));
  expect(tracker.update(new Uint8Array(THUMBNAIL_SIZE ** 2))).toEqual(lastShift);
});
