import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { renderStillVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { pullAllRows, seedRows } from '../../dev/simulation/seedRows';
import { DESKTOP_VIEWPORT, type BrowserApp } from '../../dev/web/startBrowserApp';
import { inspectScreen } from '../support/inspectScreen';
import {
  downloadReader,
  findBoxedSpines,
  getMatchChip,
  getMatchLabel,
  openTab,
} from '../support/scanScreen';

let app: BrowserApp;

beforeAll(async () => {
  app = await startAppWithCamera(await renderStillVideo(SAMPLE_SHELF_PATH), ['--disable-3d-apis']);
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

async function recordVibrations(page: Page) {
  const patterns = [];
  await page.exposeFunction('recordVibration', (pattern) => patterns.push(pattern));
  await page.evaluate(() => void (navigator.vibrate = globalThis.recordVibration));
  return patterns;
}

function updateBook(account, entityId: string, fields: object) {
  const change = { entity: 'wantedBook', entityId, fields };
  return seedRows(app.server.url, account.tokens.accessToken, [change]);
}

async function fetchFields(account, entity: string) {
  const rows = await pullAllRows(app.server.url, account.tokens.accessToken);
  return rows.find((row) => row.entity === entity)?.fields;
}

test('acceptance check 5: offline, a wanted spine gets a labelled green box and a vibration', async () => {
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }]);
  const vibrations = await recordVibrations(page);
  await downloadReader(page);
  await page.context().setOffline(true);

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await expect.poll(() => findBoxedSpines(page)).toEqual(['Dune']);
  await inspectScreen(page, 'scan-match');
  expect(vibrations).toHaveLength(1);
});

test('acceptance check 6: offline, "It" does not match the spine "Italian Cooking"', async () => {
  const { page } = await openDeviceWithBooks(app, [
    { title: 'It' },
    { title: 'Italian Cooking' },
    { title: 'Dune' },
  ]);
  await downloadReader(page);
  await page.context().setOffline(true);
  await openTab(page, 'Scan');
  // This proves that the spine is read. Its own title is then paused, so that it cannot outrank "It".
  await getMatchLabel(page, 'Italian Cooking').waitFor();
  await openTab(page, 'Book List');
  await page.getByRole('switch', { name: 'Italian Cooking' }).click();

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await inspectScreen(page, 'scan-paused');
  expect(await page.getByRole('img', { name: 'Match:' }).allInnerTexts()).toEqual(['Dune']);
});

test('in a wide window that crops a spine, its label lies beside it', async () => {
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }], {
    viewport: DESKTOP_VIEWPORT,
  });
  await openTab(page, 'Scan');
  const label = getMatchLabel(page, 'Dune');
  await label.waitFor();
  const video = await page.locator('video').boundingBox();
  // Dune's title is in the middle of the picture, and under a tenth of its width.
  const titleRight = video.x + 0.55 * video.width;

  await expect.poll(async () => (await label.boundingBox()).x).toBeGreaterThan(titleRight);
});

test('only active books are matched when the list changes in the middle of a scan', async () => {
  const books = [{ title: 'Dune' }, { title: 'Emma', active: false }];
  const { page, account, bookIds } = await openDeviceWithBooks(app, books);
  await openTab(page, 'Scan');
  await getMatchLabel(page, 'Dune').waitFor();
  await page.getByText('Searching 1, 1 paused').waitFor();
  expect(await getMatchLabel(page, 'Emma').count()).toBe(0);

  await updateBook(account, bookIds[0], { active: false });
  await updateBook(account, bookIds[1], { active: true });

  await getMatchLabel(page, 'Emma').waitFor();
  expect(await getMatchLabel(page, 'Dune').count()).toBe(0);
  expect(await getMatchChip(page, 'Dune').count()).toBe(0);
});

test('tapping a match marks it found and offers to move it to a library', async () => {
  const { page, account } = await openDeviceWithBooks(app, [{ title: 'Dune' }]);
  await openTab(page, 'Scan');
  await getMatchChip(page, 'Dune').getByText('Tap to mark found').click();

  await expect
    .poll(async () => (await fetchFields(account, 'wantedBook')).lastFoundAt)
    .toBeTruthy();
  await inspectScreen(page, 'scan-found');
  await page.getByRole('button', { name: 'Move to library' }).click();
  await page.getByRole('heading', { name: 'Move to library' }).waitFor();
});

test('a later scan refreshes the date of a book that was found before', async () => {
  const lastFoundAt = '2020-01-01T00:00:00.000Z';
  const { page, account, bookIds } = await openDeviceWithBooks(app, [
    { title: 'Dune', active: false },
  ]);
  await updateBook(account, bookIds[0], { lastFoundAt, active: true });

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await expect
    .poll(async () => Date.parse((await fetchFields(account, 'wantedBook')).lastFoundAt))
    .toBeGreaterThan(Date.parse(lastFoundAt));
});

test('a new scan vibrates again for the same book', async () => {
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }]);
  const vibrations = await recordVibrations(page);
  await openTab(page, 'Scan');

  await page.getByRole('button', { name: 'Start a new scan' }).click();

  await expect.poll(() => vibrations, { timeout: 90_000 }).toHaveLength(2);
});

test('a reader that fails to download starts on retry', async () => {
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune' }], { serviceWorkers: 'block' });
  await page.route('**/*.onnx', (route) => route.fulfill({ status: 500 }));
  await openTab(page, 'Scan');
  await page.getByRole('heading', { name: "Couldn't start the scanner" }).waitFor();
  await inspectScreen(page, 'scan-reader-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await getMatchLabel(page, 'Dune').waitFor();
});

test('with no active books, a notice leads to the Book List', async () => {
  const { page } = await openDeviceWithBooks(app, [{ title: 'Dune', active: false }]);
  await openTab(page, 'Scan');
  await page.getByText('Your book is paused').waitFor();
  await inspectScreen(page, 'scan-no-active-books');

  await page.getByRole('button', { name: 'Open Book List' }).click();

  await page.waitForURL('**/books');
});
