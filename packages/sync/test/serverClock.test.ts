import { expect, test } from 'vitest';
import { ServerClock } from '../src/ServerClock';

const anchor = { serverTimeMs: 1000, wallTimeMs: 900_000 };

function createClock(wallTimeMs = anchor.wallTimeMs) {
  const device = { wallTimeMs, monotonicMs: 0 };
  const deviceClock = {
    getWallTimeMs: () => device.wallTimeMs,
    getMonotonicMs: () => device.monotonicMs,
  };
  return { device, clock: new ServerClock(deviceClock, anchor) };
}

test('changing the wall clock while the app runs has no effect', () => {
  const { device, clock } = createClock();
  device.wallTimeMs += 500_000;
  device.monotonicMs += 20;
  expect(clock.now()).toBe(1020);
});

test('a restart adds a positive wall-clock gap', () => {
  expect(createClock(anchor.wallTimeMs + 300).clock.now()).toBe(1300);
});

test('a restart ignores a negative wall-clock gap', () => {
  expect(createClock(anchor.wallTimeMs - 300).clock.now()).toBe(1000);
});

test('a sleep adds only the time that the monotonic clock missed', () => {
  const { device, clock } = createClock();
  const suspensionAnchor = clock.createAnchor();
  device.wallTimeMs += 300;
  device.monotonicMs += 100;
  clock.advanceByWallGap(suspensionAnchor);
  expect(clock.now()).toBe(1300);
});

test.each([
  ['moves a slow estimate forward', 5000, 5000],
  ['moves a fast estimate back', 200, 300],
  ['keeps an estimate that the round trip explains', 1050, 1100],
])('a response %s', async (_, serverTimeMs, expected) => {
  const { device, clock } = createClock();
  await clock.calibrateWith(async () => {
    device.monotonicMs += 100;
    return { serverTime: new Date(serverTimeMs).toISOString() };
  });
  expect(clock.now()).toBe(expected);
});
