import { expect, test } from 'vitest';
import { AccountStorage } from '../src/replica/AccountStorage';
import { launchSignedInApp } from './launchSignedInApp';

// More keys than one SQLite statement takes before Android 12.
const CHUNK_COUNT = 1200;

function createChunks(createItems: (index: number) => object[]) {
  return new Map(Array.from({ length: CHUNK_COUNT }, (_, index) => [index, createItems(index)]));
}

/** Turns every row into a pending edit in one write, as the recovery from a restore does. */
async function moveRowsToQueue(allowedCallCount: number) {
  const { app, device, launchApp } = await launchSignedInApp();
  let remainingCallCount = Infinity;
  const platform = device.createPlatform(() => {
    if (remainingCallCount-- <= 0) throw new Error('The app has been killed.');
  });
  const storage = new AccountStorage(platform, app.session.accountId);
  const updatedAt = new Date().toISOString();
  const book = { entity: 'wantedBook', fields: { title: 'Dune' } };

  const manifest = await storage.writeManifest(await storage.readManifest(), {
    rows: createChunks((index) => [{ ...book, entityId: `${index}`, stamps: {} }]),
  });
  remainingCallCount = allowedCallCount;
  const write = storage.writeManifest(manifest, {
    rows: createChunks(() => []),
    edits: createChunks((index) => [{ ...book, entityId: `${index}`, id: `${index}`, updatedAt }]),
  });
  await Promise.allSettled([write]);

  const { rows, edits } = (await launchApp()).session.replica;
  return { rowCount: rows.size, editCount: edits.size };
}

test('a write of more chunks than one storage call takes is stored whole', async () => {
  expect(await moveRowsToQueue(Infinity)).toEqual({ rowCount: 0, editCount: CHUNK_COUNT });
});

test.each([1, 2, 3, 4, 5, 6])('a kill after call %i leaves it all or nothing', async (count) => {
  expect([
    { rowCount: CHUNK_COUNT, editCount: 0 },
    { rowCount: 0, editCount: CHUNK_COUNT },
  ]).toContainEqual(await moveRowsToQueue(count));
});
