import type { MiddlewareHandler } from 'hono';
import { ApiError } from './ApiError';
import type { RouterEnv } from './router';

/** Answers 429 when the signed-in user has `maxRequests` in progress on this server. */
export function limitConcurrentRequests(maxRequests: number): MiddlewareHandler<RouterEnv> {
  const requestCounts = new Map<string, number>();

  function adjustCount(userId: string, delta: number): number {
    const count = (requestCounts.get(userId) ?? 0) + delta;
    if (count === 0) requestCounts.delete(userId);
    else requestCounts.set(userId, count);
    return count;
  }

  return async (c, next) => {
    try {
      if (adjustCount(c.var.userId, 1) > maxRequests) {
        const message = `At most ${maxRequests} requests of one user can be in progress.`;
        throw new ApiError(429, 'rate_limited', message, { 'Retry-After': '5' });
      }
      await next();
    } finally {
      adjustCount(c.var.userId, -1);
    }
  };
}
