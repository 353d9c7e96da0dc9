import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { renderStillVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import type { BrowserApp } from '../../dev/web/startBrowserApp';
import { inspectScreen } from '../support/inspectScreen';
import { getMatchLabel, openTab } from '../support/scanScreen';

const BOOKS = [{ title: 'Dune' }];

let app: BrowserApp;

beforeAll(async () => {
  app = await startAppWithCamera(await renderStillVideo(SAMPLE_SHELF_PATH));
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

function waitForCameraTrack(page: Page) {
  return page.waitForFunction(() => document.querySelector('video')?.srcObject?.getTracks()[0]);
}

function failNextCameraRequest(page: Page, errorName: string) {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new DOMException('', name);
    };
  }, errorName);
}

/** Chromium's test camera has neither. Returns the constraints that the app applies. */
async function addTorchAndZoom(page: Page) {
  const constraints = {};
  await page.exposeFunction('recordConstraints', ({ advanced }) =>
    Object.assign(constraints, ...advanced),
  );
  await page.evaluate(() => {
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true, zoom: { min: 1, max: 8 } });
    MediaStreamTrack.prototype.applyConstraints = globalThis.recordConstraints;
  });
  return constraints;
}

function darkenCamera(page: Page) {
  return page.evaluate(() => {
    const context = document.createElement('canvas').getContext('2d');
    setInterval(() => context.fillRect(0, 0, 300, 150), 100);
    navigator.mediaDevices.getUserMedia = async () => context.canvas.captureStream();
  });
}

/** Plays copies of the sample shelf, side by side and `rowCount` high, at `widthsPerSecond`. */
function playTiledShelf(page: Page, { rowCount = 1, widthsPerSecond = 0 }) {
  const base64 = readFileSync(SAMPLE_SHELF_PATH, 'base64');
  return page.evaluate(
    async ({ base64, rowCount, widthsPerSecond }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
      const context = canvas.getContext('2d');
      const shelf = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]), {
        resizeHeight: canvas.height / rowCount,
        resizeQuality: 'high',
      });
      const pattern = context.createPattern(shelf, 'repeat');
      setInterval(() => {
        const left = (widthsPerSecond * canvas.width * performance.now()) / 1000;
        pattern.setTransform({ e: -Math.round(left) });
        context.fillStyle = pattern;
        context.fillRect(0, 0, canvas.width, canvas.height);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    { base64, rowCount, widthsPerSecond },
  );
}

test('acceptance check 12: without camera permission, a panel explains and Photo Scan opens', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS, { permissions: [] });
  await openTab(page, 'Scan');
  await page.getByRole('heading', { name: 'Camera access is off' }).waitFor();
  await inspectScreen(page, 'scan-denied');

  await page.getByRole('button', { name: 'Photo Scan' }).click();

  await page.getByRole('heading', { name: 'Photo Scan' }).waitFor();
});

test('a camera that is in use starts on retry', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await failNextCameraRequest(page, 'NotReadableError');
  await openTab(page, 'Scan');
  await page.getByRole('heading', { name: "Couldn't start the camera" }).waitFor();

  await page.getByRole('button', { name: 'Try again' }).click();

  const track = await waitForCameraTrack(page);
  expect(await track.evaluate(({ readyState }) => readyState)).toBe('live');
});

test('the camera stops when the screen is left', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await openTab(page, 'Scan');
  const track = await waitForCameraTrack(page);

  await openTab(page, 'Book List');

  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('the camera stops when the app goes to the background', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await openTab(page, 'Scan');
  const track = await waitForCameraTrack(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('the zoom button doubles the zoom', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  const constraints = await addTorchAndZoom(page);
  await openTab(page, 'Scan');

  await page.getByRole('button', { name: 'Zoom, 1×' }).click();

  await page.getByRole('button', { name: 'Zoom, 2×' }).waitFor();
  await expect.poll(() => constraints).toEqual({ zoom: 2 });
});

test('a dark picture shows "Too dark" with a button that turns the torch on', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  const constraints = await addTorchAndZoom(page);
  await darkenCamera(page);
  await openTab(page, 'Scan');
  await page.getByText('Too dark').waitFor();
  await inspectScreen(page, 'scan-dark');

  await page.getByRole('button', { name: 'Turn on torch' }).click();

  await page.getByRole('switch', { name: 'Torch', checked: true }).waitFor();
  await expect.poll(() => constraints).toEqual({ torch: true });
});

test('a distant bookcase shows "Move closer"', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await playTiledShelf(page, { rowCount: 8 });

  await openTab(page, 'Scan');

  await page.getByText('Move closer').waitFor();
  await inspectScreen(page, 'scan-distant');
});

test('a fast sweep shows "Slow down"', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await playTiledShelf(page, { widthsPerSecond: 1.5 });

  await openTab(page, 'Scan');

  await page.getByText('Slow down').waitFor();
  await inspectScreen(page, 'scan-fast');
});

test("the reader's worker is cross-origin isolated, which its threads need", async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  const pendingWorker = page.waitForEvent('worker', (worker) => /reader/.test(worker.url()));

  await openTab(page, 'Scan');

  expect(await (await pendingWorker).evaluate(() => crossOriginIsolated)).toBe(true);
});

test('a browser without WebCodecs reads frames as bitmaps', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await page.evaluate(() => delete globalThis.VideoFrame);

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
});

test('Chromium reads frames without bitmaps, which it would cache', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await page.evaluate(() => delete globalThis.createImageBitmap);

  await openTab(page, 'Scan');

  await getMatchLabel(page, 'Dune').waitFor();
});

test('without a camera, the dev entry point scans the sample shelf', async () => {
  const { page } = await openDeviceWithBooks(app, BOOKS);
  await failNextCameraRequest(page, 'NotFoundError');

  await openTab(page, 'Scan');

  await page.getByRole('button', { name: 'Use real camera' }).waitFor();
  await getMatchLabel(page, 'Dune').waitFor();
});
