import { findBonusRefusal, getEffectiveTier, type BonusRefusal } from '@spinehound/logic';
import type { Transaction } from '../db/database';
import { enforceCapacity } from '../sync/enforceCapacity';
import type { User } from '../users/lockUser';

/** Returns the reason why the locked `user` cannot have another bonus, if there is one. */
export async function checkBonusLimits(
  transaction: Transaction,
  user: User,
  nowMs: number,
): Promise<BonusRefusal | undefined> {
  // Without this, the book of an expired bonus would take the new bonus from the pending book.
  const { activeCount, bonusCount } = await enforceCapacity(transaction, user, nowMs);
  const tier = getEffectiveTier(user, nowMs);
  return findBonusRefusal({ tier, activeCount, unexpiredBonusCount: bonusCount });
}
