import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { SyncService } from '../../src/sync/SyncService';
import { writeFields } from '../../src/sync/writeFields';
import { lockUser } from '../../src/users/lockUser';
import { createEdit, createUpdate, setUpSyncTests } from './setUpSyncTests';

const createClient = setUpSyncTests();

/** Pushes each of `edits` through its own service, as separate server processes do. */
function pushConcurrently({ server, account }, edits: object[]) {
  return Promise.all(
    edits.map((edit) =>
      new SyncService(server.context, async () => {}).pushEdits(account.id, { edits: [edit] }),
    ),
  );
}

/** Holds the user's lock until each push has read the account and is waiting to write. */
async function pushBehindLock(client, edits: object[], writeUnderLock?) {
  const { db, account } = client;
  let responses;
  await db.transaction(async (transaction) => {
    await lockUser(transaction, account.id);
    responses = pushConcurrently(client, edits);
    await vi.waitUntil(async () => {
      const { rowCount } = await db.execute(sql`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rowCount === edits.length;
    }, 30_000);
    await writeUnderLock?.(transaction);
  });
  return responses;
}

describe('pushes that read the same state', () => {
  test('keep each other’s fields of one row', async () => {
    const client = await createClient();
    const book = createEdit({ title: 'Dun' });
    await client.pushEdits(book);
    const updates = [{ title: 'Dune' }, { author: 'Herbert' }, { active: true }];
    await pushBehindLock(
      client,
      updates.map((fields) => createUpdate(book, fields)),
    );
    expect((await client.pullRow(book)).fields).toMatchObject(Object.assign({}, ...updates));
  });

  test('apply one edit once, even as the first write of an account', async () => {
    const client = await createClient();
    const book = createEdit({ title: 'Dune' });
    await pushBehindLock(client, [book, book]);
    expect((await client.pullPage()).cursor).toMatch(/\.1$/);
  });

  test('give one rejected edit the same verdict', async () => {
    const client = await createClient();
    const edit = createEdit({ author: 'Herbert' });
    const expected = { rejected: [{ id: edit.id, code: 'missing_fields' }] };
    expect(await pushBehindLock(client, [edit, edit])).toEqual([expected, expected]);
  });
});

test('a push keeps a field that the server wrote after the push had read the row', async () => {
  const client = await createClient();
  const { entity, entityId } = createEdit({});
  await client.pushEdits(createEdit({ title: 'Dune' }, { entityId }));
  const activation = { entity, entityId, fields: { active: true } };
  await pushBehindLock(client, [createUpdate(activation, { author: 'Herbert' })], (transaction) =>
    writeFields(transaction, client.account.id, activation, client.server.clock.now()),
  );
  const { fields } = await client.pullRow(activation);
  expect(fields).toMatchObject({ author: 'Herbert', active: true });
});

test('pulls that share a database query each return their own account', async () => {
  const clients = await Promise.all(Array.from({ length: 5 }, createClient));
  for (const { account, pushEdits } of clients) await pushEdits(createEdit({ title: account.id }));
  const accounts = clients.map((client) => client.account);
  const unknownAccount = { id: undefined, headers: { Authorization: 'Bearer unknown' } };
  const callers = [unknownAccount, ...accounts, unknownAccount, ...accounts.toReversed()];

  // In process, so that all requests start in one event-loop turn.
  const titles = await Promise.all(
    callers.map(async ({ headers }) => {
      const response = await clients[0].server.app.request('/sync', { headers });
      return (await response.json()).changes?.[0].fields.title;
    }),
  );
  expect(titles).toEqual(callers.map((caller) => caller.id));
});
