import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import type { User } from '../users/lockUser';
import { users } from '../users/schema';
import { platformIdentities } from './platform/schema';
import { revokeAllSessions } from './tokens/revokeSessions';

/**
 * Records the first proof that someone controls the address of the locked `user`. Anyone can
 * register an unproven address, so every credential from before the proof is removed.
 */
export async function markEmailVerified(transaction: Transaction, user: User): Promise<void> {
  if (user.isEmailVerified) return;
  await transaction
    .update(users)
    .set({ isEmailVerified: true, passwordHash: null })
    .where(eq(users.id, user.id));
  await transaction.delete(platformIdentities).where(eq(platformIdentities.userId, user.id));
  await revokeAllSessions(transaction, user.id);
}
