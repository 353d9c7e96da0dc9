import { DAY_MS, MINUTE_MS } from '@spinehound/logic';
import type { TokenPair } from '@spinehound/types';
import { computeSha256, generateToken } from '../../crypto/secrets';
import type { Transaction } from '../../db/database';
import { tokenPairs } from './schema';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
// Over a year, so that a user who opens the app only at an annual book sale stays signed in.
const REFRESH_TOKEN_LIFETIME_MS = 400 * DAY_MS;

/** Starts a session, or continues the session of `parent`. */
export async function issueTokens(
  transaction: Transaction,
  userId: string,
  now: number,
  parent?: typeof tokenPairs.$inferSelect,
): Promise<TokenPair> {
  const accessToken = generateToken();
  // The prefix lets a refresh report a deleted or missing account, whose tokens are gone too.
  const refreshToken = `${userId}.${generateToken()}`;
  await transaction.insert(tokenPairs).values({
    userId,
    accessTokenHash: computeSha256(accessToken),
    refreshTokenHash: computeSha256(refreshToken),
    sessionId: parent?.sessionId,
    parentTokenHash: parent?.refreshTokenHash,
    accessExpiresAt: new Date(now + ACCESS_TOKEN_LIFETIME_MS),
    expiresAt: new Date(now + REFRESH_TOKEN_LIFETIME_MS),
  });
  return { accessToken, refreshToken };
}
