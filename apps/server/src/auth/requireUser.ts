import { and, eq, gt, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import type { ServerContext } from '../context';
import { computeSha256 } from '../crypto/secrets';
import { ApiError } from '../http/ApiError';
import { describeErrorResponse } from '../http/openApi';
import type { RouterEnv } from '../http/router';
import { tokenPairs } from './tokens/schema';

const BEARER_HEADER = /^Bearer (\S+)$/i;

export const UNAUTHORIZED_RESPONSE = describeErrorResponse(
  'The access token is invalid or expired.',
);

function createUnauthorizedError(message: string): ApiError {
  return new ApiError(401, 'unauthorized', message, { 'WWW-Authenticate': 'Bearer' });
}

/** Sets `userId` from the request's access token, or answers 401. */
export function requireUser({ db, clock }: ServerContext): MiddlewareHandler<RouterEnv> {
  // Built once, because every authenticated request runs it.
  const findAccessToken = db
    .select({ userId: tokenPairs.userId })
    .from(tokenPairs)
    .where(
      and(
        eq(tokenPairs.accessTokenHash, sql.placeholder('tokenHash')),
        gt(tokenPairs.accessExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_access_token');

  return async (c, next) => {
    const accessToken = c.req.header('Authorization')?.match(BEARER_HEADER)?.[1];
    if (!accessToken) throw createUnauthorizedError('The request has no bearer token.');

    const [pair] = await findAccessToken.execute({
      tokenHash: computeSha256(accessToken),
      now: new Date(clock.now()),
    });
    if (!pair) throw createUnauthorizedError('The access token is invalid or expired.');

    c.set('userId', pair.userId);
    await next();
  };
}
