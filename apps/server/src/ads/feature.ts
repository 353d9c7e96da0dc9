import { createRoute, z } from '@hono/zod-openapi';
import { HOUR_MS } from '@spinehound/logic';
import { ticketRequestSchema, ticketResponseSchema } from '@spinehound/types';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext, ServerFeature } from '../context';
import { ApiError } from '../http/ApiError';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openApi';
import { createRouter } from '../http/router';
import { enforceRateLimit } from '../rateLimit/rateLimit';
import { readCallback } from './admob/readCallback';
import { VerifierKeyCache } from './admob/VerifierKeyCache';
import { grantBonus } from './grantBonus';
import { issueTicket } from './issueTicket';

export const TICKET_RATE_LIMIT = { name: 'ad_tickets', maxRequests: 100, windowMs: HOUR_MS };

const unavailableResponse = describeErrorResponse(
  "Ads are not configured, or the database or the ad network's keys are unavailable.",
);

const ticketRoute = createRoute({
  method: 'post',
  path: '/ads/tickets',
  summary: "Get a single-use ticket to pass as a reward ad's custom data",
  security: BEARER_SECURITY,
  request: { body: { ...describeJsonBody(ticketRequestSchema), required: false } },
  responses: {
    200: describeJsonResponse('The ticket.', ticketResponseSchema),
    401: UNAUTHORIZED_RESPONSE,
    409: describeErrorResponse('No bonus could be granted: `below_base` or `too_many_bonuses`.'),
    429: describeErrorResponse('The account requested too many tickets.'),
    503: unavailableResponse,
  },
});

const callbackRoute = createRoute({
  method: 'get',
  path: '/ads/callback',
  summary: "Receive AdMob's signed report of a finished reward ad",
  responses: {
    200: describeJsonResponse('The signature is valid.', z.object({ granted: z.boolean() })),
    403: describeErrorResponse('The signature is missing or invalid.'),
    503: unavailableResponse,
  },
});

export function createAdsFeature(context: ServerContext, refreshTier: RefreshTier): ServerFeature {
  const { settings, clock, logger } = context;
  const isConfigured = settings.ADMOB_REWARD_UNITS.length > 0;
  const keyCache = new VerifierKeyCache(settings.ADMOB_KEYS_URL, clock, logger);
  if (isConfigured) void keyCache.refresh();

  const routes = createRouter();
  routes.use('/ads/tickets', requireUser(context));
  routes.use('/ads/*', (_c, next) => {
    if (isConfigured) return next();
    throw new ApiError(503, 'ads_not_configured', 'Ads are off: ADMOB_REWARD_UNITS is not set.');
  });

  routes.openapi(ticketRoute, async (c) => {
    const { userId } = c.var;
    await enforceRateLimit(context, TICKET_RATE_LIMIT, userId);
    // Without keys the callback would fail after the user has watched the ad.
    await keyCache.requireKeys();
    await refreshTier(userId);
    const ticket = await issueTicket(context, userId, c.req.valid('json').wantedBookId);
    return c.json({ ticket }, 200);
  });

  routes.openapi(callbackRoute, async (c) => {
    const rawQuery = new URL(c.req.url).search.slice(1);
    const callback = await readCallback(rawQuery, keyCache, settings.ADMOB_REWARD_UNITS);
    const reason = callback.reward
      ? await grantBonus(context, refreshTier, callback.reward)
      : callback.refusal;

    const transactionId = callback.reward?.transactionId;
    if (reason) logger.warn({ reason, transactionId }, 'ad callback refused');
    else logger.info({ transactionId }, 'bonus granted');

    if (reason === 'invalid_signature') {
      throw new ApiError(403, reason, 'The callback has no valid signature.');
    }
    // Any other status makes AdMob resend the callback.
    return c.json({ granted: !reason }, 200);
  });

  return { routes };
}
