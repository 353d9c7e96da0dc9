import { expect, test } from 'vitest';
import {
  formatStamp,
  getCapacity,
  getNextExpiryMs,
  RENEWAL_GRACE_MS,
  splitByCapacity,
} from '../../src';

const free = { tier: 'free', tierExpiresAt: null, tierAutoRenews: false, bonuses: [] };
const cancelled = { ...free, tier: 't10', tierExpiresAt: formatStamp(1000) };
const renewing = { ...cancelled, tierAutoRenews: true };
const bonuses = [{ expiresAt: formatStamp(500) }, { expiresAt: new Date(2000) }];

test.each([
  ['free', 3, free, 0],
  ['t10', 10, cancelled, 999],
  ['t25', 25, { ...cancelled, tier: 't25' }, 0],
  ['unlimited', Infinity, { ...cancelled, tier: 'unlimited' }, 0],
  ['a cancelled tier at its expiry', 3, cancelled, 1000],
  ['a renewing tier within the grace period', 10, renewing, 999 + RENEWAL_GRACE_MS],
  ['a renewing tier after the grace period', 3, renewing, 1000 + RENEWAL_GRACE_MS],
  ['free with two bonuses', 5, { ...free, bonuses }, 499],
  ['free at the expiry of one of two bonuses', 4, { ...free, bonuses }, 500],
])('the capacity of %s is %d', (_, expected, entitlements, nowMs) => {
  expect(getCapacity(entitlements, nowMs)).toBe(expected);
});

test('the next expiry is that of a bonus or the tier, whichever comes first', () => {
  const expiries = [0, 500, 1000, 2000].map((nowMs) =>
    getNextExpiryMs({ ...cancelled, bonuses }, nowMs),
  );
  expect(expiries).toEqual([500, 1000, 2000, Infinity]);
});

test('the latest activations exceed the capacity, with ties ordered by id', () => {
  const createBook = (id, timeMs, active = true) => ({
    id,
    active,
    activeChangedAt: formatStamp(timeMs),
  });
  const [first, second, third] = [createBook('z', 1), createBook('a', 2), createBook('b', 2)];
  expect(splitByCapacity([third, createBook('paused', 0, false), second, first], 2)).toEqual({
    activeBooks: [first, second],
    excessBooks: [third],
  });
});
