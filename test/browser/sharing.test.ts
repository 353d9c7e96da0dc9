import jsQR from 'jsqr';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedLibrary, shareLibrary } from '../../dev/libraries/seedLibrary';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { clickButton, submitSheet } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { openLibraries, openLibrary } from '../support/libraryPages';

const MARKUP_TITLE = '<img src=x onerror="alert(1)"><b>Bold</b> &amp; {{name}}';

let app, account, libraryId;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());
beforeEach(async () => {
  account = await insertTestAccount(app.server);
  ({ libraryId } = await seedLibrary(account, 'Home', {
    Hall: [{ title: 'Emma', author: 'Jane Austen' }, 'Dune'],
    Study: [MARKUP_TITLE],
  }));
});
afterEach(() => app.closeDevices());

function getShareSwitch(page, checked) {
  return page.getByRole('switch', { name: 'Share with a link', checked });
}

function readShownLink(page) {
  return page.getByText(`${app.server.url}/s/`).textContent();
}

async function openShareSheet() {
  const page = await openLibrary(app, account, 'Home');
  await clickButton(page, 'Share');
  return page;
}

it('acceptance check 11: a link shows the books read-only until it is revoked', async () => {
  const owner = await openShareSheet();
  await inspectScreen(owner, 'share-off');
  await getShareSwitch(owner, false).click();

  const viewer = await app.openDevice();
  await viewer.goto(await readShownLink(owner));
  await viewer.getByText('Emma').waitFor();
  await viewer.getByText('Jane Austen').waitFor();
  const controlNames = await viewer
    .locator('button, input, [role=button], [role=switch]')
    .evaluateAll((controls) => controls.map((control) => control.ariaLabel));
  expect(controlNames).toEqual(['Open Spinehound']);
  await inspectScreen(viewer, 'shared-library');

  await getShareSwitch(owner, true).click();
  await getShareSwitch(owner, false).waitFor();
  await viewer.reload();
  await viewer.getByRole('heading', { name: 'This library is no longer shared' }).waitFor();
  await inspectScreen(viewer, 'shared-library-revoked');
});

describe('the Share sheet', () => {
  it('shows a QR code that decodes to the link', async () => {
    const link = await shareLibrary(account, libraryId);
    const page = await openShareSheet();
    await page.getByRole('img', { name: 'QR code of the link' }).waitFor();
    await inspectScreen(page, 'share-on');

    async function decodeScreenshot() {
      const image = sharp(await page.screenshot()).ensureAlpha();
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
    }
    await expect.poll(decodeScreenshot).toBe(link.url);
  });

  it('copies the link', async () => {
    const link = await shareLibrary(account, libraryId);
    const page = await openShareSheet();
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await clickButton(page, 'Copy link');
    await page.getByText('Link copied').waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link.url);
  });

  it('says that it needs a connection', async () => {
    const page = await openShareSheet();
    await page.context().setOffline(true);
    await page.getByText('Sharing needs a connection').waitFor();
    expect(await getShareSwitch(page, false).isDisabled()).toBe(true);
    await inspectScreen(page, 'share-offline');
  });

  it('stays on, and says so, when revoking fails', async () => {
    await shareLibrary(account, libraryId);
    const page = await openShareSheet();
    await readShownLink(page);
    await page.context().route('**/share', (route) => route.abort());
    await getShareSwitch(page, true).click();
    await page.getByRole('alert').getByText('the link may still work').waitFor();
    expect(await getShareSwitch(page, true).count()).toBe(1);
  });

  it('sends a queued library before sharing it', async () => {
    const page = await openLibraries(app, account);
    await page.getByRole('button', { name: /^Home/ }).waitFor();
    let releasePushes;
    const pushesReleased = new Promise((resolve) => (releasePushes = resolve));
    await page.context().route('**/sync', (route) => pushesReleased.then(() => route.continue()));

    await clickButton(page, 'New library');
    await page.getByRole('textbox', { name: 'Library name' }).fill('Office');
    await submitSheet(page, 'Create library');
    await clickButton(page, 'Share');
    await getShareSwitch(page, false).click();
    await page.getByText('Creating the link…').waitFor();
    releasePushes();

    const dataUrl = (await readShownLink(page)).replace('/s/', '/shared/');
    expect(await (await fetch(dataUrl)).json()).toEqual({ name: 'Office', shelves: [] });
  });
});

describe('the shared page', () => {
  let link, viewer;
  beforeEach(async () => {
    link = await shareLibrary(account, libraryId);
    viewer = await app.openDevice();
  });

  it('shows markup in a title as text', async () => {
    await viewer.goto(link.url);
    await viewer.getByText(MARKUP_TITLE, { exact: true }).waitFor();
    expect(await viewer.locator('b, img[src=x]').count()).toBe(0);
  });

  it('is neither indexed nor cached', async () => {
    const response = await viewer.goto(link.url);
    expect(response.headers()).toMatchObject({
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'no-store',
    });
  });

  it("downloads none of the scanner's files", async () => {
    const requestedUrls = [];
    viewer.context().on('request', (request) => requestedUrls.push(request.url()));
    await viewer.goto(link.url, { waitUntil: 'networkidle' });
    await viewer.getByText('Emma').waitFor();
    expect(requestedUrls.filter((url) => /\.(onnx|wasm)$/.test(url))).toEqual([]);
  });

  it('hides the books on reconnecting when the link was revoked meanwhile', async () => {
    await viewer.goto(link.url);
    await viewer.getByText('Emma').waitFor();
    await viewer.context().setOffline(true);
    await viewer.waitForFunction(() => !navigator.onLine);
    await account.request('DELETE', `/libraries/${libraryId}/share`);
    await viewer.context().setOffline(false);
    await viewer.getByRole('heading', { name: 'This library is no longer shared' }).waitFor();
    expect(await viewer.getByText('Emma').count()).toBe(0);
  });

  it('offers a retry after a server error, without calling the link revoked', async () => {
    await viewer
      .context()
      .route('**/shared/*', (route) => route.fulfill({ status: 500 }), { times: 1 });
    await viewer.goto(link.url);
    await viewer.getByRole('heading', { name: "Couldn't open this library" }).waitFor();
    await inspectScreen(viewer, 'shared-library-failed');
    await clickButton(viewer, 'Try again');
    await viewer.getByText('Emma').waitFor();
  });
});
