import { syncStates } from '@spinehound/server/sync/schema';
import { MAX_ROWS_PER_ACCOUNT } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { renderStillVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { pullAllRows } from '../../dev/simulation/seedRows';
import type { BrowserApp } from '../../dev/web/startBrowserApp';
import { getToggle } from '../support/bookListPage';
import { expectText, getButton, getField } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { downloadReader, getMatchLabel, openTab } from '../support/scanScreen';

let app: BrowserApp;

beforeAll(async () => {
  app = await startAppWithCamera(await renderStillVideo(SAMPLE_SHELF_PATH));
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

function getSyncStatus(page: Page, status: string) {
  return getButton(page, `Sync status: ${status}`);
}

async function openSyncedDevice() {
  const device = await openDeviceWithBooks(app, [{ title: 'Dune' }]);
  await getSyncStatus(device.page, 'Synced').waitFor();
  return device;
}

async function openSecondTab(page: Page): Promise<Page> {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/books');
  await getSyncStatus(secondTab, 'Synced').waitFor();
  return secondTab;
}

async function addBook(page: Page, title: string) {
  await getButton(page, 'Add a book').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Save').click();
  await getToggle(page, title).waitFor();
}

async function fetchTitles(account): Promise<string[]> {
  const rows = await pullAllRows(app.server.url, account.tokens.accessToken);
  return rows.map((row) => row.fields.title).sort();
}

test('two tabs that edit offline lose nothing, although one of them closes', async () => {
  const { page, account } = await openSyncedDevice();
  const secondTab = await openSecondTab(page);
  await page.context().setOffline(true);

  await Promise.all([addBook(page, 'Emma'), addBook(secondTab, 'Ulysses')]);
  await secondTab.close();
  await getSyncStatus(page, 'Offline · 2 edits waiting').waitFor();
  await inspectScreen(page, 'sync-offline');
  await page.context().setOffline(false);

  await expect.poll(() => fetchTitles(account)).toEqual(['Dune', 'Emma', 'Ulysses']);
});

test('signing out in one tab signs the other out, even offline', async () => {
  const { page } = await openSyncedDevice();
  const secondTab = await openSecondTab(page);
  await openTab(page, 'Account');
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => secondTab.url()).toContain('/sign-in');
});

test('with every request hanging while online, the list and the scanner still work', async () => {
  const { page } = await openSyncedDevice();
  await downloadReader(page);
  await page.context().route('**', () => {});

  await page.goto('/books');
  await addBook(page, 'Emma');
  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Emma').waitFor();
  expect(await page.evaluate(() => navigator.onLine)).toBe(true);
});

test('a server failure is shown with its reason', async () => {
  const { page } = await openSyncedDevice();
  await page.context().route(/\/(sync|me)\b/, (route) => route.fulfill({ status: 500 }));

  await addBook(page, 'Emma');
  await getSyncStatus(page, 'Server problem · 1 edit waiting').click();

  await expectText(page, 'Something went wrong on our side.');
  await inspectScreen(page, 'sync-failure');
});

test('a rejected edit is announced, and its text outlives a reload', async () => {
  const { page, account } = await openSyncedDevice();
  await app.server.context.db
    .update(syncStates)
    .set({ rowCount: MAX_ROWS_PER_ACCOUNT })
    .where(eq(syncStates.userId, account.id));

  await getButton(page, 'Add a book').click();
  await getField(page, 'Title').fill('Persuasion');
  await getButton(page, 'Save').click();
  await expectText(page, "An edit wasn't accepted.");
  await page.reload();
  await getSyncStatus(page, "1 edit wasn't accepted").click();

  await expectText(page, 'Persuasion');
  await expectText(page, 'limit of 200,000 items');
  await inspectScreen(page, 'sync-rejection');
});

test('storage that cannot be read is explained', async () => {
  const page = await app.openDevice();
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Blocked', 'SecurityError');
    };
  });

  await page.goto('/books');

  await expectText(page, "Couldn't open your books");
  await inspectScreen(page, 'sync-storage');
});
