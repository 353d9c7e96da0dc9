import { createRoute } from '@hono/zod-openapi';
import { accountSchema } from '@spinehound/types';
import type { AuthAdapters } from '../auth/feature';
import { createSignInProviders } from '../auth/platform/createSignInProviders';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext, ServerFeature } from '../context';
import { BEARER_SECURITY, describeJsonResponse } from '../http/openApi';
import { createRouter } from '../http/router';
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

  return { routes };
}
