import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { users } from './schema';

export type User = typeof users.$inferSelect;

/** The account can be deleted after a request's access token has been checked. */
export function createMissingAccountError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The account no longer exists.');
}

/** Locks the user's row until `transaction` ends, which serialises all writes to one account. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createMissingAccountError();
  return user;
}
