import { createRoute, z } from '@hono/zod-openapi';
import { idSchema, NOT_SHARED_CODE, shareLinkSchema, type ShareLink } from '@spinehound/types';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { BEARER_SECURITY, describeErrorResponse, describeJsonResponse } from '../http/openApi';
import { createRouter, type Router } from '../http/router';
import { getShareToken, issueShareToken, revokeShareToken, SHARE_PAGE_PREFIX } from './shareTokens';

const shareResource = {
  path: '/libraries/{id}/share',
  security: BEARER_SECURITY,
  request: { params: z.object({ id: idSchema }) },
};
const errorResponses = {
  401: UNAUTHORIZED_RESPONSE,
  404: describeErrorResponse('The user has no library with this id.'),
};
const linkResponse = describeJsonResponse('The share link.', shareLinkSchema);

const getLinkRoute = createRoute({
  ...shareResource,
  method: 'get',
  summary: 'Get the link of a shared library',
  responses: {
    200: linkResponse,
    ...errorResponses,
    404: describeErrorResponse('The library is missing or not shared.'),
  },
});

const shareRoute = createRoute({
  ...shareResource,
  method: 'post',
  summary: 'Share a library, keeping its link if it is already shared',
  responses: { 200: linkResponse, ...errorResponses },
});

const revokeRoute = createRoute({
  ...shareResource,
  method: 'delete',
  summary: 'Revoke the link of a library',
  responses: { 204: { description: 'The library is not shared.' }, ...errorResponses },
});

export function createOwnerRoutes(context: ServerContext): Router {
  const routes = createRouter();
  routes.use(shareRoute.getRoutingPath(), requireUser(context));

  function createShareLink(token: string): ShareLink {
    return { token, url: context.settings.PUBLIC_URL + SHARE_PAGE_PREFIX + token };
  }

  routes.openapi(getLinkRoute, async (c) => {
    const token = await getShareToken(context, c.var.userId, c.req.valid('param').id);
    if (!token) throw new ApiError(404, NOT_SHARED_CODE, 'The library is not shared.');
    return c.json(createShareLink(token), 200);
  });

  routes.openapi(shareRoute, async (c) => {
    const token = await issueShareToken(context, c.var.userId, c.req.valid('param').id);
    return c.json(createShareLink(token), 200);
  });

  routes.openapi(revokeRoute, async (c) => {
    await revokeShareToken(context, c.var.userId, c.req.valid('param').id);
    return c.body(null, 204);
  });

  return routes;
}
