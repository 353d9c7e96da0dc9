import { expect, test } from 'vitest';
import { MemoryDevice } from '../../../dev/simulation/MemoryDevice';
import { addBook, addBooks, editBook, listTitles } from '../../../test/support/syncClient';
import deviceStoreV1 from './fixtures/deviceStoreV1.json';
import { launchSignedInApp } from './launchSignedInApp';

const manyTitles = Array.from({ length: 10_000 }, (_, index) => `Book ${index}`).sort();

test('10,000 pending books survive a restart on storage that refuses values over 1 MB', async () => {
  const { app, launchApp } = await launchSignedInApp();
  await addBooks(app, manyTitles);
  expect(listTitles(await launchApp())).toEqual(manyTitles);
});

test('10,000 synced books survive a restart on storage that refuses values over 1 MB', async () => {
  const { app, launchApp } = await launchSignedInApp();
  await addBooks(app, manyTitles);
  await app.session.flush();
  expect(listTitles(await launchApp())).toEqual(manyTitles);
});

test('titles that grow 18-fold when normalized still fit in a stored value', async () => {
  const { app } = await launchSignedInApp();
  await addBooks(app, Array(200).fill('\ufdfa'.repeat(200)));
  await app.session.flush();
  expect(app.state.syncStatus.pendingEditCount).toBe(0);
});

test('a save that storage refuses rejects and shows nothing', async () => {
  const { app, device } = await launchSignedInApp();
  device.isStorageFull = true;
  await expect(addBook(app, 'Dune')).rejects.toThrow('full');
  expect(listTitles(app)).toEqual([]);
});

test('one invalid change fails the whole save', async () => {
  const { app } = await launchSignedInApp();
  await expect(addBooks(app, ['Dune', 'Em\0ma'])).rejects.toThrow('invalid_text');
  expect(listTitles(app)).toEqual([]);
});

test('two tabs that save at the same time lose nothing', async () => {
  const { app, launchApp } = await launchSignedInApp();
  const tabs = [app, await launchApp()];
  const titles = manyTitles.slice(0, 250);
  await Promise.all(titles.map((title, index) => addBook(tabs[index % 2], title)));
  expect(listTitles(await launchApp())).toEqual(titles);
});

test('a tab cannot write after another tab has signed out', async () => {
  const { app, device, launchApp } = await launchSignedInApp();
  await (await launchApp()).manager.signOut();
  await expect(addBook(app, 'Dune')).rejects.toThrow('wiped');
  expect(device.storedValues.size).toBe(0);
});

test('an edit keeps the identity of the other rows', async () => {
  const { app } = await launchSignedInApp();
  await addBooks(app, ['Dune', 'Emma']);
  const [dune, emma] = app.state.wantedBooks;
  await editBook(app, dune.id, { author: 'Frank Herbert' });
  await app.session.flush();
  expect(app.state.wantedBooks[1]).toBe(emma);
});

test('a store written in format 1 opens', async () => {
  const device = new MemoryDevice();
  for (const [key, value] of Object.entries(deviceStoreV1)) {
    device.storedValues.set(key, JSON.stringify(value));
  }
  expect((await device.launchApp({})).state).toMatchObject({
    wantedBooks: [{ title: 'Dune', author: 'Frank Herbert', active: true }],
    libraries: [{ name: 'Home' }],
    shelves: [{ name: 'Hall' }],
    ownedBooks: [{ title: 'Emma' }],
    syncStatus: { pendingEditCount: 1, hasSynced: true, rejections: [{ title: 'Persuasion' }] },
  });
});

test('a store from a newer release is reported and left untouched', async () => {
  const { app, device, launchApp } = await launchSignedInApp();
  device.storedValues.set(`accounts/${app.session.accountId}/manifest`, '{"formatVersion":2}');
  const expectedValues = new Map(device.storedValues);
  expect((await launchApp()).manager.state.getState().status).toBe('failed');
  expect(device.storedValues).toEqual(expectedValues);
});
