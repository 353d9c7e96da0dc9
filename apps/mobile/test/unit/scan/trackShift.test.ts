import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SHELF_SIZE } from '../../../../../dev/sampleShelf/shelfGeometry';
import { SAMPLE_SHELF_PATH } from '../../../../../dev/sampleShelf/shelfPath';
import { sampleThumbnail } from '../../../native/scan/sampleThumbnail';
import {
  getShift,
  INITIAL_TRACKING,
  THUMBNAIL_SIZE,
  trackShift,
} from '../../../src/features/scan/trackShift';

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

function measureShift(thumbnails: Uint8Array[]) {
  return getShift(thumbnails.reduce(trackShift, INITIAL_TRACKING));
}

test('follows half a second of hand movement', () => {
  const step = fc.record({
    x: fc.integer({ min: -40, max: 40 }),
    y: fc.integer({ min: -8, max: 8 }),
  });
  const property = fc.property(fc.array(step, { minLength: 15, maxLength: 15 }), (steps) => {
    const view = { ...START };
    let tracking = trackShift(INITIAL_TRACKING, captureThumbnail(view));
    for (const { x, y } of steps) {
      view.left += x;
      view.top += y;
      tracking = trackShift(tracking, captureThumbnail(view));
      const shift = getShift(tracking);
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
  const thumbnail = captureThumbnail(START);
  const shift = measureShift([thumbnail, thumbnail.map((value) => value / 2)]);
  expect(shift).toEqual({ x: expect.closeTo(0, 3), y: expect.closeTo(0, 3) });
});

test('a blank picture keeps the last shift', () => {
  const thumbnails = [START, { ...START, left: START.left + 30 }].map(captureThumbnail);
  const blankThumbnail = new Uint8Array(THUMBNAIL_SIZE ** 2);
  expect(measureShift([...thumbnails, blankThumbnail])).toEqual(measureShift(thumbnails));
});
