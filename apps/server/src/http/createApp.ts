import type { ServerContext } from '../context';
import { ApiError } from './ApiError';
import { disableCachingByDefault } from './disableCachingByDefault';
import { createErrorHandler } from './errorHandler';
import { limitBodySize } from './limitBodySize';
import { logRequests } from './logRequests';
import { createRouter, type Router } from './router';
import { setSecurityHeaders } from './setSecurityHeaders';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

/** Mounts `routers`, in order, behind the middleware that every request passes. */
export function createApp({ logger, settings }: ServerContext, routers: Router[]): Router {
  const app = createRouter();
  app.use(logRequests(logger), setSecurityHeaders(settings), disableCachingByDefault);
  const limitJsonBodySize = limitBodySize(MAX_JSON_BODY_BYTES);
  // The photo endpoint sets its own, larger limit.
  app.use((c, next) => (c.req.path === '/vision/spines' ? next() : limitJsonBodySize(c, next)));
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Spinehound', version: '1' } });
  for (const router of routers) app.route('/', router);
  app.notFound((c) => {
    throw new ApiError(404, 'not_found', `No ${c.req.method} route matches this path.`);
  });
  app.onError(createErrorHandler(logger));
  return app;
}
