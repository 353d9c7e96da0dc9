import { sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import type { ServerContext } from '../context';
import { computeSha256 } from '../crypto/secrets';
import { createBatchLoader } from '../db/createBatchLoader';
import { ApiError } from '../http/ApiError';
import { describeErrorResponse } from '../http/openApi';
import type { RouterEnv } from '../http/router';

const BEARER_HEADER = /^Bearer (\S+)$/i;

export const UNAUTHORIZED_RESPONSE = describeErrorResponse(
  'The access token is invalid or expired.',
);

function createUnauthorizedError(message: string): ApiError {
  return new ApiError(401, 'unauthorized', message, { 'WWW-Authenticate': 'Bearer' });
}

/** The loader resolves an access token's hash to its user id, or to null if it is not valid. */
function createUserIdLoader({ db, clock }: ServerContext) {
  const query = db
    .select({
      userId: sql<string | null>`(
        select user_id from token_pairs
        where access_token_hash = value and access_expires_at > ${sql.placeholder('now')})`,
    })
    .from(sql`json_array_elements_text(${sql.placeholder('tokenHashes')}) with ordinality`)
    .orderBy(sql`ordinality`)
    .prepare('find_access_tokens');

  return createBatchLoader(async (tokenHashes: readonly string[]) => {
    const parameters = { tokenHashes: JSON.stringify(tokenHashes), now: new Date(clock.now()) };
    return (await query.execute(parameters)).map((result) => result.userId);
  });
}

/** Sets `userId` from the request's access token, or answers 401. */
export function requireUser(context: ServerContext): MiddlewareHandler<RouterEnv> {
  const loadUserId = createUserIdLoader(context);

  return async (c, next) => {
    const accessToken = c.req.header('Authorization')?.match(BEARER_HEADER)?.[1];
    if (!accessToken) throw createUnauthorizedError('The request has no bearer token.');

    const userId = await loadUserId(computeSha256(accessToken));
    if (!userId) throw createUnauthorizedError('The access token is invalid or expired.');

    c.set('userId', userId);
    await next();
  };
}
