import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  accountStatusRequestSchema,
  accountStatusResponseSchema,
} from '@spinehound/types';
import type { AuthAdapters } from '../auth/feature';
import { createSignInProviders } from '../auth/platform/createSignInProviders';
import { AUTH_RATE_LIMITS } from '../auth/rateLimits';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext, ServerFeature } from '../context';
import {
  BEARER_SECURITY,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openApi';
import { createRouter } from '../http/router';
import { getClientAddress } from '../rateLimit/getClientAddress';
import { enforceRateLimit } from '../rateLimit/rateLimit';
import { loadAccountStatus } from './accountStatus';
import { deleteAccount } from './deleteAccount';
import { loadAccount } from './loadAccount';

const getAccountRoute = createRoute({
  method: 'get',
  path: '/me',
  summary: 'Get the tier, the unexpired bonuses and the server time',
  security: BEARER_SECURITY,
  responses: {
    200: describeJsonResponse('The account.', accountSchema),
    401: UNAUTHORIZED_RESPONSE,
  },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/me',
  summary: 'Delete the account and all of its data',
  security: BEARER_SECURITY,
  responses: {
    204: { description: 'The account is deleted, and its tokens and share links are invalid.' },
    401: UNAUTHORIZED_RESPONSE,
  },
});

// The id is in the body, because proxies log URLs.
const getAccountStatusRoute = createRoute({
  method: 'post',
  path: '/auth/account-status',
  summary: 'Tell a signed-out device whether the account that it stores still exists',
  request: { body: describeJsonBody(accountStatusRequestSchema) },
  responses: {
    200: describeJsonResponse(
      'The status. `missing` means no record of the account, as after restoring a backup.',
      accountStatusResponseSchema,
    ),
    429: describeErrorResponse('Too many requests from this address.'),
  },
});

export function createAccountFeature(
  context: ServerContext,
  adapters: AuthAdapters,
  refreshTier: RefreshTier,
): ServerFeature {
  const providers = createSignInProviders(context, adapters.createOpenIdClient);
  const routes = createRouter();
  routes.use('/me', requireUser(context));

  routes.openapi(getAccountRoute, async (c) => {
    await refreshTier(c.var.userId);
    return c.json(await loadAccount(context, c.var.userId), 200);
  });

  routes.openapi(deleteAccountRoute, async (c) => {
    await deleteAccount(context, providers, c.var.userId);
    return c.body(null, 204);
  });

  routes.openapi(getAccountStatusRoute, async (c) => {
    const address = getClientAddress(c, context.settings);
    await enforceRateLimit(context, AUTH_RATE_LIMITS.statusByAddress, address);
    const status = await loadAccountStatus(context.db, c.req.valid('json').accountId);
    return c.json({ status }, 200);
  });

  return { routes };
}
