import { getEffectiveTier, MINUTE_MS } from '@spinehound/logic';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { lockUser } from '../users/lockUser';
import { requireStore, type Stores } from './createStores';
import { recordSubscription } from './recordSubscription';
import { subscriptions, type Subscription } from './schema';
import { listPaidSubscriptions, matchSubscription, NO_ENTITLEMENT } from './subscriptionQueries';
import { getTierColumns, updateUserTier } from './updateUserTier';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Fetches expired subscriptions from their store, then lapses those that did not renew. */
export class TierRefresher {
  private readonly runningRefreshes = new Map<string, Promise<void>>();
  private readonly expiredSubscriptionsQuery;

  constructor(
    private readonly context: ServerContext,
    private readonly stores: Stores,
  ) {
    // Prepared, because it runs for every `GET /me`.
    this.expiredSubscriptionsQuery = context.db
      .select()
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.userId, sql.placeholder('userId')),
          lte(subscriptions.expiresAt, sql.placeholder('now')),
        ),
      )
      .prepare('expired_subscriptions');
  }

  async refreshTier(userId: string): Promise<void> {
    const now = new Date(this.context.clock.now());
    const expiredSubscriptions = await this.expiredSubscriptionsQuery.execute({ userId, now });
    if (expiredSubscriptions.length === 0) return;

    // Concurrent requests wait for one store response, so that none acts on the stale expiry.
    let refresh = this.runningRefreshes.get(userId);
    if (!refresh) {
      refresh = this.refreshSubscriptions(userId, expiredSubscriptions).finally(() =>
        this.runningRefreshes.delete(userId),
      );
      this.runningRefreshes.set(userId, refresh);
    }
    await refresh;
  }

  private async refreshSubscriptions(userId: string, expiredSubscriptions: Subscription[]) {
    for (const subscription of expiredSubscriptions) {
      if (this.isRefreshDue(subscription)) await this.fetchFromStore(subscription);
    }
    if (expiredSubscriptions.some((subscription) => this.hasLapsed(subscription))) {
      await this.endLapsedSubscriptions(userId);
    }
  }

  private isRefreshDue({ refreshAttemptedAt }: Subscription): boolean {
    if (!refreshAttemptedAt) return true;
    return this.context.clock.now() - refreshAttemptedAt.getTime() >= REFRESH_INTERVAL_MS;
  }

  private hasLapsed(subscription: Subscription): boolean {
    return getEffectiveTier(getTierColumns(subscription), this.context.clock.now()) === 'free';
  }

  private async fetchFromStore(subscription: Subscription): Promise<void> {
    const { db, clock, logger } = this.context;
    try {
      const store = requireStore(this.stores, subscription.platform);
      await recordSubscription(db, await store.fetchByReference(subscription));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      logger.warn({ reason: error.message }, 'subscription refresh failed');
    }
    // Written after the attempt, so that another server instance does not lapse the tier meanwhile.
    await db
      .update(subscriptions)
      .set({ refreshAttemptedAt: new Date(clock.now()) })
      .where(matchSubscription(subscription));
  }

  private async endLapsedSubscriptions(userId: string): Promise<void> {
    await this.context.db.transaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      for (const subscription of await listPaidSubscriptions(transaction, userId)) {
        if (!this.hasLapsed(subscription)) continue;
        await transaction
          .update(subscriptions)
          .set(NO_ENTITLEMENT)
          .where(matchSubscription(subscription));
      }
      await updateUserTier(transaction, user);
    });
  }
}
