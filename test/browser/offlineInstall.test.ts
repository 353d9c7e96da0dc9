import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { renderStillVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import type { BrowserApp } from '../../dev/web/startBrowserApp';
import { inspectScreen } from '../support/inspectScreen';
import { downloadReader, findBoxedSpines, getMatchLabel } from '../support/scanScreen';

const BOOKS = [{ title: 'Dune' }];
const DAY_MS = 24 * 60 * 60 * 1000;
const SCANNER_FILE_PATTERN = /\.(wasm|onnx|txt)$/;
/** Strings in the scripts of ONNX Runtime, CanvasKit and React Native Skia. */
const SCANNER_CODE_PATTERN = /_OrtCreateSession|MakeOnScreenGLSurface/;

let app: BrowserApp;

beforeAll(async () => {
  app = await startAppWithCamera(await renderStillVideo(SAMPLE_SHELF_PATH));
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

async function openInstalledApp() {
  const device = await openDeviceWithBooks(app, BOOKS);
  await device.page.getByText('Dune').waitFor();
  await device.page.waitForFunction(() => navigator.serviceWorker.controller);
  return device;
}

function listCachedPaths(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const cacheNames = await caches.keys();
    const requests = await Promise.all(
      cacheNames.map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Closes `page` and opens a new one with no network and an empty HTTP cache. */
async function restartOffline(page: Page): Promise<Page> {
  const context = page.context();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await context.setOffline(true);
  return context.newPage();
}

test('after the download, a cold start with no network and an expired token ends in a green box', async () => {
  const { page: onlinePage } = await openInstalledApp();
  await downloadReader(onlinePage);
  await inspectScreen(onlinePage, 'offline-ready');
  const page = await restartOffline(onlinePage);
  app.server.clock.advance(DAY_MS);
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  await page.goto('/scan');

  await getMatchLabel(page, 'Dune').waitFor();
  await expect.poll(() => findBoxedSpines(page)).toEqual(['Dune']);
});

test('offline and without the download, Scan waits for a connection', async () => {
  const page = await restartOffline((await openInstalledApp()).page);

  await page.goto('/scan');

  await page.getByRole('heading', { name: "The scanner isn't downloaded" }).waitFor();
  await inspectScreen(page, 'scan-not-downloaded');
  await page.context().setOffline(false);
  await page.getByText('Getting ready to read').waitFor();
});

test('Sign-in and the Book List neither load nor precache any part of the scanner', async () => {
  const { page } = await openInstalledApp();
  const loadedPaths = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  const paths = [...new Set([...loadedPaths, ...(await listCachedPaths(page))])];

  expect(paths.filter((path) => SCANNER_FILE_PATTERN.test(path))).toEqual([]);
  const scriptPaths = paths.filter((path) => /\.m?js$/.test(path));
  expect(scriptPaths).not.toEqual([]);
  for (const path of scriptPaths) {
    const source = await (await fetch(app.server.url + path)).text();
    expect(SCANNER_CODE_PATTERN.test(source), path).toBe(false);
  }
});

test('API responses and dev pages are never cached', async () => {
  const { page } = await openInstalledApp();
  const precachedPaths = await listCachedPaths(page);

  await Promise.all([page.waitForResponse('**/me'), page.reload()]);
  const response = await page.goto('/dev');

  expect(response.fromServiceWorker()).toBe(false);
  expect(await listCachedPaths(page)).toEqual(precachedPaths);
});

test("a new release replaces the previous release's stored reader", async () => {
  const page = await app.openDevice({ serviceWorkers: 'allow' });
  await page.goto('/dev');
  await page.evaluate(async () => {
    const cache = await caches.open('reader');
    await cache.put('/assets/reader.worker-previous.js', new Response(''));
  });

  await page.goto('/sign-in');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

  const paths = await listCachedPaths(page);
  expect(paths).not.toContain('/assets/reader.worker-previous.js');
  expect(paths.filter((path) => path.endsWith('.onnx'))).toHaveLength(2);
});

test('Chromium finds the app installable', async () => {
  const page = await app.openDevice({ serviceWorkers: 'allow' });
  await page.goto('/sign-in');
  const session = await page.context().newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Test contexts are incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Spinehound' },
  });
});
