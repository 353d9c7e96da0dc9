import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Cursor } from './cursor';
import { syncEpoch } from './schema';

/** Selects the account's latest cursor, in a query that left-joins `sync_states`. */
export const HEAD_CURSOR = sql<Cursor>`json_build_object(
  'epoch', coalesce((select epoch from sync_epoch), 'initial'),
  'sequence', coalesce(sequence, 0))`;

/** Invalidates every cursor. The value is random, because one backup can be restored twice. */
export async function startNewEpoch(db: Database): Promise<string> {
  const epoch = randomBytes(6).toString('hex');
  await db.transaction(async (transaction) => {
    await transaction.delete(syncEpoch);
    await transaction.insert(syncEpoch).values({ epoch });
  });
  return epoch;
}
