import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { startNewEpoch } from '../../src/sync/epoch';
import { notifyAccountChanged } from '../../src/sync/notifyAccountChanged';
import { ChangeWaiter } from '../../src/sync/pull/ChangeWaiter';
import { createEdit, createUpdate, setUpSyncTests } from './setUpSyncTests';

// Shorter than the wait of the polls, so that a poll that is not woken fails its test.
const LONG_POLL_TEST_TIMEOUT_MS = 40_000;

const createClient = setUpSyncTests();
afterEach(() => vi.restoreAllMocks());

function createBooks(count: number) {
  return Array.from({ length: count }, (_, index) => createEdit({ title: `Book ${index}` }));
}

/** Resolves once the server has read the account and is waiting for a change. */
async function startLongPoll(account) {
  const { cursor } = await account.requestJson('GET', '/sync');
  const wait = vi.spyOn(ChangeWaiter.prototype, 'waitForNotification');
  const response = account.request('GET', `/sync?since=${cursor}&wait=55`);
  await vi.waitUntil(() => wait.mock.calls.length > 0, LONG_POLL_TEST_TIMEOUT_MS);
  return { response, readPage: async () => (await response).json() };
}

describe('paging', () => {
  test('pages hold every row exactly once', async () => {
    const { pushEdits, pullPage } = await createClient();
    const batches = [500, 500, 1].map(createBooks);
    for (const batch of batches) await pushEdits(...batch);
    const first = await pullPage();
    const second = await pullPage(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes].map((row) => row.entityId)).toEqual(
      batches.flat().map((edit) => edit.entityId),
    );
  });

  test('a deleted row is sent whole', async () => {
    const { pushEdits, pullPage } = await createClient();
    const book = createEdit({ title: 'Dune' });
    await pushEdits(book);
    const { cursor } = await pullPage();
    await pushEdits(createUpdate(book, { deleted: true }));
    const { changes } = await pullPage(cursor);
    expect(changes).toMatchObject([{ fields: { title: 'Dune', deleted: true } }]);
  });

  test('a reader misses no row of concurrent pushes', async () => {
    const { pushEdits, pullPage } = await createClient();
    const pushes = Promise.all(createBooks(30).map((edit) => pushEdits(edit)));
    const during = await pullPage('', 30);
    await pushes;
    expect([...during.changes, ...(await pullPage(during.cursor)).changes]).toHaveLength(30);
  });

  test('a large page is compressed', async () => {
    const { account, pushEdits } = await createClient();
    await pushEdits(...createBooks(50));
    expect((await account.request('GET', '/sync')).headers.get('Content-Encoding')).toBe('gzip');
  });
});

describe('cursors', () => {
  test('a malformed cursor is a 400', async () => {
    const { account } = await createClient();
    expect((await account.request('GET', '/sync?since=yesterday')).status).toBe(400);
  });

  test('a push with a cursor of an earlier epoch applies nothing', async () => {
    const { db, account, pullPage } = await createClient();
    const { cursor } = await pullPage();
    await startNewEpoch(db);
    const response = await account.request('POST', '/sync', { cursor, edits: createBooks(1) });
    expect((await response.json()).error.code).toBe('epoch_changed');
    expect((await pullPage()).changes).toEqual([]);
  });

  test('a cursor ahead of the server is taken for a restore', async () => {
    const { account, pullPage } = await createClient();
    const { cursor } = await pullPage();
    expect((await account.request('GET', `/sync?since=${cursor}9`)).status).toBe(409);
  });
});

describe('a long poll', { timeout: LONG_POLL_TEST_TIMEOUT_MS }, () => {
  test('returns a row that is pushed while it waits', async () => {
    const { account, pushEdits } = await createClient();
    const { readPage } = await startLongPoll(account);
    await pushEdits(createEdit({ title: 'Dune' }));
    expect((await readPage()).changes).toMatchObject([{ fields: { title: 'Dune' } }]);
  });

  test('returns a new account version when the account changes', async () => {
    const { db, account } = await createClient();
    const { readPage } = await startLongPoll(account);
    await notifyAccountChanged(db, account.id);
    expect(await readPage()).toMatchObject({ accountVersion: 1, changes: [] });
  });

  test('returns the same cursor at its timeout', async () => {
    const { pullPage } = await createClient();
    const { cursor } = await pullPage();
    expect(await pullPage(cursor, 0.05)).toMatchObject({ cursor, changes: [], more: false });
  });

  test('holds no database connection', async () => {
    const { db, account } = await createClient();
    await startLongPoll(account);
    expect(db.$client.idleCount).toBe(db.$client.totalCount);
  });

  test('is refused when its token is revoked', async () => {
    const { account } = await createClient();
    const { response } = await startLongPoll(account);
    await account.request('POST', '/auth/logout', { refreshToken: account.tokens.refreshToken });
    expect((await response).status).toBe(401);
  });

  test('returns a row that was pushed while the listening connection was down', async () => {
    const { db, account, pushEdits } = await createClient();
    const { readPage } = await startLongPoll(account);
    await db.execute(sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await pushEdits(createEdit({ title: 'Dune' }));
    expect((await readPage()).changes).toHaveLength(1);
  });

  test('is answered when the server shuts down', async () => {
    const server = await startTemporaryServer();
    const { readPage } = await startLongPoll(await insertTestAccount(server));
    const [page] = await Promise.all([readPage(), server.close()]);
    expect(page.changes).toEqual([]);
  });
});
