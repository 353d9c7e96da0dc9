import type { AccountStatus } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import { computeSha256 } from '../crypto/secrets';
import type { Database, Transaction } from '../db/database';
import { users } from '../users/schema';
import { deletedAccounts } from './schema';

function hashDeletedId(userId: string): string {
  return computeSha256(`deleted_account:${userId}`);
}

export async function recordAccountDeletion(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.insert(deletedAccounts).values({ idHash: hashDeletedId(userId) });
}

export async function loadAccountStatus(
  db: Database | Transaction,
  userId: string,
): Promise<AccountStatus> {
  // In this order, a deletion that commits between the two queries is never seen as `missing`.
  if ((await db.$count(users, eq(users.id, userId))) > 0) return 'active';
  const isRecorded = eq(deletedAccounts.idHash, hashDeletedId(userId));
  return (await db.$count(deletedAccounts, isRecorded)) > 0 ? 'deleted' : 'missing';
}
