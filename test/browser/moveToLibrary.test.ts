import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { seedLibrary } from '../../dev/libraries/seedLibrary';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { signInPage } from '../../dev/logins/signInPage';
import { pullAllRows, seedWantedBooks } from '../../dev/simulation/seedRows';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import { chooseMenuItem, clickButton, submitSheet } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';

let app, account, page;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());
beforeEach(async () => {
  account = await insertTestAccount(app.server);
  await seedWantedBooks(app.server.url, account.tokens.accessToken, [
    { title: 'Dune', author: 'Frank Herbert', active: true },
  ]);
  await seedLibrary(account, 'Home', { Hall: ['Emma'] });
  page = await app.openDevice();
  await signInPage(page, account);
});
afterEach(() => app.closeDevices());

async function pullDuneRows() {
  const rows = await pullAllRows(app.server.url, account.tokens.accessToken);
  const duneRows = rows.filter(({ fields }) => fields.title === 'Dune');
  return Object.fromEntries(duneRows.map(({ entity, fields }) => [entity, fields]));
}

it('acceptance check 10: adding an owned title to the Book List names its library and shelf', async () => {
  await clickButton(page, 'Add a book');
  await page.getByRole('textbox', { name: 'Title' }).fill('Emma');
  await expect
    .poll(() => page.getByText('You already own this (Home › Hall)').isVisible())
    .toBe(true);
});

it('moves a Book List row to a new shelf', async () => {
  await chooseMenuItem(page, 'Dune', 'Move to library');
  await page.getByRole('dialog', { name: 'Move to library' }).waitFor();
  await inspectScreen(page, 'move-to-library');
  await clickButton(page, 'New shelf');
  await page.getByRole('textbox', { name: 'Shelf name' }).fill('Study');
  await submitSheet(page, 'Create shelf and move');

  await page.getByText('Moved “Dune” to Home › Study').waitFor();
  await expect.poll(pullDuneRows).toMatchObject({
    wantedBook: { deleted: true },
    ownedBook: { deleted: false, author: 'Frank Herbert' },
  });
});

it('undoes a move', async () => {
  await chooseMenuItem(page, 'Dune', 'Move to library');
  await submitSheet(page, 'Hall');
  await clickButton(page, 'Undo');

  await expect.poll(pullDuneRows).toMatchObject({
    wantedBook: { deleted: false, active: true },
    ownedBook: { deleted: true },
  });
});
