import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import { createStores } from './createStores';
import { StoreUnavailableError } from './errors';
import { createNotificationRoutes } from './notificationRoutes';
import { createPurchaseRoutes } from './purchaseRoutes';
import { STORE_ENDPOINTS, type StoreEndpoints } from './storeEndpoints';
import { TierRefresher } from './TierRefresher';

export interface BillingAdapters {
  storeEndpoints?: StoreEndpoints;
}

/** Asks the store about a tier that has reached its expiry. Never rejects for a store failure. */
export type RefreshTier = (userId: string) => Promise<void>;

export function createBillingFeature(
  context: ServerContext,
  { storeEndpoints = STORE_ENDPOINTS }: BillingAdapters,
): ServerFeature & { refreshTier: RefreshTier } {
  const stores = createStores(context, storeEndpoints);
  const tierRefresher = new TierRefresher(context, stores);

  const routes = createRouter();
  routes.use('/billing/*', async (c, next) => {
    await next();
    // The reason tells an operator whether the store is down or refuses the credentials.
    if (c.error instanceof StoreUnavailableError) {
      context.logger.warn({ reason: c.error.message }, 'store request failed');
    }
  });
  routes.route('/', createPurchaseRoutes(context, stores, tierRefresher));
  routes.route('/', createNotificationRoutes(context, stores));
  return { routes, refreshTier: (userId) => tierRefresher.refreshTier(userId) };
}
