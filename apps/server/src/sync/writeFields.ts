import { formatStamp, getWinningStamp, mergeEdit } from '@spinehound/logic';
import type { SyncedRow } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { saveRows } from './saveRows';
import { syncedRows } from './schema';
import { selectRows } from './selectRows';

/**
 * Writes `change.fields` over an existing row and wakes the user's devices. Returns the new row,
 * or undefined if it is missing or deleted. The caller holds the user's lock.
 */
export async function writeFields(
  transaction: Transaction,
  userId: string,
  change: Omit<SyncedRow, 'stamps'>,
  nowMs: number,
): Promise<SyncedRow | undefined> {
  const [previousRow] = await selectRows(
    transaction,
    userId,
    eq(syncedRows.entityId, change.entityId),
    eq(syncedRows.entity, change.entity),
  );
  if (!previousRow || previousRow.fields.deleted) return undefined;

  const updatedAt = getWinningStamp(previousRow, change.fields, formatStamp(nowMs));
  const row = mergeEdit(previousRow, { ...change, updatedAt });
  await saveRows(transaction, userId, [{ row, previousRow }]);
  return row;
}
