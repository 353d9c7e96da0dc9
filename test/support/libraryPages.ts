import type { Page } from 'playwright-core';
import { signInPage } from '../../dev/logins/signInPage';
import type { TestAccount } from '../../dev/logins/TestAccount';
import type { BrowserApp } from '../../dev/web/startBrowserApp';
import { clickButton, submitSheet } from './controls';
import { openTab } from './scanScreen';

/** Signs a new device in, and opens its Libraries tab. */
export async function openLibraries(app: BrowserApp, account: TestAccount): Promise<Page> {
  const page = await app.openDevice();
  await signInPage(page, account);
  await openTab(page, 'Libraries');
  return page;
}

export async function openLibrary(app: BrowserApp, account: TestAccount, name: string) {
  const page = await openLibraries(app, account);
  await clickButton(page, new RegExp(`^${name}`));
  return page;
}

export async function addOwnedBook(page: Page, shelfName: string, title: string): Promise<void> {
  await clickButton(page, `Add a book to ${shelfName}`);
  await page.getByRole('dialog').getByRole('textbox', { name: 'Title' }).fill(title);
  await submitSheet(page, 'Save');
}

/** Returns those of `texts` that the screen shows, from top to bottom. */
export async function listVisibleTexts(page: Page, texts: string[]): Promise<string[]> {
  const rows = [];
  for (const text of texts) {
    // The list recycles its rows, so their order in the DOM is not their order on the screen.
    const tops = await page
      .getByRole('main')
      .getByText(text, { exact: true })
      .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
    rows.push(...tops.map((top) => ({ text, top })));
  }
  return rows.sort((left, right) => left.top - right.top).map(({ text }) => text);
}
