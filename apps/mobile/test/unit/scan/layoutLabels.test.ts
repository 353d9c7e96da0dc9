import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layoutLabels } from '../../../src/features/scan/overlay/layoutLabels';
import { createBox } from './createBox';

const BOUNDS = { left: 8, top: 60, right: 352, bottom: 700 };
const SIZE = { width: 100, height: 30 };

test('centres a label above its box', () => {
  const [label] = layoutLabels([createBox(1, 160, 200)], { 1: SIZE }, BOUNDS);
  expect(label).toMatchObject({ x: 130, y: 158 });
});

test('keeps the label of a box that is partly out of view inside the bounds', () => {
  const [label] = layoutLabels([createBox(1, 340, -80)], { 1: SIZE }, BOUNDS);
  expect(label).toMatchObject({ x: 252, y: 60 });
});

test('points at the spine when the label cannot be centred on it', () => {
  const [label] = layoutLabels([createBox(1, 10, 200)], { 1: SIZE }, BOUNDS);
  expect(label.x + label.pointerX).toBe(30);
});

test('no two labels overlap', () => {
  const position = fc.tuple(fc.integer({ min: -50, max: 400 }), fc.integer({ min: 0, max: 250 }));
  const property = fc.property(fc.array(position, { maxLength: 12 }), (positions) => {
    const boxes = positions.map(([x, y], id) => createBox(id, x, y));
    const labels = layoutLabels(
      boxes,
      Object.fromEntries(boxes.map(({ id }) => [id, SIZE])),
      BOUNDS,
    );
    for (const label of labels) {
      const overlappingLabels = labels.filter(
        ({ x, y }) => Math.abs(x - label.x) < SIZE.width && Math.abs(y - label.y) < SIZE.height,
      );
      expect(overlappingLabels).toEqual([label]);
    }
  });
  fc.assert(property, { seed: 1 });
});
