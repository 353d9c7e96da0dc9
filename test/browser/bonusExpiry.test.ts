import { BONUS_DURATION_MS, MINUTE_MS } from '@spinehound/logic';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { signInPage } from '../../dev/logins/signInPage';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { getActiveTitles, getBonusCount } from '../support/adViewer';
import { waitForText } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { getToggle } from '../support/bookListPage';

const EXPIRY_TOAST = 'Your limit is now 3 books. Paused “Middlemarch”.';

let app, viewer, page;

beforeAll(async () => {
  app = await startBrowserApp();
});
beforeEach(async () => {
  viewer = await createAdViewer(app.server, ['Middlemarch', 'Persuasion']);
  await viewer.earnBonus('Middlemarch');
  page = await app.openDevice();
  await page.clock.install();
  await signInPage(page, viewer.account);
  await waitForText(page, 'Searching 4 of 4');
  await page.getByRole('button', { name: 'Sync status: Synced' }).waitFor();
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

function readCountdown(device: Page) {
  return device.getByRole('timer', { name: 'Bonus book' }).innerText();
}

it('acceptance check 4: an expired bonus pauses the newest extra book, with a toast', async () => {
  const [{ expiresAt }] = (await viewer.account.getAccount()).bonuses;
  await app.server.clock.advance(Date.parse(expiresAt) - app.server.clock.now() - MINUTE_MS);
  await expect.poll(() => readCountdown(page)).toMatch(/^00:00:\d\d$/);

  await app.server.clock.advance(MINUTE_MS - 2000);
  await waitForText(page, EXPIRY_TOAST);
  await waitForText(page, 'Searching 3 of 3');
  expect(await getToggle(page, 'Middlemarch').isChecked()).toBe(false);
  expect(await page.getByRole('timer').count()).toBe(0);
  await expect.poll(() => getBonusCount(viewer)).toBe(0);
  expect(await getActiveTitles(viewer)).toEqual(['Beloved', 'Dune', 'Emma']);
});

it('shows a bonus that another device earned', async () => {
  await viewer.earnBonus('Persuasion');

  await waitForText(page, 'Bonus added: one more book for 24 hours.');
  await waitForText(page, 'Searching 5 of 5');
  expect(await page.getByRole('timer').count()).toBe(2);
  await inspectScreen(page, 'book-list-countdowns');
});

it('expires a bonus on an offline device', async () => {
  await page.context().setOffline(true);
  await page.clock.fastForward(BONUS_DURATION_MS);

  await waitForText(page, EXPIRY_TOAST);
  expect(await getToggle(page, 'Middlemarch').isChecked()).toBe(false);
});

it('swaps in the chosen book, not the expired one, while offline', async () => {
  await page.context().setOffline(true);
  await page.clock.fastForward(BONUS_DURATION_MS);
  await getToggle(page, 'Persuasion').click();
  await page.getByRole('button', { name: 'Pause another book instead' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Emma' }).click();

  await expect.poll(() => getToggle(page, 'Persuasion').isChecked()).toBe(true);
});

it('shows the toast on each device', async () => {
  const secondDevice = await app.openDevice();
  await signInPage(secondDevice, viewer.account);
  await secondDevice.getByRole('button', { name: 'Sync status: Synced' }).waitFor();
  await app.server.clock.advance(BONUS_DURATION_MS);

  await Promise.all(
    [page, secondDevice].map((device) =>
      expect.poll(() => device.getByRole('log').innerText()).toBe(EXPIRY_TOAST),
    ),
  );
});

it('names, in one toast, the books that were paused while the app was closed', async () => {
  await page.goto('about:blank');
  await viewer.earnBonus('Persuasion');
  await app.server.clock.advance(BONUS_DURATION_MS);
  await page.goto('/books');

  await expect
    .poll(() => page.getByRole('log').innerText())
    .toBe('Your limit is now 3 books. Paused “Middlemarch” and “Persuasion”.');
});

it('names no limit in the toast when the capacity has risen again', async () => {
  await page.goto('about:blank');
  await app.server.clock.advance(BONUS_DURATION_MS);
  await viewer.earnBonus();
  await page.goto('/books');

  await waitForText(page, 'Paused “Middlemarch” when a bonus or plan ended.');
});

it('does not name the books that were paused before the sign-in', async () => {
  await app.server.clock.advance(BONUS_DURATION_MS);
  await viewer.earnBonus('Persuasion');
  const newDevice = await app.openDevice();
  await signInPage(newDevice, viewer.account);
  await newDevice.getByRole('button', { name: 'Sync status: Synced' }).waitFor();
  await app.server.clock.advance(BONUS_DURATION_MS);

  const expectedToast = 'Your limit is now 3 books. Paused “Persuasion”.';
  const toastLog = newDevice.getByRole('log').filter({ hasText: expectedToast });
  expect(await toastLog.innerText()).toBe(expectedToast);
});

it('does not repeat the toast after a restart', async () => {
  await app.server.clock.advance(BONUS_DURATION_MS);
  await waitForText(page, EXPIRY_TOAST);
  await page.goto('about:blank');
  await viewer.earnBonus('Persuasion');
  await app.server.clock.advance(BONUS_DURATION_MS);
  await page.goto('/books');

  await expect
    .poll(() => page.getByRole('log').innerText())
    .toBe('Your limit is now 3 books. Paused “Persuasion”.');
});

it.each([
  ['back', -7 * BONUS_DURATION_MS],
  ['forward', 7 * BONUS_DURATION_MS],
])("keeps counting down when the device's clock is set %s", async (_direction, offsetMs) => {
  await page.clock.setSystemTime(Date.now() + offsetMs);
  const firstReading = await readCountdown(page);

  await expect.poll(() => readCountdown(page)).not.toBe(firstReading);
  expect(await readCountdown(page)).toMatch(/^23:5\d:\d\d$/);
});
