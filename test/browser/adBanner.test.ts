import { notifyAccountChanged } from '@spinehound/server/sync/notifyAccountChanged';
import { users } from '@spinehound/server/users/schema';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { signInPage } from '../../dev/logins/signInPage';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { getToggle } from '../support/bookListPage';
import { waitForText } from '../support/controls';

let app, viewer, page, banner;

beforeAll(async () => {
  app = await startBrowserApp();
});
beforeEach(async () => {
  app.server.adNetwork.network.mode = 'grant';
  const pausedTitles = Array.from({ length: 20 }, (_, index) => `Volume ${index}`);
  viewer = await createAdViewer(app.server, [...pausedTitles, 'Middlemarch']);
  page = await app.openDevice();
  banner = page.getByRole('region', { name: 'Advertisement' });
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

/** Returns the y coordinate of the bottom edge of the list's scroll container. */
function getListBottom() {
  return getToggle(page, 'Middlemarch').evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
}

it('shows a free user banners on Book List and Libraries only', async () => {
  await signInPage(page, viewer.account);
  for (const [name, expectedCount] of [
    ['Book List', 1],
    ['Account', 0],
    ['Libraries', 1],
  ]) {
    await page.getByRole('tab', { name }).click();
    await expect.poll(() => banner.count()).toBe(expectedCount);
  }
});

it('moves no row when the banner loads', async () => {
  const adRequest = new Promise((resolve) => page.context().route('**/dev/ads/next', resolve));
  await signInPage(page, viewer.account);
  await page.getByRole('button', { name: 'Sync status: Synced' }).waitFor();
  const bookSwitch = getToggle(page, 'Middlemarch');
  await bookSwitch.click({ trial: true });
  const initialBox = await bookSwitch.boundingBox();

  await (await adRequest).continue();
  await banner.waitFor();
  expect(await bookSwitch.boundingBox()).toEqual(initialBox);
});

it('leaves no gap when no banner loads', async () => {
  app.server.adNetwork.network.mode = 'refuse';
  await Promise.all([page.waitForResponse('**/dev/ads/next'), signInPage(page, viewer.account)]);

  const tabBarBox = await page.getByRole('navigation').boundingBox();
  expect(await getListBottom()).toBe(tabBarBox.y);
});

it('removes the banner when the user subscribes', async () => {
  await signInPage(page, viewer.account);
  await banner.waitFor();
  const { db } = app.server.context;
  await db.update(users).set({ tier: 't10' }).where(eq(users.id, viewer.account.id));
  await notifyAccountChanged(db, viewer.account.id);

  await waitForText(page, 'Searching 3 of 10');
  expect(await banner.count()).toBe(0);
});
