import { expect, test } from 'vitest';
import { isInView } from '../../../src/features/scan/overlay/previewBox';
import { createBox } from './createBox';

const VIEW_SIZE = { width: 360, height: 700 };

test.each([
  ['left of', -45, 200],
  ['right of', 365, 200],
  ['above', 160, -305],
  ['below', 160, 705],
])('a box %s the view is not in view', (_side, x, y) => {
  expect(isInView(createBox(1, x, y), VIEW_SIZE)).toBe(false);
});

test('a box that crosses the view is in view, although none of its corners is', () => {
  expect(isInView(createBox(1, 160, -50), { width: 360, height: 200 })).toBe(true);
});
