import { and, eq, type SQL } from 'drizzle-orm';
import { computeSha256 } from '../../crypto/secrets';
import type { Database, Transaction } from '../../db/database';
import { notifyAccountChanged } from '../../sync/notifyAccountChanged';
import { lockUser } from '../../users/lockUser';
import { tokenPairs } from './schema';

async function revokeTokens(transaction: Transaction, userId: string, filter?: SQL): Promise<void> {
  await transaction.delete(tokenPairs).where(and(eq(tokenPairs.userId, userId), filter));
  // Ends the long polls that were authorised before the revocation.
  await notifyAccountChanged(transaction, userId);
}

/** Revokes every token that descends from the same sign-in as `refreshToken`. */
export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  const [pair] = await db
    .select()
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken)));
  if (!pair) return;

  await db.transaction(async (transaction) => {
    await lockUser(transaction, pair.userId);
    await revokeTokens(transaction, pair.userId, eq(tokenPairs.sessionId, pair.sessionId));
  });
}

/** `transaction` must hold the user's lock, or a concurrent refresh could outlive it. */
export function revokeAllSessions(transaction: Transaction, userId: string): Promise<void> {
  return revokeTokens(transaction, userId);
}
