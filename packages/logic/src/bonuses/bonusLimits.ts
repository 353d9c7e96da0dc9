import type { Tier } from '@spinehound/types';
import { BASE_CAPACITY } from '../capacity';
import { DAY_MS } from '../durations';

export const BONUS_DURATION_MS = DAY_MS;
export const MAX_UNEXPIRED_BONUSES = 5;

export type BonusRefusal = 'below_base' | 'too_many_bonuses';

interface BonusEligibility {
  /** The effective tier. */
  tier: Tier;
  activeCount: number;
  unexpiredBonusCount: number;
}

/** Returns the reason why no bonus can be granted, or undefined when one can. */
export function findBonusRefusal(account: BonusEligibility): BonusRefusal | undefined {
  if (account.activeCount < BASE_CAPACITY[account.tier]) return 'below_base';
  if (account.unexpiredBonusCount >= MAX_UNEXPIRED_BONUSES) return 'too_many_bonuses';
  return undefined;
}
