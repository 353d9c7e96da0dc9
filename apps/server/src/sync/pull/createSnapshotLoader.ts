import { formatStamp, type Entitlements } from '@spinehound/logic';
import type { SyncedRow } from '@spinehound/types';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { users } from '../../users/schema';
import type { Cursor } from '../cursor';
import { HEAD_CURSOR } from '../epoch';
import { syncStates } from '../schema';

export interface RowRange {
  afterSequence: number;
  maxRowCount: number;
}

export interface Snapshot {
  head: Cursor;
  accountVersion: number;
  activeCount: number;
  entitlements: Entitlements;
  rows: (SyncedRow & { sequence: number })[];
}

export type LoadSnapshot = (userId: string, range: RowRange) => Promise<Snapshot>;

/** Prepares one statement that reads an account's state and a range of its rows consistently. */
export function createSnapshotLoader({ db, clock }: ServerContext): LoadSnapshot {
  const query = db
    .select({
      head: HEAD_CURSOR,
      accountVersion: sql<number>`coalesce(account_version, 0)`,
      activeCount: sql<number>`coalesce(active_count, 0)`,
      entitlements: sql<Entitlements>`json_build_object(
        'tier', tier, 'tierExpiresAt', tier_expires_at, 'tierAutoRenews', tier_auto_renews,
        'bonuses', array(
          select json_build_object('expiresAt', expires_at) from bonuses
          where user_id = users.id and expires_at > ${sql.placeholder('now')}
        ))`,
      rows: sql<Snapshot['rows']>`(select coalesce(json_agg(item), '[]') from (
          select entity, entity_id as "entityId", fields, stamps, sequence from synced_rows
          where user_id = users.id and sequence > ${sql.placeholder('afterSequence')}
          order by sequence limit ${sql.placeholder('maxRowCount')}
        ) item)`,
    })
    .from(users)
    .leftJoin(syncStates, eq(syncStates.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('load_sync_snapshot');

  return async (userId, range) => {
    const [snapshot] = await query.execute({ userId, now: formatStamp(clock.now()), ...range });
    if (!snapshot) throw new ApiError(401, 'unauthorized', 'The account no longer exists.');
    return snapshot;
  };
}
