import { randomUUID } from 'node:crypto';
import { MAX_ROWS_PER_ACCOUNT, MAX_STORED_ROWS_PER_ACCOUNT } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { syncStates } from '../../src/sync/schema';
import { createEdit, createStamp, createUpdate, setUpSyncTests } from './setUpSyncTests';

const FUTURE_STAMP = '2999-01-01T00:00:00.000Z';
const createClient = setUpSyncTests();

describe('merging', () => {
  test('a new book gets its normTitle, defaults and dates from the server', async () => {
    const { pushEdits, pullRow } = await createClient();
    const book = createEdit({ title: ' The Hobbit ', normTitle: 'ignored' });
    await pushEdits(book);
    expect((await pullRow(book)).fields).toMatchObject({
      title: 'The Hobbit',
      normTitle: 'hobbit',
      author: null,
      active: false,
      createdAt: book.updatedAt,
    });
  });

  test('each field keeps its latest write, whatever the order of arrival', async () => {
    const { pushEdits, pullRow } = await createClient();
    const book = createEdit({ title: 'Dune' });
    await pushEdits(book, createUpdate(book, { title: 'Later' }, createStamp(20)));
    await pushEdits(createUpdate(book, { title: 'Earlier', author: 'Herbert' }, createStamp(10)));
    expect((await pullRow(book)).fields).toMatchObject({ title: 'Later', author: 'Herbert' });
  });

  test('stamps with different offsets are compared as instants', async () => {
    const { pushEdits, pullRow } = await createClient();
    const book = createEdit({ title: 'Earlier' }, { updatedAt: '2025-01-01T12:00:00+09:00' });
    await pushEdits(book, createUpdate(book, { title: 'Later' }, '2025-01-01T04:00:00Z'));
    expect((await pullRow(book)).fields.title).toBe('Later');
  });

  test('a stamp from the future does not beat a write that follows it', async () => {
    const { server, pushEdits, pullPage, pullRow } = await createClient();
    const book = createEdit({ title: 'Wrong clock' }, { updatedAt: FUTURE_STAMP });
    await pushEdits(book);
    await server.clock.advance(1000);
    await pushEdits(createUpdate(book, { title: 'Right clock' }, (await pullPage()).serverTime));
    expect((await pullRow(book)).fields.title).toBe('Right clock');
  });

  test('future stamps in one batch apply in batch order', async () => {
    const { pushEdits, pullRow } = await createClient();
    const book = createEdit({ title: 'Z' }, { updatedAt: FUTURE_STAMP });
    await pushEdits(book, createUpdate(book, { title: 'A' }, FUTURE_STAMP));
    expect((await pullRow(book)).fields.title).toBe('A');
  });

  test('a resent edit changes nothing, even with a stamp from the future', async () => {
    const { pushEdits, pullPage } = await createClient();
    const book = createEdit({ title: 'Dune' }, { updatedAt: FUTURE_STAMP });
    await pushEdits(book);
    const { cursor } = await pullPage();
    await pushEdits(book);
    expect(await pullPage(cursor)).toMatchObject({ cursor, changes: [] });
  });

  test('the same row id in two accounts names two rows', async () => {
    const [owner, other] = [await createClient(), await createClient()];
    const book = createEdit({ title: 'Dune' });
    await owner.pushEdits(book);
    await other.pushEdits(createUpdate(book, { title: 'Overwritten' }));
    expect((await owner.pullRow(book)).fields.title).toBe('Dune');
  });

  test('an owned book takes the library of its shelf', async () => {
    const { pushEdits, pullRow } = await createClient();
    const library = createEdit({ name: 'Home' }, { entity: 'library' });
    const shelf = createEdit({ name: 'Hall', libraryId: library.entityId }, { entity: 'shelf' });
    const book = createEdit({ title: 'Emma', shelfId: shelf.entityId }, { entity: 'ownedBook' });
    await pushEdits(library, shelf, book);
    expect((await pullRow(book)).fields.libraryId).toBe(library.entityId);
  });
});

describe('rejections', () => {
  test.each([
    ['a blank title', 'invalid_edit', createEdit({ title: '  ' })],
    ['a title of 201 characters', 'invalid_edit', createEdit({ title: 'x'.repeat(201) })],
    ['an unknown field', 'invalid_edit', createEdit({ title: 'Dune', tier: 'unlimited' })],
    ['an unknown entity', 'invalid_edit', createEdit({}, { entity: 'bonus' })],
    ['an id that is no UUID', 'invalid_edit', createEdit({ title: 'Dune' }, { id: 'first' })],
    ['a malformed stamp', 'invalid_edit', createEdit({ title: 'Dune' }, { updatedAt: 'today' })],
    [
      'a share token',
      'invalid_edit',
      createEdit({ name: 'Home', shareToken: 'x' }, { entity: 'library' }),
    ],
    ['U+0000', 'invalid_text', createEdit({ title: 'Du\0ne' })],
    ['an unpaired surrogate', 'invalid_text', createEdit({ title: 'Dune \ud83d' })],
    ['no title', 'missing_fields', createEdit({ author: 'Herbert' })],
    [
      'an unknown shelf',
      'missing_parent',
      createEdit({ title: 'Emma', shelfId: randomUUID() }, { entity: 'ownedBook' }),
    ],
  ])('a new row with %s is rejected as %s, and the batch goes on', async (_, code, edit) => {
    const { pushEdits, pullPage } = await createClient();
    expect(await pushEdits(edit, createEdit({ title: 'Valid 📚' }))).toEqual([
      { id: edit.id, code },
    ]);
    expect((await pullPage()).changes).toMatchObject([{ fields: { title: 'Valid 📚' } }]);
  });

  test('a resent edit gets its first verdict', async () => {
    const { pushEdits } = await createClient();
    const book = createEdit({ title: 'Dune' });
    const update = createUpdate(book, { author: 'Herbert' });
    await pushEdits(update);
    expect(await pushEdits(book, update)).toEqual([{ id: update.id, code: 'missing_fields' }]);
  });

  test("another account's library is not a parent", async () => {
    const [owner, other] = [await createClient(), await createClient()];
    const library = createEdit({ name: 'Home' }, { entity: 'library' });
    await owner.pushEdits(library);
    const shelf = createEdit({ name: 'Hall', libraryId: library.entityId }, { entity: 'shelf' });
    expect(await other.pushEdits(shelf)).toEqual([{ id: shelf.id, code: 'missing_parent' }]);
  });

  test('a shelf cannot move to another library', async () => {
    const { pushEdits } = await createClient();
    const [home, work] = ['Home', 'Work'].map((name) =>
      createEdit({ name }, { entity: 'library' }),
    );
    const shelf = createEdit({ name: 'Hall', libraryId: home.entityId }, { entity: 'shelf' });
    const move = createUpdate(shelf, { libraryId: work.entityId });
    expect(await pushEdits(home, work, shelf, move)).toEqual([
      { id: move.id, code: 'invalid_edit' },
    ]);
  });

  test('at the row limit, new rows are rejected and existing rows stay editable', async () => {
    const { db, account, pushEdits } = await createClient();
    await pushEdits(createEdit({ title: 'First' }));
    const rowCount = MAX_ROWS_PER_ACCOUNT - 1;
    await db.update(syncStates).set({ rowCount }).where(eq(syncStates.userId, account.id));
    const [last, excess] = [createEdit({ title: 'Last' }), createEdit({ title: 'Excess' })];
    const rejected = await pushEdits(last, excess, createUpdate(last, { title: 'Edited' }));
    expect(rejected).toEqual([{ id: excess.id, code: 'row_limit' }]);
  });

  test('at the row limit, deleting a row makes room for one new row', async () => {
    const { db, account, pushEdits } = await createClient();
    const [book, replacement, excess] = ['A', 'B', 'C'].map((title) => createEdit({ title }));
    await pushEdits(book);
    const rowCount = MAX_ROWS_PER_ACCOUNT;
    await db.update(syncStates).set({ rowCount }).where(eq(syncStates.userId, account.id));
    await pushEdits(createUpdate(book, { deleted: true }));
    expect(await pushEdits(replacement, excess)).toEqual([{ id: excess.id, code: 'row_limit' }]);
  });

  test('deleted rows count towards the limit of stored rows', async () => {
    const { db, account, pushEdits } = await createClient();
    await pushEdits(createEdit({ title: 'First' }));
    await db
      .update(syncStates)
      .set({ rowCount: MAX_STORED_ROWS_PER_ACCOUNT, deletedRowCount: MAX_STORED_ROWS_PER_ACCOUNT })
      .where(eq(syncStates.userId, account.id));
    expect(await pushEdits(createEdit({ title: 'Excess' }))).toMatchObject([{ code: 'row_limit' }]);
  });

  test('a batch of 501 edits is refused whole', async () => {
    const { account } = await createClient();
    const edits = Array.from({ length: 501 }, () => createEdit({ title: 'Dune' }));
    expect((await account.request('POST', '/sync', { edits })).status).toBe(400);
  });

  test('arbitrary field values never fail the batch', async () => {
    const { account } = await createClient();
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const time = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: codeUnit }), fc.uuid(), time);
    const field = fc.constantFrom('title', 'name', 'libraryId', 'createdAt', '__proto__');
    const edit = fc
      .tuple(
        fc.dictionary(field, value, { maxKeys: 2 }),
        fc.constantFrom('wantedBook', 'library', 'shelf'),
      )
      .map(([fields, entity]) => createEdit(fields, { entity }));
    const property = fc.asyncProperty(fc.array(edit, { minLength: 50 }), async (edits) => {
      expect((await account.request('POST', '/sync', { edits })).status).toBe(200);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
