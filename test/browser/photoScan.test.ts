import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { signInPage } from '../../dev/logins/signInPage';
import { SAMPLE_SHELF_PATH } from '../../dev/sampleShelf/shelfPath';
import { pullAllRows, seedWantedBooks } from '../../dev/simulation/seedRows';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { clickButton, submitSheet } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { openTab } from '../support/scanScreen';
import { createShelfPhoto, CROP, EXIF_ORIENTATIONS, TITLE_CENTERS } from '../support/shelfPhotos';

const RETRY_LABEL = /^Couldn't read this photo – retry/;
const BROKEN_FILE = Buffer.from('not an image');
const READ_TIMEOUT_MS = 100_000;
const shelfPhoto = await createShelfPhoto();

let app, account, page;
beforeAll(async () => {
  // The browser has a camera, and denies access to it.
  const chromiumArguments = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  app = await startBrowserApp({ chromiumArguments });
});
afterAll(() => app.close());
beforeEach(async () => {
  account = await insertTestAccount(app.server);
  // The photos show Dune and Emma, but not Beloved.
  await seedWantedBooks(app.server.url, account.tokens.accessToken, [
    { title: 'Dune', active: true },
    { title: 'Beloved', active: true },
    { title: 'Emma', active: false },
  ]);
  page = await app.openDevice();
  await signInPage(page, account);
  await openTab(page, 'Scan');
  await page.getByRole('heading', { name: 'Camera access is off' }).waitFor();
});
afterEach(() => app.closeDevices());

async function scanPhotos(buffers) {
  await clickButton(page, 'Photo Scan');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

async function waitForReads() {
  const progressBar = page.getByRole('progressbar', { name: 'Reading photos' });
  await progressBar.waitFor();
  await progressBar.waitFor({ state: 'detached', timeout: READ_TIMEOUT_MS });
}

/** Returns the images named `name` that lie in the viewport, which leaves out the other pages. */
function locateImagesInView(name) {
  return page.getByRole('img', { name }).evaluateAll((elements) =>
    elements
      .map((element) => ({
        name: element.ariaLabel,
        ...element.getBoundingClientRect().toJSON(),
      }))
      .filter(({ left, right }) => left >= 0 && right <= globalThis.innerWidth),
  );
}

async function listMatchesInView() {
  return (await locateImagesInView(/match: /i)).map(({ name }) => name);
}

/** The centre of the match's label, as a fraction of the width of the portrait photo under it. */
async function measureLabelPosition() {
  const [frame] = await locateImagesInView(/^Photo \d/);
  const [label] = await locateImagesInView('Match: Dune');
  const photoWidth = (frame.height * CROP.width) / CROP.height;
  return 0.5 + (label.left + label.right - frame.left - frame.right) / 2 / photoWidth;
}

it('acceptance check 7: a photo with one of two active books shows exactly one match', async () => {
  // The server refuses this size, so a match also shows that the app downscaled the photo.
  await scanPhotos([await sharp(SAMPLE_SHELF_PATH).resize(4032).toBuffer()]);
  await waitForReads();
  await expect.poll(listMatchesInView).toEqual(['Match: Dune']);
  expect(await page.getByRole('log', { name: 'Matches' }).getByRole('button').count()).toBe(1);
  await inspectScreen(page, 'photo-scan-match');
});

it('acceptance check 12: with the camera denied, Scan explains and Photo Scan works', async () => {
  await page.getByText('Spinehound needs the camera to read book spines.').waitFor();
  await scanPhotos([shelfPhoto]);
  await waitForReads();
  await expect.poll(listMatchesInView).toEqual(['Match: Dune']);
});

it('shows the same match in place in all eight EXIF orientations', async () => {
  await scanPhotos(await Promise.all(EXIF_ORIENTATIONS.map(createShelfPhoto)));
  await waitForReads();
  for (const orientation of EXIF_ORIENTATIONS) {
    if (orientation > 1) await clickButton(page, 'Next photo');
    await page.getByText(`Photo ${orientation} of 8`).waitFor();
    await expect.poll(measureLabelPosition).toBeCloseTo(TITLE_CENTERS.Dune.x, 1);
    await expect.poll(listMatchesInView).toEqual(['Match: Dune']);
  }
});

it('reads the other photos when one file is broken, and swipes to them', async () => {
  await scanPhotos([BROKEN_FILE, shelfPhoto]);
  await waitForReads();
  await inspectScreen(page, 'photo-scan-failed');
  await page.getByRole('button', { name: RETRY_LABEL }).hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect.poll(listMatchesInView).toEqual(['Match: Dune']);
});

it('retries a photo whose request failed', async () => {
  await page.context().route('**/vision/spines', (route) => route.abort(), { times: 1 });
  await scanPhotos([shelfPhoto]);
  await clickButton(page, RETRY_LABEL);
  await waitForReads();
  await expect.poll(listMatchesInView).toEqual(['Match: Dune']);
});

it('reads only the first ten photos', async () => {
  await scanPhotos(Array(11).fill(BROKEN_FILE));
  await page.getByText('only the first 10 are read').waitFor();
  expect(await page.getByText('Photo 1 of 10').isVisible()).toBe(true);
});

it('marks a match found, and moves it to a first library', async () => {
  await scanPhotos([shelfPhoto]);
  await waitForReads();
  await clickButton(page, 'Dune Tap to mark found');
  await clickButton(page, /^Move to library/);
  await page.getByRole('dialog', { name: 'Move to library' }).waitFor();
  await inspectScreen(page, 'move-to-first-library');
  await submitSheet(page, 'Create shelf and move');

  async function pullDuneRows() {
    const rows = await pullAllRows(app.server.url, account.tokens.accessToken);
    return rows.filter(({ fields }) => fields.title === 'Dune');
  }
  await expect.poll(pullDuneRows).toMatchObject([
    { entity: 'ownedBook', fields: { deleted: false } },
    { entity: 'wantedBook', fields: { deleted: true, lastFoundAt: expect.any(String) } },
  ]);
});

it('says that it needs a connection while offline', async () => {
  await clickButton(page, 'Photo Scan');
  await inspectScreen(page, 'photo-scan-empty');
  await page.context().setOffline(true);
  await page.getByRole('heading', { name: 'Photo scanning needs a connection' }).waitFor();
  await inspectScreen(page, 'photo-scan-offline');
});
