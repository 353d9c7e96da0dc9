import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  CONFIRMATION_TIMEOUT_MS,
  DELAY_NOTICE_MS,
} from '../../apps/mobile/src/features/ads/BonusFlow';
import { CALLBACK_DELAY_MS, REPEAT_COUNT } from '../../dev/adNetwork/AdNetwork';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { signInPage } from '../../dev/logins/signInPage';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { editBook, getActiveTitles, getBonusCount } from '../support/adViewer';
import { clickButton, waitForText } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { getToggle } from '../support/bookListPage';
import { getLimitSheet, getWatchButton } from '../support/limitSheet';

const BONUS_TITLES = ['Ivanhoe', 'Rebecca', 'Ulysses', 'Walden', 'Villette'];

let app, network, viewer, page;

beforeAll(async () => {
  app = await startBrowserApp();
  network = app.server.adNetwork.network;
});
beforeEach(async () => {
  Object.assign(network, { mode: 'grant', adDurationSeconds: 0, deliveries: [] });
  viewer = await createAdViewer(app.server, [...BONUS_TITLES, 'Middlemarch']);
  page = await app.openDevice();
  await signInPage(page, viewer.account);
  await waitForText(page, 'Searching 3 of 3');
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

async function watchAd() {
  await getToggle(page, 'Middlemarch').click();
  await getWatchButton(page).click();
}

async function addBook(title: string) {
  await clickButton(page, 'Add a book');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await clickButton(page, 'Save');
}

it('acceptance check 2: a fourth book opens the Limit sheet and stays inactive', async () => {
  await addBook('Persuasion');
  await getToggle(page, 'Persuasion').click();

  await getLimitSheet(page).getByText('Free · 3 books at once').waitFor();
  await inspectScreen(page, 'limit-sheet');
  await clickButton(page, 'Close');
  expect(await getToggle(page, 'Persuasion').isChecked()).toBe(false);
});

it('acceptance check 3: a finished ad activates the book and starts a countdown', async () => {
  await watchAd();
  await waitForText(page, 'Now searching');
  await inspectScreen(page, 'limit-sheet-confirmed');
  await clickButton(page, 'Done');

  await waitForText(page, 'Searching 4 of 4');
  expect(await getToggle(page, 'Middlemarch').isChecked()).toBe(true);
  await page.getByRole('tab', { name: 'Account' }).click();
  expect(await page.getByRole('timer', { name: 'left' }).innerText()).toMatch(/^23:5[89]:\d\d$/);
  await inspectScreen(page, 'account-bonuses');
});

it('grants one bonus for a repeated callback', async () => {
  network.mode = 'repeat';
  await watchAd();
  await expect.poll(() => network.deliveries).toHaveLength(REPEAT_COUNT);
  expect(await getBonusCount(viewer)).toBe(1);
});

it('says so when no ad is available', async () => {
  network.mode = 'refuse';
  await watchAd();
  await waitForText(page, 'No ad available right now');
  await inspectScreen(page, 'limit-sheet-no-ad');
});

it('grants nothing for an ad that is closed early', async () => {
  network.adDurationSeconds = 600;
  await watchAd();
  await clickButton(page, 'Close ad');

  await waitForText(page, 'The ad was closed early');
  expect(await getBonusCount(viewer)).toBe(0);
});

it('ends in a clear message, with the book saved, when the callback never comes', async () => {
  network.mode = 'drop';
  await page.clock.install();
  await page.reload();
  await watchAd();
  await page.getByRole('button', { name: /confirming/i }).waitFor();

  await page.clock.fastForward(DELAY_NOTICE_MS);
  await waitForText(page, 'This is taking longer than usual');
  await inspectScreen(page, 'limit-sheet-delayed');
  await page.clock.fastForward(CONFIRMATION_TIMEOUT_MS);
  await waitForText(page, "We couldn't confirm that ad");

  await clickButton(page, 'Close');
  expect(await getToggle(page, 'Middlemarch').isChecked()).toBe(false);
});

it('activates the pending book when the callback arrives after a restart', async () => {
  network.mode = 'delay';
  await watchAd();
  await page.getByRole('button', { name: /confirming/i }).waitFor();
  await page.reload();
  await app.server.clock.advance(CALLBACK_DELAY_MS);

  await expect.poll(() => getToggle(page, 'Middlemarch').isChecked()).toBe(true);
});

it('disables the ad offline', async () => {
  await page.context().setOffline(true);
  await getToggle(page, 'Middlemarch').click();

  await waitForText(page, 'Watching an ad needs a connection.');
  expect(await getWatchButton(page).isDisabled()).toBe(true);
  await inspectScreen(page, 'limit-sheet-offline');
});

it('activates a book that was added offline just before the ad', async () => {
  await page.context().setOffline(true);
  await addBook('Persuasion');
  await getToggle(page, 'Persuasion').click();
  await page.context().setOffline(false);
  await getWatchButton(page).click();

  await expect.poll(() => getActiveTitles(viewer)).toContain('Persuasion');
});

it('shows no ad when the server cannot issue a ticket', async () => {
  await page.context().route('**/ads/tickets', (route) => route.abort());
  await watchAd();
  await waitForText(page, "Couldn't reach Spinehound");
  expect(network.deliveries).toEqual([]);
});

it('offers no ad at five bonuses', async () => {
  for (const title of BONUS_TITLES) await viewer.earnBonus(title);
  await waitForText(page, 'Searching 8 of 8');
  await getToggle(page, 'Middlemarch').click();

  await waitForText(page, 'You already have 5 bonuses');
  expect(await getWatchButton(page).count()).toBe(0);
  await inspectScreen(page, 'limit-sheet-five-bonuses');
});

it('pauses another book instead', async () => {
  await getToggle(page, 'Middlemarch').click();
  await clickButton(page, 'Pause another book instead');
  await inspectScreen(page, 'limit-sheet-swap');
  await page.getByRole('dialog').getByRole('button', { name: 'Emma' }).click();

  await expect.poll(() => getActiveTitles(viewer)).toEqual(['Beloved', 'Dune', 'Middlemarch']);
});

it('activates the book without an ad once another device makes room', async () => {
  await getToggle(page, 'Middlemarch').click();
  await editBook(viewer, 'Dune', { active: false });
  await clickButton(page, 'Search for this book');

  await expect.poll(() => getActiveTitles(viewer)).toEqual(['Beloved', 'Emma', 'Middlemarch']);
});
