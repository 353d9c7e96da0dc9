import type { SyncedRow } from '@spinehound/types';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { syncedRows } from './schema';

export function selectRows(
  transaction: Transaction,
  userId: string,
  ...conditions: SQL[]
): Promise<SyncedRow[]> {
  const { entity, entityId, fields, stamps } = syncedRows;
  return transaction
    .select({ entity, entityId, fields, stamps })
    .from(syncedRows)
    .where(and(eq(syncedRows.userId, userId), ...conditions));
}
