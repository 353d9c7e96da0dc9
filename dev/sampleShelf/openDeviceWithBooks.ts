import type { BrowserContextOptions } from 'playwright-core';
import { insertTestAccount } from '../logins/createTestAccount';
import { signInPage } from '../logins/signInPage';
import { seedWantedBooks } from '../simulation/seedRows';
import type { BrowserApp } from '../web/startBrowserApp';

/** Signs in to a new account with `books`, on a device with camera permission. */
export async function openDeviceWithBooks(
  app: BrowserApp,
  books: { title: string; active?: boolean }[],
  options: BrowserContextOptions = {},
) {
  const account = await insertTestAccount(app.server);
  const seededBooks = books.map((book) => ({ active: true, ...book }));
  const bookIds = await seedWantedBooks(app.server.url, account.tokens.accessToken, seededBooks);
  const page = await app.openDevice({
    permissions: ['camera'],
    serviceWorkers: 'allow',
    ...options,
  });
  // The reader takes many seconds to start on a busy machine.
  page.context().setDefaultTimeout(90_000);
  await signInPage(page, account);
  return { page, account, bookIds };
}
