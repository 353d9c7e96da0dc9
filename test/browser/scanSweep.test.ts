import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { getQuantile } from '../../dev/bench/measure';
import { renderSweepVideo, startAppWithCamera } from '../../dev/sampleShelf/cameraVideo';
import { locateLabels } from '../../dev/sampleShelf/locateLabels';
import { openDeviceWithBooks } from '../../dev/sampleShelf/openDeviceWithBooks';
import { hasSharedData, resolveSharedPath } from '../../dev/sharedData';
import { openTab } from '../support/scanScreen';

const PHOTO_NAME = 'pavelrub-2.jpg';
const BOOK_INDEXES = [6, 7, 9];
/** Slow and short, so that the books stay in view until even a busy machine has read them. */
const SWEEP = { pixelsPerFrame: 2, maxTravel: 200 };
const MIN_SAMPLES_PER_BOOK = 7;
/** Half the width of a spine in this photo, as a fraction of the photo's width. */
const MAX_POSITION_ERROR = 0.028;

test('a sweep of a real shelf labels the right books', async ({ skip }) => {
  skip(!hasSharedData, 'SHARED_DATA_DIRECTORY has no shelf photos');
  const photoPath = resolveSharedPath('shelves/photos', PHOTO_NAME);
  const photos = JSON.parse(readFileSync(resolveSharedPath('shelves/labels.json'), 'utf8'));
  const clearBooks = photos
    .find(({ file }) => file === PHOTO_NAME)
    .books.filter(({ clear }) => clear);
  const books = BOOK_INDEXES.map((index) => ({ ...clearBooks[index], labelPositions: [] }));
  const { width, height } = await sharp(photoPath).metadata();
  const app = await startAppWithCamera(await renderSweepVideo(photoPath, SWEEP));
  onTestFinished(() => app.close());
  const { page } = await openDeviceWithBooks(
    app,
    books.map(({ title }) => ({ title })),
  );

  await openTab(page, 'Scan');

  async function collectSamples() {
    for (const { title, x } of await locateLabels(page, width / height)) {
      const sampleCount = books.find((book) => book.title === title).labelPositions.push(x);
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (directory && sampleCount === 1)
        await page.screenshot({ path: join(directory, `sweep-${title}.png`) });
    }
    return Math.min(...books.map(({ labelPositions }) => labelPositions.length));
  }
  await expect
    .poll(collectSamples, { interval: 100, timeout: 100_000 })
    .toBeGreaterThanOrEqual(MIN_SAMPLES_PER_BOOK);
  for (const { title, at, labelPositions } of books) {
    expect(Math.abs(getQuantile(labelPositions, 0.5) - at[0]), title).toBeLessThan(
      MAX_POSITION_ERROR,
    );
  }
});
