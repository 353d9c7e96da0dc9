import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, which can hold a share token or an ad ticket. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
      'request',
    );
  };
}
