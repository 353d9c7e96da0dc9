import type { RejectionCode, RowReference, SyncedRow } from '@spinehound/types';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { createMissingAccountError } from '../../users/lockUser';
import { users } from '../../users/schema';
import type { Cursor } from '../cursor';
import { HEAD_CURSOR } from '../epoch';
import { syncStates } from '../schema';

export interface PushState {
  head: Cursor;
  writeCount: number;
  rowCount: number;
  deletedRowCount: number;
  rows: SyncedRow[];
  /** The verdicts of the edits that were received before. */
  verdicts: [editId: string, rejectionCode: RejectionCode | null][];
}

export type LoadPushState = (
  userId: string,
  editIds: string[],
  references: RowReference[],
) => Promise<PushState>;

/** Prepares one statement that reads everything that a batch depends on. */
export function createPushStateLoader(db: Database): LoadPushState {
  // One subquery per key. For a join, the planner may scan all of a large account's rows.
  const query = db
    .select({
      head: HEAD_CURSOR,
      writeCount: sql`coalesce(write_count, 0)`.mapWith(Number),
      rowCount: sql<number>`coalesce(row_count, 0)`,
      deletedRowCount: sql<number>`coalesce(deleted_row_count, 0)`,
      rows: sql<(SyncedRow | null)[]>`to_json(array(
        select (
          select json_build_object(
            'entity', entity, 'entityId', entity_id, 'fields', fields, 'stamps', stamps)
          from synced_rows
          where (user_id, entity_id, entity) = (users.id, keys."entityId", keys.entity))
        from json_to_recordset(${sql.placeholder('rowKeys')}) keys(entity text, "entityId" uuid)))`,
      verdicts: sql<(PushState['verdicts'][number] | null)[]>`to_json(array(
        select (
          select json_build_array(edit_id, rejection_code) from edit_verdicts
          where (user_id, edit_id) = (users.id, keys.value::uuid))
        from json_array_elements_text(${sql.placeholder('editIds')}) keys))`,
    })
    .from(users)
    .leftJoin(syncStates, eq(syncStates.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('load_push_state');

  return async (userId, editIds, references) => {
    const [state] = await query.execute({
      userId,
      editIds: JSON.stringify(editIds),
      rowKeys: JSON.stringify(references.map(({ entity, entityId }) => ({ entity, entityId }))),
    });
    if (!state) throw createMissingAccountError();
    return {
      ...state,
      rows: state.rows.filter((row) => row !== null),
      verdicts: state.verdicts.filter((verdict) => verdict !== null),
    };
  };
}
