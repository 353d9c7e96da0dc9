import { findDuplicates, HOUR_MS } from '@spinehound/logic';
import axios, { AxiosError } from 'axios';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { backUpAccount } from '../../dev/simulation/backUpAccount';
import { MemoryDevice } from '../../dev/simulation/MemoryDevice';
import { addBook, addBooks, editBook, listTitles } from '../support/syncClient';

let server: Awaited<ReturnType<typeof startTemporaryServer>>;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

async function signIn({ manager }, { email, password }) {
  const response = await manager.publicApi.post('/auth/login', { email, password });
  await manager.signIn(response.data);
}

/** Signs in and syncs. The responses to the route in `network.losesResponseTo` are lost. */
async function openDevice(account, network = { losesResponseTo: '' }) {
  async function adapter(config) {
    const response = await axios.getAdapter('http')(config);
    if (`${config.method} ${config.url}` !== network.losesResponseTo) return response;
    throw new AxiosError('Response lost', 'ERR_NETWORK', config);
  }
  const app = await new MemoryDevice().launchApp({ baseURL: server.url, adapter });
  await signIn(app, account);
  await app.session.flush();
  return app;
}

async function flushInOrder(...apps) {
  for (const app of apps) await app.session.flush();
}

async function openTwoDevicesWithDune() {
  const account = await insertTestAccount(server);
  const phoneNetwork = { losesResponseTo: '' };
  const [phone, web] = [await openDevice(account, phoneNetwork), await openDevice(account)];
  const duneId = await addBook(web, 'Dune');
  await flushInOrder(web, phone);
  return { account, phone, phoneNetwork, web, duneId };
}

async function forceSignOut(app) {
  const { refreshToken } = JSON.parse(app.device.storedValues.get('keychain'));
  await app.manager.publicApi.post('/auth/logout', { refreshToken });
  await expect(app.session.flush()).rejects.toThrow('401');
}

test('a lost refresh reply, retried an hour later, signs nobody out', async () => {
  const { account, phone, phoneNetwork } = await openTwoDevicesWithDune();
  await server.clock.advance(HOUR_MS);
  phoneNetwork.losesResponseTo = 'post /auth/refresh';
  await expect(phone.session.flush()).rejects.toThrow('Response lost');
  await server.clock.advance(HOUR_MS);
  phoneNetwork.losesResponseTo = '';
  expect(await phone.session.refreshAccount()).toMatchObject({ id: account.id });
});

test('an offline delete stays deleted, although another device edits the book later', async () => {
  const { phone, web, duneId } = await openTwoDevicesWithDune();
  await editBook(phone, duneId, { deleted: true });
  await editBook(web, duneId, { author: 'Frank Herbert' });
  await flushInOrder(phone, web, phone);
  expect([listTitles(phone), listTitles(web)]).toEqual([[], []]);
});

test('a late upload with an old stamp reaches every device', async () => {
  const { phone, web } = await openTwoDevicesWithDune();
  await addBook(phone, 'Emma');
  await server.clock.advance(30 * 24 * HOUR_MS);
  await web.session.flush();
  await addBook(web, 'Ulysses');
  await flushInOrder(web, phone, web);
  expect(listTitles(web)).toEqual(['Dune', 'Emma', 'Ulysses']);
});

test('retries make no copies', async () => {
  const { phone, phoneNetwork, web } = await openTwoDevicesWithDune();
  await addBook(phone, 'Emma');
  phoneNetwork.losesResponseTo = 'post /sync';
  await expect(phone.session.flush()).rejects.toThrow('Response lost');
  await expect(phone.session.flush()).rejects.toThrow('Response lost');
  phoneNetwork.losesResponseTo = '';
  await flushInOrder(phone, web);
  expect(listTitles(web)).toEqual(['Dune', 'Emma']);
});

test('an accepted edit stays visible while the pull after it fails', async () => {
  const { phone, phoneNetwork, duneId } = await openTwoDevicesWithDune();
  await editBook(phone, duneId, { title: 'Dune Messiah' });
  phoneNetwork.losesResponseTo = 'get /sync';
  await expect(phone.session.flush()).rejects.toThrow('Response lost');
  expect(listTitles(phone)).toEqual(['Dune Messiah']);
});

test("one account's queue never reaches another", async () => {
  const { phone } = await openTwoDevicesWithDune();
  await addBook(phone, 'Private');
  await forceSignOut(phone);
  await signIn(phone, await insertTestAccount(server));
  await phone.session.flush();
  expect(listTitles(phone)).toEqual([]);
});

test('queued edits survive a forced sign-out', async () => {
  const { account, phone, web } = await openTwoDevicesWithDune();
  await addBook(phone, 'Emma');
  await forceSignOut(phone);
  await signIn(phone, account);
  await flushInOrder(phone, web);
  expect(listTitles(web)).toEqual(['Dune', 'Emma']);
});

test('a device wipes its copy of a deleted account', async () => {
  const { phone, web } = await openTwoDevicesWithDune();
  await web.session.api.delete('/me');
  await expect(phone.session.flush()).rejects.toThrow('401');
  expect([...phone.device.storedValues.keys()]).toEqual([]);
});

test('a rejected edit keeps its text and does not block the queue', async () => {
  const { phone, web } = await openTwoDevicesWithDune();
  const { saveChanges, createId } = phone.session;
  const fields = { title: 'Persuasion', author: 'Jane Austen', shelfId: createId() };
  await saveChanges([{ entity: 'ownedBook', entityId: createId(), fields }]);
  await addBook(phone, 'Emma');
  await flushInOrder(phone, web);
  expect(listTitles(web)).toEqual(['Dune', 'Emma']);
  expect(phone.state.syncStatus.rejections).toMatchObject([
    { code: 'missing_parent', title: 'Persuasion', author: 'Jane Austen' },
  ]);
});

test('different Cyrillic or Chinese titles are not duplicates', async () => {
  const { phone, web } = await openTwoDevicesWithDune();
  const titles = ['Война и мир', 'Анна Каренина', '红楼梦', '三体'];
  await addBooks(phone, titles);
  await flushInOrder(phone, web);
  const matchCounts = titles.map((title) => findDuplicates(title, web.state.wantedBooks).length);
  expect(matchCounts).toEqual([1, 1, 1, 1]);
});

test('an import of several batches and pages reaches another device whole', async () => {
  const { phone, web } = await openTwoDevicesWithDune();
  await addBooks(
    web,
    Array.from({ length: 2100 }, (_, index) => `Book ${index}`),
  );
  await flushInOrder(web, phone);
  expect(phone.state.wantedBooks).toHaveLength(2101);
});

describe('after a database restore', () => {
  async function recoverDevice(app) {
    await expect(app.session.flush()).rejects.toThrow('409');
    await app.session.flush();
  }

  test('a device returns what the backup lacks, under its pending edits', async () => {
    const { account, phone, duneId } = await openTwoDevicesWithDune();
    const restoreBackup = await backUpAccount(server.context.db, account.id);
    const emmaId = await addBook(phone, 'Ema');
    await editBook(phone, duneId, { deleted: true });
    await phone.session.flush();
    await editBook(phone, emmaId, { title: 'Emma' });
    await restoreBackup();
    await recoverDevice(phone);
    expect(listTitles(await openDevice(account))).toEqual(['Emma']);
  });

  test.each([
    ['that was revoked after the backup is revoked again', true, 404],
    ['that is unchanged since the backup keeps working', false, 200],
  ])('a share link %s', async (_, isRevoked, expectedStatus) => {
    const { account, phone } = await openTwoDevicesWithDune();
    const { api, saveChanges, createId, flush } = phone.session;
    const libraryId = createId();
    await saveChanges([{ entity: 'library', entityId: libraryId, fields: { name: 'Home' } }]);
    await flush();
    const { token } = (await api.post(`/libraries/${libraryId}/share`)).data;
    const restoreBackup = await backUpAccount(server.context.db, account.id);
    if (isRevoked) await api.delete(`/libraries/${libraryId}/share`);
    await flush();
    await restoreBackup();
    await recoverDevice(phone);
    expect((await fetch(`${server.url}/shared/${token}`)).status).toBe(expectedStatus);
  });
});
