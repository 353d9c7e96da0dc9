import type { MiddlewareHandler } from 'hono';
import type { ServerContext } from '../context';
import { enforceRateLimit, type RateLimit } from '../rateLimit/rateLimit';
import type { RouterEnv } from './router';

const BLOCK_SIZE = 100;

interface RequestBlock {
  requestCount: number;
  runningCheck?: Promise<void>;
}

/**
 * Applies `limit` to the signed-in user on a route that is too frequent for a database write per
 * request. Each server counts in memory and records one block of `BLOCK_SIZE` requests at a time,
 * so a user can exceed the limit by about one block per server.
 */
export function limitRequestRate(
  context: ServerContext,
  limit: RateLimit,
): MiddlewareHandler<RouterEnv> {
  const blockLimit = { ...limit, maxRequests: limit.maxRequests / BLOCK_SIZE };
  const blocksByUserId = new Map<string, RequestBlock>();
  let windowEndMs = 0;

  function getOpenBlock(userId: string): RequestBlock {
    if (context.clock.now() >= windowEndMs) {
      blocksByUserId.clear();
      windowEndMs = context.clock.now() + limit.windowMs;
    }
    const block = blocksByUserId.get(userId) ?? { requestCount: 0 };
    blocksByUserId.set(userId, block);
    return block;
  }

  /** A refused block stays full, so that each further request is checked again. */
  async function recordBlock(userId: string, block: RequestBlock): Promise<void> {
    try {
      await enforceRateLimit(context, blockLimit, userId);
      block.requestCount = 0;
    } finally {
      block.runningCheck = undefined;
    }
  }

  return async (c, next) => {
    const { userId } = c.var;
    const block = getOpenBlock(userId);
    if (block.requestCount >= BLOCK_SIZE) await (block.runningCheck ??= recordBlock(userId, block));
    block.requestCount += 1;
    await next();
  };
}
