import { expect, test } from 'vitest';
import {
  CORRECTION_DURATION_MS,
  locateBoxes,
  MAX_PREDICTION_MS,
  planMotion,
  type BoxMotion,
} from '../../../src/features/scan/overlay/boxMotion';
import { createBox } from './createBox';

const STILL = { velocity: { x: 0, y: 0 }, ageMs: 200 };
const PANNING = { velocity: { x: -100, y: 0 }, ageMs: 200 };

function getLeftEdge(motion: BoxMotion, elapsedMs: number): number {
  return locateBoxes(motion, elapsedMs)[0].corners[0].x;
}

test('a new box appears where its book has moved since the frame was captured', () => {
  const motion = planMotion([], { boxes: [createBox(1, 200)], ...PANNING });
  expect(getLeftEdge(motion, 0)).toBe(180);
});

test('a box keeps moving with the shelf between measurements', () => {
  const motion = planMotion([], { boxes: [createBox(1, 200)], ...PANNING });
  expect(getLeftEdge(motion, 100)).toBe(170);
});

test('a box does not jump when a measurement arrives', () => {
  const motion = planMotion([createBox(1, 150)], { boxes: [createBox(1, 200)], ...PANNING });
  expect(getLeftEdge(motion, 0)).toBe(150);
});

test('a box converges on its measured position', () => {
  const motion = planMotion([createBox(1, 150)], { boxes: [createBox(1, 200)], ...STILL });
  expect(getLeftEdge(motion, CORRECTION_DURATION_MS)).toBe(200);
});

test('a box stops when measurements stop', () => {
  const motion = planMotion([], { boxes: [createBox(1, 200)], ...PANNING });
  expect(getLeftEdge(motion, 60_000)).toBe(getLeftEdge(motion, MAX_PREDICTION_MS));
});

test('a still picture starts no animation', () => {
  const motion = planMotion([createBox(1, 200.3)], { boxes: [createBox(1, 200)], ...STILL });
  expect(motion.durationMs).toBe(0);
});
