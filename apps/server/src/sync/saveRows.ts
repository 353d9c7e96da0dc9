import type { Fields, RejectionCode, SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { CHANGE_CHANNEL } from './ChangeListener';

export interface RowWrite {
  row: SyncedRow;
  previousRow: SyncedRow | undefined;
}

export interface EditVerdict {
  editId: string;
  rejectionCode: RejectionCode | null;
  expiresAt: string;
}

interface SaveRequest {
  userId: string;
  writes: RowWrite[];
  verdicts: EditVerdict[];
  /** The account's `writeCount` when the rows were read, or null if the user's lock was held. */
  expectedWriteCount: number | null;
}

/** Resolves to false, and saves nothing, if `expectedWriteCount` is outdated. */
export type SaveRows = (request: SaveRequest) => Promise<boolean>;

/** Returns by how much `writes` change the number of rows that satisfy `isCounted`. */
function getCountChange(writes: RowWrite[], isCounted: (fields: Fields) => unknown): number {
  const newCount = writes.filter(({ row }) => isCounted(row.fields)).length;
  const oldCount = writes.filter(({ previousRow: row }) => row && isCounted(row.fields)).length;
  return newCount - oldCount;
}

function prepareStatement(executor: Database | Transaction) {
  const { placeholder } = sql;
  const lockedUser = executor.$with('locked_user', {}).as(sql`
    select id from users where id = ${placeholder('userId')} for no key update`);
  const state = executor.$with('state', {}).as(sql`
    insert into sync_states as stored
      (user_id, write_count, sequence, row_count, deleted_row_count, active_count)
    select id, 1, ${placeholder('writtenRowCount')}, ${placeholder('rowCountChange')},
      ${placeholder('deletedRowCountChange')}, ${placeholder('activeCountChange')}
    from locked_user
    on conflict (user_id) do update set
      write_count = stored.write_count + 1,
      sequence = stored.sequence + excluded.sequence,
      row_count = stored.row_count + excluded.row_count,
      deleted_row_count = stored.deleted_row_count + excluded.deleted_row_count,
      active_count = stored.active_count + excluded.active_count
    where stored.write_count = coalesce(${placeholder('expectedWriteCount')}, stored.write_count)
    returning user_id, sequence - ${placeholder('writtenRowCount')} as previous_sequence`);
  const savedRows = executor.$with('saved_rows', {}).as(sql`
    insert into synced_rows (user_id, entity, entity_id, fields, stamps, sequence)
    select user_id, item->>'entity', (item->>'entityId')::uuid, item->'fields', item->'stamps',
      previous_sequence + ordinal
    from state, jsonb_array_elements(${placeholder('rows')}) with ordinality items(item, ordinal)
    on conflict (user_id, entity_id, entity) do update set
      fields = excluded.fields, stamps = excluded.stamps, sequence = excluded.sequence`);
  const savedVerdicts = executor.$with('saved_verdicts', {}).as(sql`
    insert into edit_verdicts (user_id, edit_id, rejection_code, expires_at)
    select user_id, "editId", "rejectionCode", "expiresAt"
    from state, jsonb_to_recordset(${placeholder('verdicts')})
      verdicts("editId" uuid, "rejectionCode" text, "expiresAt" timestamptz)`);

  return executor
    .with(lockedUser, state, savedRows, savedVerdicts)
    .select({ notification: sql`pg_notify(${CHANGE_CHANNEL}, user_id::text)` })
    .from(sql`state`)
    .prepare('save_synced_rows');
}

/**
 * The only writer of synced rows. One statement takes the user's lock, gives each row the next
 * sequence number, updates the counters, records the verdicts and wakes the devices.
 */
export function prepareSaveRows(executor: Database | Transaction): SaveRows {
  const statement = prepareStatement(executor);
  return async ({ userId, writes, verdicts, expectedWriteCount }) => {
    if (writes.length === 0 && verdicts.length === 0) return true;
    const savedStates = await statement.execute({
      userId,
      expectedWriteCount,
      rows: JSON.stringify(writes.map((write) => write.row)),
      verdicts: JSON.stringify(verdicts),
      writtenRowCount: writes.length,
      rowCountChange: getCountChange(writes, () => true),
      deletedRowCountChange: getCountChange(writes, (fields) => fields.deleted),
      activeCountChange: getCountChange(writes, (fields) => fields.active && !fields.deleted),
    });
    return savedStates.length > 0;
  };
}

/** Saves rows that the caller has read under the user's lock. */
export async function saveRows(
  transaction: Transaction,
  userId: string,
  writes: RowWrite[],
): Promise<void> {
  await prepareSaveRows(transaction)({ userId, writes, verdicts: [], expectedWriteCount: null });
}
