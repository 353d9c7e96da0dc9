import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { renderSweepVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { observeSweep } from '../../dev/sampleShelf/observeSweep';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { hasSharedData, resolveSharedPath } from '../../dev/sharedData';
import { openTab } from '../support/scanScreen';

const PHOTO_NAME = 'pavelrub-2.jpg';
const PHOTO_ASPECT_RATIO = 4 / 3;
const BOOK_INDEXES = [4, 7, 11];
// As fractions of the photo's width, of which the screen shows 0.42 and a spine covers 0.05.
const MAX_VIEW_OFFSET = 0.06;
const MAX_LABEL_OFFSET = 0.025;
const TIMEOUT_MS = 300_000;

function readLabelledBooks() {
  const photos = JSON.parse(readFileSync(resolveSharedPath('shelves/labels.json'), 'utf8'));
  const books = photos.find(({ file }) => file === PHOTO_NAME).books.filter(({ clear }) => clear);
  return BOOK_INDEXES.map((index) => ({ title: books[index].title, x: books[index].at[0] }));
}

/** Rests the sweep at `x`, so that the result does not depend on the machine's speed. */
async function pauseSweepAt(page: Page, x: number) {
  const video = page.locator('video');
  let viewCenter: number;
  do {
    await video.evaluate(async (element) => {
      await element.play();
      await new Promise((resolve) => element.requestVideoFrameCallback(resolve));
      element.pause();
    });
    ({ viewCenter } = await observeSweep(page, PHOTO_ASPECT_RATIO));
  } while (Math.abs(viewCenter - x) > MAX_VIEW_OFFSET);
}

test(
  'a sweep of a real shelf labels the right books',
  { timeout: TIMEOUT_MS },
  async ({ skip }) => {
    skip(!hasSharedData, 'SHARED_DATA_DIRECTORY has no shelf photos');
    const books = readLabelledBooks();
    const frames = await renderSweepVideo(resolveSharedPath('shelves/photos', PHOTO_NAME));
    const app = await startAppWithCamera(frames);
    onTestFinished(() => app.close());
    const { page } = await openDeviceWithBooks(
      app,
      books.map(({ title }) => ({ title })),
    );
    await openTab(page, 'Scan');
    await page.getByText(/spines? read/).waitFor();

    for (const { title, x } of books) {
      await pauseSweepAt(page, x);
      const measureLabelOffset = async () =>
        Math.abs((await observeSweep(page, PHOTO_ASPECT_RATIO)).labelCenters[title] - x);
      await expect
        .poll(measureLabelOffset, { interval: 250, timeout: TIMEOUT_MS })
        .toBeLessThan(MAX_LABEL_OFFSET);
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (directory) await page.screenshot({ path: join(directory, `sweep-${title}.png`) });
    }
  },
);
