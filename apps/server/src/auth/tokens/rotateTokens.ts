import { idSchema, type TokenPair } from '@spinehound/types';
import { and, eq, gt } from 'drizzle-orm';
import { loadAccountStatus } from '../../account/accountStatus';
import type { ServerContext } from '../../context';
import { computeSha256 } from '../../crypto/secrets';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { enforceRateLimit } from '../../rateLimit/rateLimit';
import { users } from '../../users/schema';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { issueTokens } from './issueTokens';
import { tokenPairs } from './schema';

function createInvalidTokenError(): ApiError {
  return new ApiError(401, 'invalid_refresh_token', 'refreshToken is invalid or expired.');
}

async function createAbsentAccountError(
  transaction: Transaction,
  userId: string,
): Promise<ApiError> {
  return (await loadAccountStatus(transaction, userId)) === 'deleted'
    ? new ApiError(401, 'account_deleted', 'The account has been deleted.')
    : new ApiError(401, 'account_missing', 'The server has no record of the account.');
}

/**
 * Exchanges `refreshToken` for a new pair and revokes its parent. `refreshToken` itself stays
 * valid until a successor is exchanged, so a client whose response was lost can retry.
 */
export async function rotateTokens(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const { db, clock } = context;
  const userId = idSchema.safeParse(refreshToken.split('.')[0]).data;
  if (!userId) throw createInvalidTokenError();

  const isValidPair = and(
    eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken)),
    gt(tokenPairs.expiresAt, new Date(clock.now())),
  );
  // Only valid tokens count, or the holder of a revoked one could exhaust the user's limit.
  if ((await db.$count(tokenPairs, isValidPair)) > 0) {
    await enforceRateLimit(context, AUTH_RATE_LIMITS.refreshByUser, userId);
  }

  return db.transaction(async (transaction) => {
    // The lock orders this exchange with a concurrent sign-out, reset or account deletion.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('share');
    if (!user) throw await createAbsentAccountError(transaction, userId);

    const [pair] = await transaction.select().from(tokenPairs).where(isValidPair);
    if (!pair) throw createInvalidTokenError();

    if (pair.parentTokenHash) {
      await transaction
        .delete(tokenPairs)
        .where(eq(tokenPairs.refreshTokenHash, pair.parentTokenHash));
    }
    return issueTokens(transaction, pair.userId, clock.now(), pair);
  });
}
