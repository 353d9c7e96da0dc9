import { createRoute, z } from '@hono/zod-openapi';
import { MINUTE_MS } from '@spinehound/logic';
import { NOT_SHARED_CODE, sharedLibrarySchema } from '@spinehound/types';
import type { MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { describeErrorResponse, describeJsonResponse } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { getClientAddress } from '../rateLimit/getClientAddress';
import { enforceRateLimit } from '../rateLimit/rateLimit';
import { loadSharedLibrary } from './loadSharedLibrary';
import { SHARE_PAGE_PREFIX } from './shareTokens';

const VIEW_RATE_LIMIT = { name: 'shared_views_by_address', maxRequests: 600, windowMs: MINUTE_MS };

const sharedLibraryRoute = createRoute({
  method: 'get',
  path: '/shared/{token}',
  summary: 'Get the names, titles and authors in a shared library',
  request: { params: z.object({ token: z.string() }) },
  responses: {
    200: describeJsonResponse('The shelves in order, with books by title.', sharedLibrarySchema),
    404: describeErrorResponse('The token is revoked or unknown, or its library is deleted.'),
    429: describeErrorResponse('The address has sent too many requests.'),
  },
});

const forbidIndexingAndCaching: MiddlewareHandler = async (c, next) => {
  await next();
  c.header('X-Robots-Tag', 'noindex, nofollow, noarchive');
  c.header('Cache-Control', 'no-store');
};

export function createViewerRoutes(context: ServerContext): Router {
  const routes = createRouter();
  // The web app's routes, which are mounted last, serve the page itself.
  routes.use(`${SHARE_PAGE_PREFIX}*`, forbidIndexingAndCaching);
  routes.use(sharedLibraryRoute.getRoutingPath(), forbidIndexingAndCaching, compress());

  routes.openapi(sharedLibraryRoute, async (c) => {
    await enforceRateLimit(context, VIEW_RATE_LIMIT, getClientAddress(c, context.settings));
    const library = await loadSharedLibrary(context.db, c.req.valid('param').token);
    if (!library) throw new ApiError(404, NOT_SHARED_CODE, 'No library has this share token.');
    return c.json(library, 200);
  });

  return routes;
}
