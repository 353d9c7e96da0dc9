import { expect, test } from 'vitest';
import {
  locateBoxes,
  needsAnimation,
  planTransitions,
} from '../../../src/features/scan/overlay/boxMotion';
import { createBox } from './createBox';

const NO_OFFSET = { x: 0, y: 0 };

test('a new box appears at its measured position', () => {
  const transitions = planTransitions([createBox(1, 150)], [createBox(2, 200)]);
  expect(locateBoxes(transitions, 0, NO_OFFSET)).toEqual([createBox(2, 200)]);
});

test.each([
  [0, 150],
  [0.5, 175],
  [1, 200],
])('at progress %d, a box moving from 150 to 200 is at %d', (progress, expectedX) => {
  const transitions = planTransitions([createBox(1, 150)], [createBox(1, 200)]);
  expect(locateBoxes(transitions, progress, NO_OFFSET)).toEqual([createBox(1, expectedX)]);
});

test('boxes move with the scene between measurements', () => {
  const transitions = planTransitions([], [createBox(1, 200, 100)]);
  expect(locateBoxes(transitions, 0, { x: -30, y: 5 })).toEqual([createBox(1, 170, 105)]);
});

test('a still picture needs no animation', () => {
  expect(needsAnimation(planTransitions([createBox(1, 200.3)], [createBox(1, 200)]))).toBe(false);
});
