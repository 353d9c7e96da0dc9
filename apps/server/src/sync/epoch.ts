import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { syncEpoch } from './schema';

export const CURRENT_EPOCH = sql`coalesce((select epoch from sync_epoch), 'initial')`;

/** Invalidates every cursor. The value is random, because one backup can be restored twice. */
export async function startNewEpoch(db: Database): Promise<string> {
  const epoch = randomBytes(6).toString('hex');
  await db.transaction(async (transaction) => {
    await transaction.delete(syncEpoch);
    await transaction.insert(syncEpoch).values({ epoch });
  });
  return epoch;
}
