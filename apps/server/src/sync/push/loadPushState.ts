import type { RejectionCode, RowReference, SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { Cursor } from '../cursor';
import { CURRENT_EPOCH } from '../epoch';

type PushState = {
  head: Cursor;
  accountRowCount: number;
  rows: SyncedRow[];
  /** The verdicts of the edits that were received before, by edit id. */
  verdicts: Record<string, RejectionCode | null>;
};

/** Reads everything that a batch depends on, in one round trip. */
export async function loadPushState(
  transaction: Transaction,
  userId: string,
  editIds: string[],
  references: RowReference[],
): Promise<PushState> {
  const entityIds = references.map((reference) => reference.entityId);
  const { rows } = await transaction.execute<PushState>(sql`
    select
      json_build_object('epoch', ${CURRENT_EPOCH}, 'sequence', coalesce(sequence, 0)) as head,
      coalesce(row_count, 0) as "accountRowCount",
      (select coalesce(json_agg(item), '[]') from (
        select entity, entity_id as "entityId", fields, stamps from synced_rows
        where user_id = ${userId} and entity_id = any(${sql.param(entityIds)})
      ) item) as rows,
      (select coalesce(json_object_agg(edit_id, rejection_code), '{}') from edit_verdicts
        where user_id = ${userId} and edit_id = any(${sql.param(editIds)})) as verdicts
    from (select) single_row left join sync_states on user_id = ${userId}`);
  const [state] = rows;
  if (!state) throw new Error('The push state query returned no row.');
  return state;
}
