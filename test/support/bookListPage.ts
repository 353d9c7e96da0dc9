import type { Locator, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { signInPage } from '../../dev/logins/signInPage';
import { seedRows, seedWantedBooks } from '../../dev/simulation/seedRows';
import { PHONE_VIEWPORT, startBrowserApp, type BrowserApp } from '../../dev/web/startBrowserApp';
import { getButton } from './controls';

/** Starts the app for a test file, and returns a factory of accounts that have `books`. */
export function setUpBookListTests() {
  let app: BrowserApp;
  beforeAll(async () => {
    app = await startBrowserApp();
  });
  afterEach(() => app.closeDevices());
  afterAll(() => app.close());

  return async function createUser(books = []) {
    const { url } = app.server;
    const account = await insertTestAccount(app.server);
    const bookIds = await seedWantedBooks(url, account.tokens.accessToken, books);

    async function openDevice(viewport = PHONE_VIEWPORT): Promise<Page> {
      const page = await app.openDevice({ viewport, locale: 'en-GB', timezoneId: 'UTC' });
      await signInPage(page, account);
      await getButton(page, 'Sync status: Synced').waitFor();
      return page;
    }

    const pushChanges = (changes) => seedRows(url, account.tokens.accessToken, changes);
    return { account, bookIds, openDevice, pushChanges };
  };
}

export function getToggle(page: Page, title: string): Locator {
  return page.getByRole('switch', { name: `Search for ${title}`, exact: true });
}

/** Reads the rows from top to bottom, since recycling changes their order in the document. */
export async function expectTitles(page: Page, expectedTitles: string[]): Promise<void> {
  const readTitles = () =>
    page
      .getByRole('switch')
      .evaluateAll((toggles) =>
        toggles
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((toggle) => toggle.ariaLabel.replace('Search for ', '')),
      );
  await expect.poll(readTitles).toEqual(expectedTitles);
}

export async function swipeRowLeft(page: Page, title: string, distance: number): Promise<void> {
  const { x, y, height } = await getToggle(page, title).boundingBox();
  const start = { x: x - 20, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - distance, start.y, { steps: 10 });
  await page.mouse.up();
}
