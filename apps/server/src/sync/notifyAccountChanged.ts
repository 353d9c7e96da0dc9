import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { CHANGE_CHANNEL } from './ChangeListener';

/** Wakes the user's devices, at commit, and makes them request `GET /me` again. */
export async function notifyAccountChanged(
  executor: Database | Transaction,
  userId: string,
): Promise<void> {
  await executor.execute(sql`
    with state as (
      insert into sync_states (user_id, sequence, account_version)
      select id, 1, 1 from users where id = ${userId}
      on conflict (user_id) do update set
        sequence = sync_states.sequence + 1,
        account_version = sync_states.account_version + 1
      returning user_id
    )
    select pg_notify(${CHANGE_CHANNEL}, user_id::text) from state`);
}
