import type { Tier } from '@spinehound/types';
import { BASE_CAPACITY } from '../capacity';

interface CapacityUsage {
  tier: Tier;
  /** In activation order. */
  activeBooks: readonly { id: string }[];
  /** Unexpired, in any order. */
  bonuses: readonly { expiresAt: string }[];
}

/**
 * Returns when a bonus book stops being searched, or undefined for any other book. Each expiry
 * deactivates the newest extra book, so the oldest extra lasts until the last bonus expires.
 */
export function getSearchEndTime(usage: CapacityUsage, wantedBookId: string): string | undefined {
  const extraBooks = usage.activeBooks.slice(BASE_CAPACITY[usage.tier]);
  const extraIndex = extraBooks.findIndex((book) => book.id === wantedBookId);
  if (extraIndex === -1) return undefined;

  const expiryTimes = usage.bonuses.map((bonus) => bonus.expiresAt);
  expiryTimes.sort((left, right) => Date.parse(right) - Date.parse(left));
  return expiryTimes[extraIndex];
}
