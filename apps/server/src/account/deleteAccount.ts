import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { deleteRateLimitCounters } from '../rateLimit/rateLimit';
import { lockUser } from '../users/lockUser';
import { users } from '../users/schema';

export async function deleteAccount({ db }: ServerContext, userId: string): Promise<void> {
  await db.transaction(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await deleteRateLimitCounters(transaction, [userId, email]);
  });
}
