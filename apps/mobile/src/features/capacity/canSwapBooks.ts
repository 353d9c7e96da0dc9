import type { SessionState } from '@spinehound/sync';

/**
 * A swap also saves the excess books as paused. That must wait while only this device thinks that
 * the tier has lapsed, because a renewal that it has not seen would keep them all active.
 */
export function canSwapBooks({ account, capacity }: SessionState): boolean {
  const hasExcessBooks = capacity.deactivations.some(({ book }) => book.active);
  return !hasExcessBooks || account.tier === capacity.tier;
}
