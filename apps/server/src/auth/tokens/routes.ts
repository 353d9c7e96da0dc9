import { createRoute } from '@hono/zod-openapi';
import { refreshRequestSchema, tokenPairSchema } from '@spinehound/types';
import type { ServerContext } from '../../context';
import { describeErrorResponse, describeJsonBody, describeJsonResponse } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { revokeSession } from './revokeSessions';
import { rotateTokens } from './rotateTokens';

const refreshRoute = createRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: {
    200: describeJsonResponse('The new tokens.', tokenPairSchema),
    401: describeErrorResponse('`invalid_refresh_token`, `account_deleted` or `account_missing`.'),
    429: describeErrorResponse('Too many refreshes.'),
  },
});

const logoutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End the session that a refresh token belongs to',
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: { 204: { description: 'The session has ended, or had already.' } },
});

export function createTokenRoutes(context: ServerContext): Router {
  const routes = createRouter();

  routes.openapi(refreshRoute, async (c) => {
    return c.json(await rotateTokens(context, c.req.valid('json').refreshToken), 200);
  });

  routes.openapi(logoutRoute, async (c) => {
    await revokeSession(context.db, c.req.valid('json').refreshToken);
    return c.body(null, 204);
  });

  return routes;
}
