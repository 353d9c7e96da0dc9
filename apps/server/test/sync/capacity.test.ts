import { DAY_MS } from '@spinehound/logic';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { SyncService } from '../../src/sync/SyncService';
import { users } from '../../src/users/schema';
import { createEdit, createStamp, createUpdate, setUpSyncTests } from './setUpSyncTests';

const createClient = setUpSyncTests();

function createActiveBooks(titles: string) {
  return [...titles].map((title, index) =>
    createEdit({ title, active: true }, { updatedAt: createStamp(index) }),
  );
}

function joinActiveTitles({ changes }): string {
  const activeRows = changes.filter(({ fields }) => fields.active && !fields.deleted);
  return activeRows
    .map((row) => row.fields.title)
    .sort()
    .join('');
}

async function subscribeForOneDay({ server, db, account }, tierAutoRenews: boolean) {
  const tierExpiresAt = new Date(server.clock.now() + DAY_MS);
  await db
    .update(users)
    .set({ tier: 't10', tierExpiresAt, tierAutoRenews })
    .where(eq(users.id, account.id));
}

test('the most recently activated books are deactivated, whatever their order in the batch', async () => {
  const { pushEdits, pullPage } = await createClient();
  await pushEdits(...createActiveBooks('ABCDE').reverse());
  expect(joinActiveTitles(await pullPage())).toBe('ABC');
});

test('a deactivation is marked, and stamped 1 ms after the activation', async () => {
  const { pushEdits, pullRow } = await createClient();
  const books = createActiveBooks('ABCD');
  await pushEdits(...books);
  expect(await pullRow(books[3])).toMatchObject({
    fields: { active: false, deactivatedAt: expect.any(String) },
    stamps: { active: '2025-01-01T00:00:03.001Z' },
  });
});

test('capacity is enforced only after the whole batch', async () => {
  const { pushEdits, pullPage } = await createClient();
  const books = createActiveBooks('ABCD');
  await pushEdits(...books, createUpdate(books[0], { active: false }));
  expect(joinActiveTitles(await pullPage())).toBe('BCD');
});

test('an activation made offline before a deactivation was written still wins', async () => {
  const { pushEdits, pullRow } = await createClient();
  const books = createActiveBooks('ABCD');
  await pushEdits(...books);
  await pushEdits(
    createUpdate(books[0], { deleted: true }),
    createUpdate(books[3], { active: true }),
  );
  expect((await pullRow(books[3])).fields).toMatchObject({ active: true, deactivatedAt: null });
});

test.each([
  { autoRenews: false, daysAfterExpiry: 0, expected: 'ABC' },
  { autoRenews: true, daysAfterExpiry: 2, expected: 'ABCDE' },
  { autoRenews: true, daysAfterExpiry: 3, expected: 'ABC' },
])(
  'with no answer from the store, autoRenews $autoRenews leaves $expected active after $daysAfterExpiry days',
  async ({ autoRenews, daysAfterExpiry, expected }) => {
    const client = await createClient();
    await subscribeForOneDay(client, autoRenews);
    await client.pushEdits(...createActiveBooks('ABCDE'));
    await client.server.clock.advance((1 + daysAfterExpiry) * DAY_MS);
    const service = new SyncService(client.server.context, async () => {});
    const { page } = await service.pullPage(client.account.id, undefined);
    expect(joinActiveTitles(page)).toBe(expected);
  },
);

test('a renewal that the store reports after the grace period pauses nothing', async () => {
  const client = await createClient();
  await subscribeForOneDay(client, true);
  await client.pushEdits(...createActiveBooks('ABCDE'));
  await client.server.clock.advance(10 * DAY_MS);
  const service = new SyncService(client.server.context, () => subscribeForOneDay(client, true));
  const { page } = await service.pullPage(client.account.id, undefined);
  expect(joinActiveTitles(page)).toBe('ABCDE');
});
