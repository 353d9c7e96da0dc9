import type { Tier } from '@spinehound/types';
import { DAY_MS } from '../durations';

/** How long a tier that was set to renew outlives its expiry while the renewal is unconfirmed. */
export const RENEWAL_GRACE_MS = 3 * DAY_MS;

export const BASE_CAPACITY: Record<Tier, number> = {
  free: 3,
  t10: 10,
  t25: 25,
  unlimited: Infinity,
};

/** An ISO 8601 string on the client and a `Date` on the server. */
type Time = string | Date;

export interface TierState {
  tier: Tier;
  tierExpiresAt: Time | null;
  tierAutoRenews: boolean;
}

export interface Entitlements extends TierState {
  bonuses: readonly { expiresAt: Time }[];
}

function toMs(time: Time): number {
  return new Date(time).getTime();
}

function getTierLapseMs({ tierExpiresAt, tierAutoRenews }: TierState): number {
  if (tierExpiresAt === null) return Infinity;
  return toMs(tierExpiresAt) + (tierAutoRenews ? RENEWAL_GRACE_MS : 0);
}

export function getEffectiveTier(tierState: TierState, nowMs: number): Tier {
  return nowMs < getTierLapseMs(tierState) ? tierState.tier : 'free';
}

export function getUnexpiredBonuses<Bonus extends { expiresAt: Time }>(
  bonuses: readonly Bonus[],
  nowMs: number,
): Bonus[] {
  return bonuses.filter((bonus) => toMs(bonus.expiresAt) > nowMs);
}

/** Returns how many books can be searched at `nowMs`, which is `Infinity` on the top tier. */
export function getCapacity(entitlements: Entitlements, nowMs: number): number {
  const baseCapacity = BASE_CAPACITY[getEffectiveTier(entitlements, nowMs)];
  return baseCapacity + getUnexpiredBonuses(entitlements.bonuses, nowMs).length;
}

/** Returns the first time after `nowMs` when a bonus expires or the tier lapses, or `Infinity`. */
export function getNextExpiryMs(entitlements: Entitlements, nowMs: number): number {
  const bonusExpiries = entitlements.bonuses.map((bonus) => toMs(bonus.expiresAt));
  const expiries = [getTierLapseMs(entitlements), ...bonusExpiries];
  return Math.min(...expiries.filter((expiryMs) => expiryMs > nowMs));
}
