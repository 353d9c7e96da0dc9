import { users } from '@spinehound/server/users/schema';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { seedTestLogins } from '../../dev/logins/seedTestLogins';
import { signInPage } from '../../dev/logins/signInPage';
import { seedWantedBooks } from '../../dev/simulation/seedRows';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { inspectScreen } from '../support/inspectScreen';
import { takeEmailCode } from '../support/takeEmailCode';

const TITLE = 'Middlemarch';
const MISSING_ACCOUNT_NOTICE = 'its books are safe on this device';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

async function createAccountWithBook() {
  const account = await insertTestAccount(app.server);
  await seedWantedBooks(app.server.url, account.tokens.accessToken, [{ title: TITLE }]);
  return account;
}

async function openBookList(account): Promise<Page> {
  const page = await app.openDevice();
  await signInPage(page, account);
  await page.getByText(TITLE).waitFor();
  return page;
}

async function openDeviceOfMissingAccount(account): Promise<Page> {
  const page = await openBookList(account);
  await app.server.context.db.delete(users).where(eq(users.id, account.id));
  await page.reload();
  await page.getByText(MISSING_ACCOUNT_NOTICE).waitFor();
  return page;
}

async function openAccountSheet(page: Page, rowName: string) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: rowName }).click();
  return page.getByRole('dialog');
}

async function resetPassword(account): Promise<void> {
  const { email } = account;
  await account.request('POST', '/auth/reset', { email });
  const code = await takeEmailCode(app.server.mailbox, email);
  const body = { email, code, password: 'a new password' };
  account.tokens = await (await account.request('POST', '/auth/reset', body)).json();
}

async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

it('prints a test login that already hunts Dune, on every start', async () => {
  await seedTestLogins(app.server);
  const [loginLine] = await seedTestLogins(app.server);
  const [email, , password] = loginLine.split(' ');
  const page = await app.openDevice();
  await signInPage(page, { email, password });
  await page.getByRole('switch', { name: 'Dune', checked: true }).waitFor();

  await page.goto('/account');
  await page.getByText(email).waitFor();
  await inspectScreen(page, 'account');
});

it('wipes the device on sign-out', async () => {
  const page = await openBookList(await createAccountWithBook());
  expect(await readDeviceStorage(page)).toContain(TITLE);

  const sheet = await openAccountSheet(page, 'Sign out');
  await sheet.getByRole('button', { name: 'Sign out', exact: true }).click();

  await page.waitForURL('**/sign-in');
  expect(await readDeviceStorage(page)).not.toContain(TITLE);
});

it('warns of unsent edits before signing out', async () => {
  const page = await openBookList(await createAccountWithBook());
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: TITLE }).click();

  const sheet = await openAccountSheet(page, 'Sign out');

  await sheet.getByText("1 edit hasn't synced and will be lost").waitFor();
  await inspectScreen(page, 'sign-out-unsent');
});

it('returns an open device to Sign in after a password reset', async () => {
  const account = await createAccountWithBook();
  const page = await openBookList(account);

  await resetPassword(account);

  await page.getByText("You've been signed out").waitFor();
});

it('wipes a signed-out device when it reconnects after the account was deleted', async () => {
  const account = await createAccountWithBook();
  const page = await openBookList(account);
  await resetPassword(account);
  await page.getByText("You've been signed out").waitFor();
  await page.context().setOffline(true);

  await account.request('DELETE', '/me');
  await page.context().setOffline(false);

  await page.getByText('Your account was deleted').waitFor();
  expect(await readDeviceStorage(page)).not.toContain(TITLE);
});

it('returns the books of an account that the database lacks after a new sign-up', async () => {
  const account = await createAccountWithBook();
  const page = await openDeviceOfMissingAccount(account);

  await inspectScreen(page, 'account-missing');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('a new password');
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByText(TITLE).waitFor();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(account.id);
});

it('removes the books of a missing account after confirmation', async () => {
  const page = await openDeviceOfMissingAccount(await createAccountWithBook());
  await page.getByRole('button', { name: 'Remove these books from this device' }).click();
  await page.getByRole('dialog').waitFor();
  await inspectScreen(page, 'remove-books');

  await page.getByRole('button', { name: 'Remove books' }).click();

  await page.getByText(MISSING_ACCOUNT_NOTICE).waitFor({ state: 'detached' });
  expect(await readDeviceStorage(page)).not.toContain(TITLE);
});

it('keeps the books of a missing account when their removal is cancelled', async () => {
  const page = await openDeviceOfMissingAccount(await createAccountWithBook());
  await page.getByRole('button', { name: 'Remove these books from this device' }).click();

  await page.getByRole('button', { name: 'Keep books' }).click();

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await readDeviceStorage(page)).toContain(TITLE);
});

it('wipes every device and returns it to Sign in after Delete account', async () => {
  const account = await createAccountWithBook();
  const deletingPage = await openBookList(account);
  const otherPage = await openBookList(account);

  const sheet = await openAccountSheet(deletingPage, 'Delete account');
  await sheet.getByText("This doesn't cancel a subscription").waitFor();
  await inspectScreen(deletingPage, 'delete-account');
  await sheet.getByRole('button', { name: 'Delete my account' }).click();

  for (const page of [deletingPage, otherPage]) {
    await page.getByText('Your account was deleted').waitFor();
    const storage = await readDeviceStorage(page);
    for (const value of [TITLE, account.id, account.email]) expect(storage).not.toContain(value);
  }
});

it('keeps the account and says why when deletion fails', async () => {
  const page = await openBookList(await createAccountWithBook());
  const sheet = await openAccountSheet(page, 'Delete account');
  await page.context().setOffline(true);

  await sheet.getByRole('button', { name: 'Delete my account' }).click();

  await sheet.getByText("Couldn't reach Spinehound").waitFor();
  expect(await readDeviceStorage(page)).toContain(TITLE);
});

it('leads a signed-out visitor from Privacy to Sign in', async () => {
  const page = await app.openDevice();
  await page.goto('/privacy');
  await page.getByText(`Sign in, in the app or at ${app.server.url}`).waitFor();
  await inspectScreen(page, 'privacy');
  await page.getByRole('button', { name: 'Sign in to delete your account' }).click();
  await page.waitForURL('**/sign-in');
});

it('leads a signed-in user from Privacy to Account', async () => {
  const page = await openBookList(await createAccountWithBook());
  await page.goto('/privacy');
  await page.getByRole('button', { name: 'Open Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).waitFor();
});
