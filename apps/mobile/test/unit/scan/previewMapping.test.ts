import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  mapFrameToPreview,
  mapPointToPreview,
  mapVectorToPreview,
  type PreviewLayout,
} from '../../../src/features/scan/overlay/previewMapping';

const PORTRAIT = { width: 1000, height: 2000 };
const LANDSCAPE = { width: 2000, height: 1000 };

/** The frame covers 400 × 800 points, so the 400 × 600 view crops 100 at the top and the bottom. */
function createLayout(rotationDegrees: number): PreviewLayout {
  return {
    frameSize: rotationDegrees % 180 === 0 ? PORTRAIT : LANDSCAPE,
    viewSize: { width: 400, height: 600 },
    rotationDegrees,
    resizeMode: 'cover',
  };
}

describe('mapPointToPreview', () => {
  test.each([
    [0, { x: 100, y: -100 }],
    [90, { x: 400, y: 100 }],
    [180, { x: 300, y: 700 }],
    [270, { x: 0, y: 500 }],
    [-90, { x: 0, y: 500 }],
  ])('maps a point on the top edge to a cropped preview at %i degrees', (degrees, expected) => {
    expect(mapPointToPreview({ x: 0.25, y: 0 }, createLayout(degrees))).toEqual(expected);
  });

  test('crops the sides of a frame that is wider than the view', () => {
    const layout = { ...createLayout(0), frameSize: LANDSCAPE };
    expect(mapPointToPreview({ x: 0, y: 0 }, layout)).toEqual({ x: -400, y: 0 });
  });

  test('centres the whole frame in contain mode', () => {
    const layout: PreviewLayout = { ...createLayout(0), resizeMode: 'contain' };
    expect(mapPointToPreview({ x: 0, y: 0 }, layout)).toEqual({ x: 50, y: 0 });
  });
});

test('mapVectorToPreview gives the difference between two mapped points', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: fraction, y: fraction });
  const property = fc.property(
    point,
    point,
    fc.constantFrom(0, 90, 180, 270),
    (from, to, degrees) => {
      const layout = createLayout(degrees);
      const [start, end] = [mapPointToPreview(from, layout), mapPointToPreview(to, layout)];
      const vector = mapVectorToPreview({ x: to.x - from.x, y: to.y - from.y }, layout);
      expect(vector.x).toBeCloseTo(end.x - start.x);
      expect(vector.y).toBeCloseTo(end.y - start.y);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a contained frame leaves margins in a taller view', () => {
  const rect = mapFrameToPreview({
    frameSize: { width: 2000, height: 1000 },
    viewSize: { width: 400, height: 600 },
    rotationDegrees: 0,
    resizeMode: 'contain',
  });
  expect(rect).toEqual({ x: 0, y: 200, width: 400, height: 200 });
});
