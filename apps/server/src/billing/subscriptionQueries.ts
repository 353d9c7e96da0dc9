import { compareTiers } from '@spinehound/types';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { subscriptions, type Subscription } from './schema';
import type { SubscriptionReference } from './Store';

/** The column values of a subscription that grants nothing. */
export const NO_ENTITLEMENT = { tier: 'free', expiresAt: null, renewalTier: null } as const;

export function matchSubscription({ platform, storeId }: SubscriptionReference) {
  return and(eq(subscriptions.platform, platform), eq(subscriptions.storeId, storeId));
}

/** Returns the user's subscriptions that have not lapsed. The first one decides the tier. */
export async function listPaidSubscriptions(
  db: Database | Transaction,
  userId: string,
): Promise<Subscription[]> {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), ne(subscriptions.tier, 'free')))
    .orderBy(desc(subscriptions.expiresAt), desc(subscriptions.fetchedAt));
  return rows.sort((left, right) => compareTiers(right.tier, left.tier));
}
