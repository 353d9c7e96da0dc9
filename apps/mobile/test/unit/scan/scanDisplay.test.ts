import { expect, test } from 'vitest';
import { updateScanDisplay } from '../../../src/features/scan/scanDisplay';

const MATCH = { title: 'Dune', doubtful: false };

function createResult({ left = 0.4, shiftX = 0, id = 1, match = MATCH, ...overrides } = {}) {
  const corners = [
    { x: left, y: 0.1 },
    { x: left + 0.1, y: 0.1 },
    { x: left + 0.1, y: 0.9 },
    { x: left, y: 0.9 },
  ];
  return {
    spines: [{ id, corners, match }],
    hint: null,
    readCount: 1,
    frameSize: { width: 720, height: 1280 },
    rotationDegrees: 0,
    shiftAtCapture: { x: shiftX, y: 0 },
    ...overrides,
  };
}

const SHOWN = updateScanDisplay(null, createResult());

test.each([
  ['moves by sensor noise', { left: 0.401 }],
  ['moves with the scene', { left: 0.6, shiftX: 0.2 }],
])('keeps the overlay when a spine %s', (_change, changes) => {
  expect(updateScanDisplay(SHOWN, createResult(changes)).overlay).toBe(SHOWN.overlay);
});

test.each([
  ['a spine moves within the scene', { left: 0.42 }],
  ['a spine is replaced', { id: 2 }],
  ['a spine leaves', { spines: [] }],
  ['a match ends', { match: null }],
  ['a match becomes doubtful', { match: { ...MATCH, doubtful: true } }],
  ['the phone turns', { rotationDegrees: 90 }],
  ['the frame changes size', { frameSize: { width: 1280, height: 720 } }],
])('replaces the overlay when %s', (_change, changes) => {
  expect(updateScanDisplay(SHOWN, createResult(changes)).overlay).not.toBe(SHOWN.overlay);
});

test('small corrections add up until the overlay is replaced', () => {
  const results = [0.403, 0.406].map((left) => createResult({ left }));
  expect(results.reduce(updateScanDisplay, SHOWN).overlay.spines).toBe(results[1].spines);
});

test('updates the hint and the count while the overlay is kept', () => {
  const changes = { hint: 'too-dark', readCount: 2 };
  expect(updateScanDisplay(SHOWN, createResult(changes))).toMatchObject(changes);
});
