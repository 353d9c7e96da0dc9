import type { PasswordReset, TokenPair } from '@spinehound/types';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { resetRateLimit } from '../../rateLimit/rateLimit';
import { lockUser } from '../../users/lockUser';
import { users } from '../../users/schema';
import { hashSecret, verifySecret } from '../argon2';
import { createInvalidCodeError, MAX_CODE_ATTEMPTS } from '../emailCodes';
import { markEmailVerified } from '../markEmailVerified';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { issueTokens } from '../tokens/issueTokens';
import { revokeAllSessions } from '../tokens/revokeSessions';
import { resetCodes } from './schema';

/** Counts the attempt before the code is verified, so that parallel guesses share one limit. */
async function countCodeAttempt({ db, clock }: ServerContext, email: string) {
  const userIds = db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const [resetCode] = await db
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .where(
      and(
        inArray(resetCodes.userId, userIds),
        lt(resetCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(resetCodes.expiresAt, new Date(clock.now())),
      ),
    )
    .returning();
  return resetCode;
}

/** Sets the new password, ends every session and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, code, password }: PasswordReset,
): Promise<TokenPair> {
  const resetCode = await countCodeAttempt(context, email);
  const isCodeCorrect = await verifySecret(code, resetCode?.codeHash);
  if (!resetCode || !isCodeCorrect) throw createInvalidCodeError();

  const passwordHash = await hashSecret(password);
  return context.db.transaction(async (transaction) => {
    const user = await lockUser(transaction, resetCode.userId);
    const { rowCount } = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, user.id), eq(resetCodes.codeHash, resetCode.codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();

    await markEmailVerified(transaction, user);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await revokeAllSessions(transaction, user.id);
    await resetRateLimit(transaction, AUTH_RATE_LIMITS.loginByEmail, email);
    return issueTokens(transaction, user.id, context.clock.now());
  });
}
