import type { RejectionCode, RowReference, SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { Cursor } from '../cursor';
import { HEAD_CURSOR } from '../epoch';

interface PushState {
  head: Cursor;
  accountRowCount: number;
  rows: SyncedRow[];
  /** The verdicts of the edits that were received before, by edit id. */
  verdicts: Record<string, RejectionCode | null>;
}

/** Reads everything that a batch depends on, in one round trip. */
export async function loadPushState(
  transaction: Transaction,
  userId: string,
  editIds: string[],
  references: RowReference[],
): Promise<PushState> {
  const entityIds = references.map((reference) => reference.entityId);
  const [state] = await transaction
    .select({
      head: HEAD_CURSOR,
      accountRowCount: sql<number>`coalesce(row_count, 0)`,
      rows: sql<SyncedRow[]>`(select coalesce(json_agg(item), '[]') from (
          select entity, entity_id as "entityId", fields, stamps from synced_rows
          where user_id = ${userId} and entity_id = any(${sql.param(entityIds)})
        ) item)`,
      verdicts: sql<PushState['verdicts']>`(
        select coalesce(json_object_agg(edit_id, rejection_code), '{}') from edit_verdicts
        where user_id = ${userId} and edit_id = any(${sql.param(editIds)}))`,
    })
    .from(sql`(select) single_row left join sync_states on user_id = ${userId}`)
    .prepare('load_push_state')
    .execute();
  if (!state) throw new Error('The push state query returned no row.');
  return state;
}
