import { formatStamp, type Entitlements } from '@spinehound/logic';
import type { SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { createBatchLoader } from '../../db/createBatchLoader';
import { createMissingAccountError } from '../../users/lockUser';
import type { Cursor } from '../cursor';
import { HEAD_CURSOR } from '../epoch';

/** An account with more changed rows gets a query of its own, so that it delays no other. */
const MAX_BATCHED_ROW_COUNT = 20;
const REQUEST_COLUMNS = sql`("userId" uuid, "afterSequence" bigint)`;

export interface SnapshotRequest {
  userId: string;
  afterSequence: number;
}

/** An account's state and its first rows after a sequence number, read in one statement. */
export interface Snapshot {
  head: Cursor;
  accountVersion: number;
  activeCount: number;
  entitlements: Entitlements;
  rows: (SyncedRow & { sequence: number })[];
}

export type LoadSnapshot = (request: SnapshotRequest) => Promise<Snapshot>;

/** `maxRowCount` is inlined, because PostgreSQL does not reuse a plan with a variable limit. */
function selectSnapshot(maxRowCount: number) {
  return sql<Snapshot | null>`(
    select json_build_object(
      'head', ${HEAD_CURSOR},
      'accountVersion', coalesce(account_version, 0),
      'activeCount', coalesce(active_count, 0),
      'entitlements', json_build_object(
        'tier', tier, 'tierExpiresAt', tier_expires_at, 'tierAutoRenews', tier_auto_renews,
        'bonuses', array(
          select json_build_object('expiresAt', expires_at) from bonuses
          where user_id = users.id and expires_at > ${sql.placeholder('now')})),
      'rows', array(
        select row_to_json(item) from (
          select entity, entity_id as "entityId", fields, stamps, sequence from synced_rows
          where user_id = users.id and sequence > "afterSequence"
          order by sequence limit ${sql.raw(String(maxRowCount))}) item))
    from users left join sync_states on user_id = users.id
    where users.id = "userId")`;
}

export function createSnapshotLoader(
  { db, clock }: ServerContext,
  maxRowCount: number,
): LoadSnapshot {
  const input = sql.placeholder('input');
  const batchQuery = db
    .select({ snapshot: selectSnapshot(MAX_BATCHED_ROW_COUNT) })
    .from(sql`rows from (json_to_recordset(${input}) as ${REQUEST_COLUMNS}) with ordinality`)
    .orderBy(sql`ordinality`)
    .prepare('load_sync_snapshots');
  const singleQuery = db
    .select({ snapshot: selectSnapshot(maxRowCount) })
    .from(sql`json_to_record(${input}) as ${REQUEST_COLUMNS}`)
    .prepare('load_sync_snapshot');

  async function runQuery(query: typeof singleQuery, value: object) {
    const parameters = { input: JSON.stringify(value), now: formatStamp(clock.now()) };
    return (await query.execute(parameters)).map((result) => result.snapshot);
  }
  const loadInBatch = createBatchLoader((requests: readonly SnapshotRequest[]) =>
    runQuery(batchQuery, requests),
  );

  return async (request) => {
    const batchedSnapshot = await loadInBatch(request);
    const isTruncated = batchedSnapshot?.rows.length === MAX_BATCHED_ROW_COUNT;
    const [snapshot] = isTruncated ? await runQuery(singleQuery, request) : [batchedSnapshot];
    if (!snapshot) throw createMissingAccountError();
    return snapshot;
  };
}
