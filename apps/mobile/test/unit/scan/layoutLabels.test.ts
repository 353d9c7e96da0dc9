import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layoutLabels } from '../../../src/features/scan/overlay/layoutLabels';
import { mapCorners, type PreviewBox } from '../../../src/features/scan/overlay/previewBox';
import { createBox } from './createBox';

const BOUNDS = { left: 8, top: 60, right: 352, bottom: 700 };
const SIZE = { width: 100, height: 30 };

function layoutBoxes(boxes: PreviewBox[], previousLabels = []) {
  const sizes = Object.fromEntries(boxes.map(({ id }) => [id, SIZE]));
  return layoutLabels(boxes, sizes, BOUNDS, previousLabels);
}

test('centres a label above its box', () => {
  const [label] = layoutBoxes([createBox(1, 160, 200)]);
  expect(label).toMatchObject({ x: 130, y: 158 });
});

test('keeps the label of a box that is partly out of view inside the bounds', () => {
  const [label] = layoutBoxes([createBox(1, 340, 200)]);
  expect(label).toMatchObject({ x: 252, y: 158 });
});

test('points at the spine when the label cannot be centred on it', () => {
  const [label] = layoutBoxes([createBox(1, 10, 200)]);
  expect(label.x + label.pointer.x).toBe(30);
});

test('puts the label to the right of a spine whose top is cropped', () => {
  const [label] = layoutBoxes([createBox(1, 100, -80)]);
  expect(label).toMatchObject({ x: 152, y: 60, pointer: { x: 0, y: 15 } });
});

test('puts the label to the left of a cropped spine near the right edge', () => {
  const [label] = layoutBoxes([createBox(1, 280, -80)]);
  expect(label).toMatchObject({ x: 168, y: 60, pointer: { x: 100, y: 15 } });
});

test("a label beside a cropped spine does not cover the next match's title", () => {
  const labels = layoutBoxes([createBox(1, 140, -80), createBox(2, 185, -80)]);
  expect(labels.map(({ placement }) => placement)).toEqual(['left', 'right']);
});

test('a label beside a leaning spine touches it at its own level', () => {
  const box = createBox(1, 100, -140);
  const corners = mapCorners(box.corners, ({ x, y }) => ({ x: x - (y - BOUNDS.top) / 4, y }));
  const [label] = layoutBoxes([{ ...box, corners }]);
  expect(label.x).toBe(152);
});

test('a long label moves off a thin cropped spine', () => {
  const [label] = layoutLabels([createBox(1, 60, -80)], { 1: { ...SIZE, width: 190 } }, BOUNDS, []);
  expect(label.placement).toBe('right');
});

test.each([
  ['above', 200],
  ['right', -80],
])('a label stays %s while there is almost room above the spine', (placement, previousY) => {
  const previousLabels = layoutBoxes([createBox(1, 100, previousY)]);
  const [label] = layoutBoxes([createBox(1, 100, 85)], previousLabels);
  expect(label.placement).toBe(placement);
});

test('a label returns above its spine when there is room', () => {
  const previousLabels = layoutBoxes([createBox(1, 100, -80)]);
  const [label] = layoutBoxes([createBox(1, 100, 110)], previousLabels);
  expect(label.placement).toBe('above');
});

test('no two labels overlap', () => {
  const position = fc.tuple(fc.integer({ min: -50, max: 400 }), fc.integer({ min: 0, max: 250 }));
  const property = fc.property(fc.array(position, { maxLength: 12 }), (positions) => {
    const boxes = positions.map(([x, y], id) => createBox(id, x, y));
    const labels = layoutBoxes(boxes);
    for (const label of labels) {
      const overlappingLabels = labels.filter(
        ({ x, y }) => Math.abs(x - label.x) < SIZE.width && Math.abs(y - label.y) < SIZE.height,
      );
      expect(overlappingLabels).toEqual([label]);
    }
  });
  fc.assert(property, { seed: 1 });
});
