import type { Locator } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { generateCredentials } from '../../dev/logins/createTestAccount';
import { DESKTOP_VIEWPORT, startBrowserApp } from '../../dev/web/startBrowserApp';
import { expectText } from '../support/controls';

const MAX_TAB_PRESSES = 80;

let app;
let page;
beforeAll(async () => {
  app = await startBrowserApp();
  page = await app.openDevice({ viewport: DESKTOP_VIEWPORT });
});
afterAll(() => app.close());

async function focusWithTabKey(control: Locator) {
  const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
  for (let count = 0; count < MAX_TAB_PRESSES && !(await hasFocus()); count++) {
    await page.keyboard.press('Tab');
  }
  expect(await hasFocus(), `${control} is reachable with Tab`).toBe(true);
}

async function activateControl(role, name, scope = page) {
  await focusWithTabKey(scope.getByRole(role, { name }).last());
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

async function typeText(label, text) {
  await focusWithTabKey(page.getByLabel(label, { exact: true }).filter({ visible: true }));
  await page.keyboard.insertText(text);
}

it('takes a new user from sign-up to account deletion by keyboard alone', async () => {
  const { email, password } = generateCredentials();
  const dialog = page.getByRole('dialog');
  await page.goto('/');
  await activateControl('button', 'Create account');
  await page.waitForURL('**/sign-up');
  await typeText('E-mail', email);
  await typeText('Password', password);
  await page.keyboard.press('Enter');
  await expectText(page, 'Searching 0 of 3');

  await activateControl('button', 'Import');
  await typeText('Paste your list', 'Dune by Frank Herbert\nUlysses\nBeloved\nWalden');
  await activateControl('button', 'Preview');
  await activateControl('button', 'Add 4 books');
  await expectText(page, 'Searching 3 of 3');

  await activateControl('switch', 'Search for Walden');
  await activateControl('button', 'Watch an ad');
  await expectText(page, 'Searching 4 of 4');
  await page.keyboard.press('Escape');

  await activateControl('tab', 'Scan');
  await activateControl('button', /Dune.*mark found/);
  await activateControl('button', 'Move to library', dialog);
  await activateControl('button', 'Create shelf and move');
  await expectText(page, 'Moved “Dune” to Home');

  await activateControl('tab', 'Libraries');
  await activateControl('button', 'More actions for Home');
  await activateControl('button', 'Share', dialog);
  await activateControl('switch', 'Share with a link');
  await expectText(page, 'Copy link');
  await page.keyboard.press('Escape');

  await activateControl('tab', 'Account');
  await activateControl('button', 'Delete account');
  await activateControl('button', 'Delete my account');
  await expectText(page, 'Your account was deleted');
}, 300_000);
