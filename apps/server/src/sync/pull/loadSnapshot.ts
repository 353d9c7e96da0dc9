import { formatStamp, type Entitlements } from '@spinehound/logic';
import type { SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { Cursor } from '../cursor';
import { CURRENT_EPOCH } from '../epoch';

export interface RowRange {
  afterSequence: number;
  maxRowCount: number;
}

export type Snapshot = {
  head: Cursor;
  accountVersion: number;
  activeCount: number;
  entitlements: Entitlements;
  rows: (SyncedRow & { sequence: number })[];
};

/** Reads the account's state and a range of its rows in one statement, so that they agree. */
export async function loadSnapshot(
  { db, clock }: ServerContext,
  userId: string,
  { afterSequence, maxRowCount }: RowRange,
): Promise<Snapshot> {
  const { rows } = await db.execute<Snapshot>(sql`
    select
      json_build_object('epoch', ${CURRENT_EPOCH}, 'sequence', coalesce(sequence, 0)) as head,
      coalesce(account_version, 0) as "accountVersion",
      coalesce(active_count, 0) as "activeCount",
      json_build_object(
        'tier', tier, 'tierExpiresAt', tier_expires_at, 'tierAutoRenews', tier_auto_renews,
        'bonuses', array(
          select json_build_object('expiresAt', expires_at) from bonuses
          where user_id = users.id and expires_at > ${formatStamp(clock.now())}
        )
      ) as entitlements,
      (select coalesce(json_agg(item), '[]') from (
        select entity, entity_id as "entityId", fields, stamps, sequence from synced_rows
        where user_id = users.id and sequence > ${afterSequence}
        order by sequence limit ${maxRowCount}
      ) item) as rows
    from users left join sync_states on user_id = users.id
    where users.id = ${userId}`);
  const [snapshot] = rows;
  if (!snapshot) throw new ApiError(401, 'unauthorized', 'The account no longer exists.');
  return snapshot;
}
