import { createRoute } from '@hono/zod-openapi';
import { HOUR_MS } from '@spinehound/logic';
import { MAX_PHOTO_EDGE, MAX_PHOTOS_PER_SCAN, spinesResponseSchema } from '@spinehound/types';
import type { MiddlewareHandler } from 'hono';
import { requireUser, UNAUTHORIZED_RESPONSE } from '../auth/requireUser';
import type { ServerContext, ServerFeature } from '../context';
import { limitBodySize } from '../http/limitBodySize';
import { limitConcurrentRequests } from '../http/limitConcurrentRequests';
import { BEARER_SECURITY, describeErrorResponse, describeJsonResponse } from '../http/openApi';
import { createRouter, type RouterEnv } from '../http/router';
import { enforceRateLimit } from '../rateLimit/rateLimit';
import { loadActiveTitles } from './loadActiveTitles';
import { ReaderPool } from './ReaderPool';
import { PHOTO_FORMATS, validatePhoto } from './validatePhoto';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const binaryContent = { schema: { type: 'string', format: 'binary' } } as const;

const readSpinesRoute = createRoute({
  method: 'post',
  path: '/vision/spines',
  summary: 'Read the spines in one photo, which is never stored',
  security: BEARER_SECURITY,
  request: {
    body: {
      required: true,
      content: Object.fromEntries(
        PHOTO_FORMATS.map((format) => [`image/${format}`, binaryContent]),
      ),
    },
  },
  responses: {
    200: describeJsonResponse('The spines, located in the upright image.', spinesResponseSchema),
    400: describeErrorResponse('The body is not a valid JPEG, PNG or WebP image.'),
    401: UNAUTHORIZED_RESPONSE,
    413: describeErrorResponse(`The image exceeds ${MAX_PHOTO_EDGE} px or 10 MB.`),
    429: describeErrorResponse('The user has sent too many photos.'),
    503: describeErrorResponse('The photo queue is full.'),
  },
});

function limitPhotoRate(context: ServerContext): MiddlewareHandler<RouterEnv> {
  const maxRequests = context.settings.VISION_PHOTOS_PER_HOUR;
  const limit = { name: 'photos_by_user', maxRequests, windowMs: HOUR_MS };
  return async (c, next) => {
    await enforceRateLimit(context, limit, c.var.userId);
    await next();
  };
}

export function createVisionFeature(context: ServerContext): ServerFeature {
  const readerPool = new ReaderPool(context.settings);
  const routes = createRouter();
  routes.use(
    readSpinesRoute.path,
    requireUser(context),
    // Keeps one user from filling the queue.
    limitConcurrentRequests(MAX_PHOTOS_PER_SCAN),
    limitPhotoRate(context),
    limitBodySize(MAX_PHOTO_BYTES),
  );

  routes.openapi(readSpinesRoute, async (c) => {
    const bytes = new Uint8Array(await c.req.arrayBuffer());
    validatePhoto(bytes);
    const titles = await loadActiveTitles(context.db, c.var.userId);
    return c.json(await readerPool.readPhoto(bytes, titles), 200);
  });

  return { routes, close: () => readerPool.close() };
}
