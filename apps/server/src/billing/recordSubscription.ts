import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Transaction } from '../db/database';
import { lockUser, type User } from '../users/lockUser';
import { users } from '../users/schema';
import { subscriptions, type Subscription } from './schema';
import type { StoreSubscription, SubscriptionReference } from './Store';
import { matchSubscription, NO_ENTITLEMENT } from './subscriptionQueries';
import { updateUserTier } from './updateUserTier';

/** Takes an advisory lock, because the row may not exist yet, and returns the row if it does. */
async function lockSubscription(
  transaction: Transaction,
  reference: SubscriptionReference,
): Promise<Subscription | undefined> {
  const lockName = `subscription:${reference.platform}:${reference.storeId}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  const [row] = await transaction.select().from(subscriptions).where(matchSubscription(reference));
  return row;
}

/** `accountId` comes from the purchasing device, so it can be any text. */
async function findUserId(transaction: Transaction, accountId: string | undefined) {
  const { data: uuid } = z.guid().safeParse(accountId);
  if (!uuid) return undefined;
  const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, uuid));
  return user?.id;
}

async function findPredecessorOwnerId(transaction: Transaction, subscription: StoreSubscription) {
  const storeId = subscription.predecessorStoreId;
  if (!storeId) return undefined;
  const [predecessor] = await transaction
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(matchSubscription({ ...subscription, storeId }));
  return predecessor?.userId;
}

async function writeSubscription(
  transaction: Transaction,
  values: typeof subscriptions.$inferInsert,
  previousOwnerId = values.userId,
): Promise<Subscription | undefined> {
  // A fixed lock order prevents deadlocks.
  const ownerIds = [...new Set([previousOwnerId, values.userId])].sort();
  const owners: User[] = [];
  for (const ownerId of ownerIds) owners.push(await lockUser(transaction, ownerId));

  const [row] = await transaction
    .insert(subscriptions)
    .values(values)
    .onConflictDoUpdate({ target: [subscriptions.platform, subscriptions.storeId], set: values })
    .returning();
  for (const owner of owners) await updateUserTier(transaction, owner);
  return row;
}

function saveState(db: Database, subscription: StoreSubscription, claimantId: string | undefined) {
  const { platform, storeId, isSandbox, fetchedAt, predecessorStoreId } = subscription;
  return db.transaction(async (transaction) => {
    const stored = await lockSubscription(transaction, subscription);
    if (stored && (stored.isSuperseded || stored.fetchedAt > fetchedAt)) return stored;
    // Ending the old token before its successor is recorded would pause a paying user's books.
    if (stored && subscription.hasSuccessor) return stored;

    const userId =
      (await findUserId(transaction, subscription.accountId)) ??
      stored?.userId ??
      (await findPredecessorOwnerId(transaction, subscription)) ??
      (subscription.entitlement ? claimantId : undefined);
    if (!userId) return undefined;
    const entitlement = subscription.entitlement ?? NO_ENTITLEMENT;
    return writeSubscription(
      transaction,
      { platform, storeId, isSandbox, userId, fetchedAt, predecessorStoreId, ...entitlement },
      stored?.userId,
    );
  });
}

/** Marks `storeId` and its known predecessors as superseded, inserting a row if there is none. */
async function markSuperseded(db: Database, storeId: string, successor: Subscription) {
  const { platform, isSandbox, userId, fetchedAt } = successor;
  const values = { platform, storeId, isSandbox, userId, fetchedAt, ...NO_ENTITLEMENT };
  const nextStoreId = await db.transaction(async (transaction) => {
    const stored = await lockSubscription(transaction, values);
    if (!stored?.isSuperseded) {
      await writeSubscription(transaction, { ...values, isSuperseded: true }, stored?.userId);
    }
    return stored?.predecessorStoreId;
  });
  if (nextStoreId) await markSuperseded(db, nextStoreId, successor);
}

/**
 * Stores `subscription`, updates its owner's tier and returns the stored row, if any. The owner is
 * the account that the purchase names, or else the previous owner. With neither, as after account
 * deletion or for a code redeemed in the store, an active subscription goes to `claimantId`.
 */
export async function recordSubscription(
  db: Database,
  subscription: StoreSubscription,
  claimantId?: string,
): Promise<Subscription | undefined> {
  const row = await saveState(db, subscription, claimantId);
  if (!row || !subscription.predecessorStoreId) return row;
  const isAwaitingSuccessor = subscription.hasSuccessor && !row.isSuperseded;
  if (!isAwaitingSuccessor) await markSuperseded(db, subscription.predecessorStoreId, row);
  return row;
}
