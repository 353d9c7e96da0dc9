import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { signInPage } from '../../dev/logins/signInPage';
import { seedWantedBooks } from '../../dev/simulation/seedRows';
import { BILLING_PERIOD_MS } from '../../dev/store/DevStore';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { inspectScreen } from '../support/inspectScreen';

const LIFECYCLE_TIMEOUT_MS = 300_000;

let app, store, account, page;

beforeAll(async () => {
  app = await startBrowserApp();
  store = app.server.store.devStore;
});
afterAll(() => app.close());

beforeEach(async () => {
  store.subscriptions.clear();
  store.sendsNotifications = true;
  store.isApiAvailable = true;
  ({ account } = await createAdViewer(app.server));
  page = await app.openDevice();
  await signInPage(page, account);
});
afterEach(() => app.closeDevices());

const waitForText = (text) => page.getByText(text).waitFor();
const clickButton = (name) => page.getByRole('button', { name }).click();
const openTab = (name) => page.getByRole('tab', { name }).click();
const getBanner = () => page.getByRole('region', { name: 'Advertisement' });
const getPlansSheet = () => page.getByRole('dialog', { name: 'Plans' });
const openLimitSheet = () => page.getByRole('switch', { name: 'Search for Middlemarch' }).click();
const endBillingPeriod = () => app.server.clock.advance(BILLING_PERIOD_MS);
const closePlansSheet = () => getPlansSheet().getByRole('button', { name: 'Close' }).click();

/** Starts waiting before `action` runs, because a toast can expire before a slow one resolves. */
async function expectToast(message, action) {
  await Promise.all([waitForText(message), action()]);
}

async function openPlansSheet() {
  await openTab('Account');
  await clickButton(/See plans|Change plan/);
}

async function buyPlan(planName) {
  await clickButton(`Choose ${planName}`);
  await clickButton('Subscribe');
}

async function openPopup(buttonName) {
  const [popup] = await Promise.all([page.context().waitForEvent('page'), clickButton(buttonName)]);
  await popup.waitForLoadState();
  return popup;
}

async function manageSubscription(actionName) {
  const storePage = await openPopup('Manage subscription');
  await Promise.all([
    storePage.waitForEvent('load'),
    storePage.getByRole('button', { name: actionName }).click(),
  ]);
  await storePage.close();
}

/** Pays for Reader in the open sheet while the server can neither reach the store nor hear from it. */
async function buyWithoutVerification() {
  store.sendsNotifications = false;
  store.isApiAvailable = false;
  await buyPlan('Reader');
  await waitForText("We couldn't confirm your purchase yet");
  store.isApiAvailable = true;
}

it(
  'buys 10, moves to 25, moves down, cancels and lapses',
  { timeout: LIFECYCLE_TIMEOUT_MS },
  async () => {
    await getBanner().waitFor();
    await openLimitSheet();
    await waitForText('renew automatically every month');
    await inspectScreen(page, 'billing-limit-sheet');
    await expectToast("You're now on the Reader plan.", () => buyPlan('Reader, $1.99/month'));
    await waitForText('Searching 4 of 10');
    expect(await getBanner().count()).toBe(0);

    await openPlansSheet();
    await expectToast("You're now on the Collector plan.", () => buyPlan('Collector'));
    await closePlansSheet();
    await waitForText('Renews on');
    const titles = ['Ulysses', 'Rebecca', 'Dracula', 'Ivanhoe', 'Lolita', 'Walden', 'Persuasion'];
    const books = titles.map((title) => ({ title, active: true }));
    await seedWantedBooks(app.server.url, account.tokens.accessToken, books);
    await openTab('Book List');
    await waitForText('Searching 11 of 25');
    expect(await getBanner().count()).toBe(0);

    await openPlansSheet();
    await expectToast('Your plan changes to Reader on', () => buyPlan('Reader'));
    await inspectScreen(page, 'billing-plans-downgrade');
    await closePlansSheet();
    await waitForText(/^Changes to Reader on/);
    await inspectScreen(page, 'billing-account');
    await openTab('Book List');
    await waitForText('Searching 11 of 25');
    await expectToast('Your limit is now 10 books. Paused “Persuasion”.', endBillingPeriod);
    await waitForText('Searching 10 of 10');

    await openTab('Account');
    await manageSubscription('Cancel renewal');
    await waitForText('Cancelled. Ends on');
    await openTab('Book List');
    await waitForText('Searching 10 of 10');
    expect(await getBanner().count()).toBe(0);

    await expectToast('Your limit is now 3 books. Paused', endBillingPeriod);
    await waitForText('Searching 3 of 3');
    await getBanner().waitFor();
  },
);

it('returns to the free plan after a refund', async () => {
  await openLimitSheet();
  await buyPlan('Unlimited');
  await waitForText('Searching 4 of unlimited');
  await openTab('Account');
  await expectToast('Your limit is now 3 books. Paused “Middlemarch”.', () =>
    manageSubscription('Refund'),
  );
  expect((await account.getAccount()).tier).toBe('free');
});

it('finishes a cut-off purchase at the next launch, with its pending book', async () => {
  await openLimitSheet();
  await buyWithoutVerification();
  await inspectScreen(page, 'billing-unconfirmed');
  expect((await account.getAccount()).tier).toBe('free');
  await page.goto('/books');
  await waitForText('Searching 4 of 10');
});

it('restores a purchase that the server does not know', async () => {
  await openPlansSheet();
  await buyWithoutVerification();
  await getPlansSheet().getByRole('button', { name: 'Restore purchases' }).click();
  await waitForText('Your Reader plan is restored.');
  expect(await page.getByText("We couldn't confirm your purchase yet").count()).toBe(0);
});

it('buys nothing when the payment sheet is cancelled', async () => {
  await openPlansSheet();
  await clickButton('Choose Reader');
  await clickButton('Cancel');
  const otherPlanButton = page.getByRole('button', { name: 'Choose Collector' });
  await expect.poll(() => otherPlanButton.isEnabled()).toBe(true);
  expect(store.subscriptions.size).toBe(0);
});

it("does not sell a second plan beside the other store's", async () => {
  const customer = { platform: 'android', customerId: account.id, accountId: account.id };
  await store.buyTier({ ...customer, tier: 't10' });
  await openPlansSheet();
  await waitForText('Your plan is billed through Google Play.');
  expect(await page.getByRole('button', { name: 'Choose' }).count()).toBe(0);
});

it('loads the prices on retry after a failure', async () => {
  await page.context().route('**/billing', (route) => route.fulfill({ status: 500 }));
  await openPlansSheet();
  await waitForText("Couldn't load prices.");
  await inspectScreen(page, 'billing-load-failed');
  await page.context().unroute('**/billing');
  await clickButton('Try again');
  await expect.poll(() => page.getByRole('button', { name: 'Choose' }).count()).toBe(3);
});

it('links the Limit sheet to the terms and the privacy page', async () => {
  await openLimitSheet();
  const termsPage = await openPopup('Terms of use');
  expect(termsPage.url()).toBe(app.server.context.settings.TERMS_URL);
  await termsPage.close();
  await clickButton('Privacy policy');
  await page.waitForURL('**/privacy');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
