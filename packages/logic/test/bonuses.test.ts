import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findBonusRefusal,
  formatRemainingTime,
  getCapacity,
  getSearchEndTime,
  splitByCapacity,
} from '../src';

describe('findBonusRefusal', () => {
  it.each([
    ['free', 2, 0, 'below_base'],
    ['free', 3, 0, undefined],
    ['free', 3, 4, undefined],
    ['free', 8, 5, 'too_many_bonuses'],
    ['t10', 9, 0, 'below_base'],
    ['t25', 25, 0, undefined],
    ['unlimited', 20_000, 0, 'below_base'],
  ])('%s with %i active books and %i bonuses gives %s', (tier, activeCount, count, expected) => {
    expect(findBonusRefusal({ tier, activeCount, unexpiredBonusCount: count })).toBe(expected);
  });
});

describe('formatRemainingTime', () => {
  it.each([
    [86_399_999, '23:59:59'],
    [3_600_000, '01:00:00'],
    [60_000, '00:01:00'],
    [999, '00:00:00'],
    [-5000, '00:00:00'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatRemainingTime(remainingMs)).toBe(expected);
  });
});

describe('getSearchEndTime', () => {
  const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

  function createUsage(activeCount: number, expiriesMs: number[]) {
    return {
      tier: 'free',
      tierExpiresAt: null,
      tierAutoRenews: false,
      bonuses: expiriesMs.map((expiryMs) => ({ expiresAt: formatTime(expiryMs) })),
      activeBooks: Array.from({ length: activeCount }, (_, index) => ({
        id: `book-${index}`,
        active: true,
        activeChangedAt: formatTime(index),
      })),
    };
  }

  it('gives no time for a book within the base capacity', () => {
    expect(getSearchEndTime(createUsage(4, [1000]), 'book-2')).toBeUndefined();
  });

  it('gives no time for a paused book', () => {
    expect(getSearchEndTime(createUsage(4, [1000]), 'paused-book')).toBeUndefined();
  });

  it('gives the newest extra book the earliest expiry', () => {
    expect(getSearchEndTime(createUsage(5, [1000, 2000]), 'book-4')).toBe(formatTime(1000));
  });

  it('extends a book over an unused bonus', () => {
    expect(getSearchEndTime(createUsage(4, [1000, 2000]), 'book-3')).toBe(formatTime(2000));
  });

  it('equals the first time when the capacity rule deactivates the book', () => {
    const expiries = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 5 });
    const property = fc.property(expiries, fc.nat(8), (expiriesMs, activeCount) => {
      const usage = createUsage(Math.min(activeCount, 3 + expiriesMs.length), expiriesMs);
      const sortedExpiriesMs = expiriesMs.toSorted((left, right) => left - right);
      for (const book of usage.activeBooks) {
        const expectedMs = sortedExpiriesMs.find((nowMs) =>
          splitByCapacity(usage.activeBooks, getCapacity(usage, nowMs)).excessBooks.includes(book),
        );
        expect(getSearchEndTime(usage, book.id)).toBe(expectedMs && formatTime(expectedMs));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
