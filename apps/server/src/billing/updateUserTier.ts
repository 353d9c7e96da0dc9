import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { notifyAccountChanged } from '../sync/notifyAccountChanged';
import type { User } from '../users/lockUser';
import { users } from '../users/schema';
import { listPaidSubscriptions, NO_ENTITLEMENT } from './subscriptionQueries';
import type { Subscription } from './schema';

export function getTierColumns(source: Pick<Subscription, 'tier' | 'expiresAt' | 'renewalTier'>) {
  return {
    tier: source.tier,
    tierExpiresAt: source.expiresAt,
    tierAutoRenews: source.renewalTier !== null,
  };
}

/** Copies the best subscription to the row of `lockedUser`, and wakes its devices on a change. */
export async function updateUserTier(transaction: Transaction, lockedUser: User): Promise<void> {
  const [subscription] = await listPaidSubscriptions(transaction, lockedUser.id);
  const columns = getTierColumns(subscription ?? NO_ENTITLEMENT);
  const isUnchanged =
    columns.tier === lockedUser.tier &&
    columns.tierExpiresAt?.getTime() === lockedUser.tierExpiresAt?.getTime() &&
    columns.tierAutoRenews === lockedUser.tierAutoRenews;
  if (isUnchanged) return;

  await transaction.update(users).set(columns).where(eq(users.id, lockedUser.id));
  await notifyAccountChanged(transaction, lockedUser.id);
}
