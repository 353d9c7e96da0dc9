import { createRoute } from '@hono/zod-openapi';
import { MINUTE_MS } from '@spinehound/logic';
import {
  accountSchema,
  billingStatusSchema,
  storePlatformSchema,
  verifyPurchaseRequestSchema,
} from '@spinehound/types';
import { loadAccount } from '../account/loadAccount';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { enforceRateLimit } from '../rateLimit/rateLimit';
import { requireStore, type Stores } from './createStores';
import { recordSubscription } from './recordSubscription';
import { listPaidSubscriptions } from './subscriptionQueries';
import type { TierRefresher } from './TierRefresher';

const VERIFY_RATE_LIMIT = { name: 'billing_verify', maxRequests: 60, windowMs: 15 * MINUTE_MS };

const statusRoute = createRoute({
  method: 'get',
  path: '/billing',
  summary: 'Get the configured stores, the terms URL and the current subscription',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse('The billing status.', billingStatusSchema),
    401: UNAUTHORIZED_RESPONSE,
  },
});

const verifyRoute = createRoute({
  method: 'post',
  path: '/billing/verify',
  summary: 'Verify a purchase with its store and set the tier',
  security: BEARER_SECURITY,
  request: { body: describeJsonBody(verifyPurchaseRequestSchema) },
  responses: {
    200: describeJsonResponse('The account after the purchase.', accountSchema),
    401: UNAUTHORIZED_RESPONSE,
    409: describeErrorResponse('Another account owns the subscription.'),
    422: describeErrorResponse('The receipt is invalid, or its subscription is inactive.'),
    429: describeErrorResponse('The account sent too many receipts.'),
    503: describeErrorResponse('The store is not configured, or is unavailable.'),
  },
});

export function createPurchaseRoutes(
  context: ServerContext,
  stores: Stores,
  tierRefresher: TierRefresher,
): Router {
  const { db, settings, logger } = context;
  const routes = createRouter();
  routes.use(statusRoute.path, requireUser(context));
  routes.use(verifyRoute.path, requireUser(context));

  routes.openapi(statusRoute, async (c) => {
    await tierRefresher.refreshTier(c.var.userId);
    const [row] = await listPaidSubscriptions(db, c.var.userId);
    const status = {
      platforms: storePlatformSchema.options.filter((platform) => stores[platform]),
      termsUrl: settings.TERMS_URL ?? null,
      subscription: row ? { platform: row.platform, renewalTier: row.renewalTier } : null,
    };
    return c.json(status, 200);
  });

  routes.openapi(verifyRoute, async (c) => {
    const { userId } = c.var;
    const { platform, receipt } = c.req.valid('json');
    const store = requireStore(stores, platform);
    await enforceRateLimit(context, VERIFY_RATE_LIMIT, userId);

    const subscription = await store.fetchByReceipt(receipt);
    const row = await recordSubscription(db, subscription, userId);
    if (!row || row.tier === 'free') {
      throw new ApiError(422, 'subscription_inactive', 'The subscription is not active.');
    }
    if (row.userId !== userId) {
      throw new ApiError(409, 'subscription_owned', 'Another account owns the subscription.');
    }
    // The tier is already stored, and the app and the store's notification also acknowledge.
    await subscription
      .acknowledge?.()
      .catch((error: unknown) => logger.warn({ err: error }, 'purchase acknowledgement failed'));

    await tierRefresher.refreshTier(userId);
    return c.json(await loadAccount(context, userId), 200);
  });

  return routes;
}
