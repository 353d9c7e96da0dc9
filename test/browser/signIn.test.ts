import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { generateCredentials, insertTestAccount } from '../../dev/logins/createTestAccount';
import { startBrowserApp, DESKTOP_VIEWPORT } from '../../dev/web/startBrowserApp';
import { getButton, getField } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import { getIncorrectCode, takeEmailCode } from '../support/takeEmailCode';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterEach(() => app.closeDevices());
afterAll(() => app.close());

async function openSignIn(): Promise<Page> {
  const page = await app.openDevice();
  await page.goto('/');
  await getButton(page, 'Continue with Apple').waitFor();
  return page;
}

function waitForAlert(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text }).waitFor();
}

async function expectSignedInAs(page: Page, email: string) {
  await page.waitForURL('**/books');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByText(email, { exact: true }).waitFor();
}

describe('with a password', () => {
  it('creates an account after showing each invalid field its error', async () => {
    const { email, password } = generateCredentials();
    const page = await openSignIn();
    await inspectScreen(page, 'sign-in');
    await getButton(page, 'Create account').click();
    await page.waitForURL('**/sign-up');

    await getField(page, 'Password').fill('short');
    await getButton(page, 'Create account').click();
    await waitForAlert(page, 'Enter an e-mail address');
    await waitForAlert(page, 'Use at least 8 characters');
    await inspectScreen(page, 'sign-up-invalid');

    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Create account').click();
    await expectSignedInAs(page, email);
  });

  it('signs in by keyboard alone', async () => {
    const { email, password } = await insertTestAccount(app.server);
    const page = await openSignIn();
    await getField(page, 'E-mail').fill(email);
    await page.keyboard.press('Enter');
    await page.keyboard.type(password);
    await page.keyboard.press('Enter');
    await expectSignedInAs(page, email);
  });

  it('explains an incorrect password', async () => {
    const { email } = await insertTestAccount(app.server);
    const page = await openSignIn();
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill('incorrect');
    await getButton(page, 'Sign in').click();
    await waitForAlert(page, "don't match");
    await inspectScreen(page, 'sign-in-refused');
  });

  it('keeps the form while offline and signs in on retry', async () => {
    const { email, password } = await insertTestAccount(app.server);
    const page = await openSignIn();
    await getField(page, 'E-mail').fill(email);
    await getField(page, 'Password').fill(password);

    await page.context().setOffline(true);
    await getButton(page, 'Sign in').click();
    await waitForAlert(page, "Couldn't reach Spinehound");

    await page.context().setOffline(false);
    await getButton(page, 'Sign in').click();
    await expectSignedInAs(page, email);
  });

  it('keeps the form when the layout changes', async () => {
    const page = await openSignIn();
    await getField(page, 'Password').fill('typed text');
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();
    expect(await getField(page, 'Password').inputValue()).toBe('typed text');
  });

  it('resets a forgotten password with the code from the dev mailbox', async () => {
    const { email } = await insertTestAccount(app.server);
    const page = await openSignIn();
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Forgot password?').click();
    await getButton(page, 'Send code').click();
    await expect.poll(async () => (await page.request.get('/dev/mailbox')).text()).toContain(email);
    const code = await takeEmailCode(app.server.mailbox, email);

    await getField(page, 'Code').fill(getIncorrectCode(code));
    await getField(page, 'New password').fill('a new password');
    await getButton(page, 'Set new password').click();
    await waitForAlert(page, 'That code is wrong');
    await inspectScreen(page, 'reset-password');

    await getField(page, 'Code').fill(code);
    await getButton(page, 'Set new password').click();
    await expectSignedInAs(page, email);
  });

  it('accepts a reset code that was mailed before the app restarted', async () => {
    const account = await insertTestAccount(app.server);
    await account.request('POST', '/auth/reset', { email: account.email });
    const page = await app.openDevice();
    await page.goto('/reset-password');
    await getField(page, 'E-mail').fill(account.email);
    await getButton(page, 'I already have a code').click();

    await getField(page, 'Code').fill(await takeEmailCode(app.server.mailbox, account.email));
    await getField(page, 'New password').fill('a new password');
    await getButton(page, 'Set new password').click();
    await expectSignedInAs(page, account.email);
  });
});

describe('with a platform account', () => {
  async function openProviderPage(providerTitle: string): Promise<Page> {
    const page = await openSignIn();
    await getButton(page, `Continue with ${providerTitle}`).click();
    await page.getByRole('heading', { name: `${providerTitle} stand-in` }).waitFor();
    return page;
  }

  it.each(['Apple', 'Google'])('creates an account through %s', async (providerTitle) => {
    const { email } = generateCredentials();
    const page = await openProviderPage(providerTitle);
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Continue').click();
    await expectSignedInAs(page, email);
  });

  it('joins an existing account after a mailed code', async () => {
    const { email } = await insertTestAccount(app.server);
    const page = await openProviderPage('Google');
    await getField(page, 'E-mail').fill(email);
    await getButton(page, 'Continue').click();

    await getField(page, 'Code').fill(await takeEmailCode(app.server.mailbox, email));
    await inspectScreen(page, 'link-account');
    await getButton(page, 'Confirm and sign in').click();

    await page.getByText('we removed the old password').waitFor();
    await expectSignedInAs(page, email);
  });

  it('returns to Sign in without an error when the user cancels', async () => {
    const page = await openProviderPage('Apple');
    await getButton(page, 'Cancel').click();
    await page.waitForURL('**/sign-in');
    await getButton(page, 'Sign in').waitFor();
    expect(await page.getByRole('alert').count()).toBe(0);
  });

  it('refuses a return link on a device that did not start the sign-in', async () => {
    const page = await app.openDevice();
    await page.goto('/sign-in/complete?code=forwarded');
    await waitForAlert(page, "Sign-in didn't finish");
    await inspectScreen(page, 'platform-failed');
    await getButton(page, 'Back to Sign in').click();
    await page.waitForURL('**/sign-in');
  });

  it('offers only the providers that the server lists', async () => {
    const page = await app.openDevice({ serviceWorkers: 'block' });
    await page.route('**/auth/providers', (route) =>
      route.fulfill({ json: { providers: ['apple'] } }),
    );
    await page.goto('/');
    await getButton(page, 'Continue with Apple').waitFor();
    expect(await getButton(page, 'Continue with Google').count()).toBe(0);
  });
});
