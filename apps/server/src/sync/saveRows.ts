import type { RejectionCode, SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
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

function countActiveRows(rows: (SyncedRow | undefined)[]): number {
  return rows.filter((row) => row?.fields.active && !row.fields.deleted).length;
}

/**
 * The only writer of synced rows. In one round trip it gives each row the next sequence number,
 * updates the counters, records `verdicts` and wakes the devices. The caller holds the user's lock.
 */
export async function saveRows(
  transaction: Transaction,
  userId: string,
  writes: RowWrite[],
  verdicts: EditVerdict[] = [],
): Promise<void> {
  if (writes.length === 0 && verdicts.length === 0) return;
  const rows = writes.map((write) => write.row);
  const previousRows = writes.map((write) => write.previousRow);
  const addedRowCount = previousRows.filter((row) => !row).length;
  const activeCountChange = countActiveRows(rows) - countActiveRows(previousRows);

  const state = transaction.$with('state', {}).as(sql`
    insert into sync_states (user_id, sequence, row_count, active_count)
    values (${userId}, ${rows.length}, ${addedRowCount}, ${activeCountChange})
    on conflict (user_id) do update set
      sequence = sync_states.sequence + excluded.sequence,
      row_count = sync_states.row_count + excluded.row_count,
      active_count = sync_states.active_count + excluded.active_count
    returning user_id, sequence - ${rows.length} as previous_sequence`);
  const savedRows = transaction.$with('saved_rows', {}).as(sql`
    insert into synced_rows (user_id, entity, entity_id, fields, stamps, sequence)
    select user_id, item->>'entity', (item->>'entityId')::uuid, item->'fields', item->'stamps',
      previous_sequence + ordinal
    from state, jsonb_array_elements(${JSON.stringify(rows)}) with ordinality items(item, ordinal)
    on conflict (user_id, entity_id, entity) do update set
      fields = excluded.fields, stamps = excluded.stamps, sequence = excluded.sequence`);
  const savedVerdicts = transaction.$with('saved_verdicts', {}).as(sql`
    insert into edit_verdicts (user_id, edit_id, rejection_code, expires_at)
    select user_id, "editId", "rejectionCode", "expiresAt"
    from state, jsonb_to_recordset(${JSON.stringify(verdicts)})
      verdicts("editId" uuid, "rejectionCode" text, "expiresAt" timestamptz)`);

  await transaction
    .with(state, savedRows, savedVerdicts)
    .select({ notification: sql`pg_notify(${CHANGE_CHANNEL}, user_id::text)` })
    .from(sql`state`)
    .prepare('save_synced_rows')
    .execute();
}
