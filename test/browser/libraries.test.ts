import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedLibrary, shareLibrary } from '../../dev/libraries/seedLibrary';
import { insertTestAccount } from '../../dev/logins/createTestAccount';
import { signInPage } from '../../dev/logins/signInPage';
import { startBrowserApp } from '../../dev/web/startBrowserApp';
import {
  chooseMenuItem,
  clickButton,
  expectText,
  getButton,
  getField,
  submitSheet,
} from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';
import {
  addOwnedBook,
  listVisibleTexts,
  openLibraries,
  openLibrary,
} from '../support/libraryPages';
import { openTab } from '../support/scanScreen';

const ROW_TEXTS = ['Hall', 'Study', 'Attic', 'Dune', 'Emma', 'Persuasion', 'Ulysses'];

let app, account;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());
beforeEach(async () => {
  account = await insertTestAccount(app.server);
});
afterEach(() => app.closeDevices());

function expectRows(page, expectedRows) {
  return expect.poll(() => listVisibleTexts(page, ROW_TEXTS)).toEqual(expectedRows);
}

it('builds a first library offline, which then reaches another device', async () => {
  const page = await openLibraries(app, account);
  await page.getByRole('heading', { name: 'Keep track of the books you own' }).waitFor();
  await inspectScreen(page, 'libraries-empty');
  await page.context().setOffline(true);

  await clickButton(page, 'Create your first library');
  await getField(page, 'Library name').fill('Home');
  await submitSheet(page, 'Create library');
  await inspectScreen(page, 'library-empty');
  await clickButton(page, 'Add shelf');
  await getField(page, 'Shelf name').fill('Hall');
  await submitSheet(page, 'Add shelf');
  await addOwnedBook(page, 'Hall', 'Emma');
  await page.context().setOffline(false);

  await expectRows(await openLibrary(app, account, 'Home'), ['Hall', 'Emma']);
});

it('offers a retry, not an empty state, when the first sync fails', async () => {
  const page = await app.openDevice();
  await page.context().route(/\/sync\?/, (route) => route.fulfill({ status: 500 }));
  await signInPage(page, account);
  await openTab(page, 'Libraries');
  await expectText(page, "Your libraries haven't reached this device yet");
  expect(await getButton(page, 'Try again').isEnabled()).toBe(true);
  await inspectScreen(page, 'libraries-not-loaded');
});

it('mounts only the rows in view of a long library', async () => {
  const titles = Array.from({ length: 400 }, (_, index) => `Volume ${1000 + index}`);
  await seedLibrary(account, 'Home', { Hall: titles });
  const page = await openLibrary(app, account, 'Home');
  await page.getByText('Volume 1000').waitFor();
  expect(await page.getByText(/^Volume/).count()).toBeLessThan(50);
});

describe('with two libraries', () => {
  let home;
  beforeEach(async () => {
    home = await seedLibrary(account, 'Home', {
      Hall: [{ title: 'Emma', author: 'Jane Austen' }, 'Dune'],
      Study: [],
    });
    await seedLibrary(account, 'Office', {
      Desk: [{ title: 'Persuasion', author: 'Jane Austen' }],
    });
  });

  it('lists the libraries with their counts', async () => {
    await shareLibrary(account, home.libraryId);
    const page = await openLibraries(app, account);
    await page.getByRole('button', { name: 'Home 2 books · 2 shelves Shared' }).waitFor();
    await page.getByRole('button', { name: 'Office 1 book · 1 shelf' }).waitFor();
    await inspectScreen(page, 'libraries');
  });

  it('answers "do I own this?" over all libraries', async () => {
    const page = await openLibraries(app, account);
    const searchBox = page.getByRole('searchbox', { name: 'Do I own this?' });
    await searchBox.fill('austen');
    await page.getByRole('button', { name: 'Emma Jane Austen Home › Hall' }).waitFor();
    await page.getByRole('button', { name: 'Persuasion Jane Austen Office › Desk' }).waitFor();
    await inspectScreen(page, 'libraries-search');

    await searchBox.fill('ulysses');
    await page.getByRole('heading', { name: 'Not in your libraries' }).waitFor();
  });

  it('renames a library, and refuses a blank name', async () => {
    const page = await openLibrary(app, account, 'Home');
    await chooseMenuItem(page, 'Home', 'Rename library');
    await getField(page, 'Library name').fill('  ');
    await clickButton(page, 'Save');
    await page.getByRole('alert').getByText('Enter a name.').waitFor();
    await inspectScreen(page, 'library-rename');

    await getField(page, 'Library name').fill('Cottage');
    await submitSheet(page, 'Save');
    await page.getByRole('heading', { name: 'Cottage' }).waitFor();
  });

  it('deletes a library after saying what goes with it', async () => {
    await shareLibrary(account, home.libraryId);
    const page = await openLibrary(app, account, 'Home');
    await chooseMenuItem(page, 'Home', 'Delete library');
    await page.getByText('This also deletes its 2 shelves and 2 books').waitFor();
    await page.getByText('Its share link will stop working.').waitFor();
    await inspectScreen(page, 'library-delete');
    await submitSheet(page, 'Delete library');
    await expect.poll(() => listVisibleTexts(page, ['Home', 'Office'])).toEqual(['Office']);
  });

  it('renames a shelf', async () => {
    const page = await openLibrary(app, account, 'Home');
    await chooseMenuItem(page, 'Study', 'Rename shelf');
    await getField(page, 'Shelf name').fill('Attic');
    await submitSheet(page, 'Save');
    await expectRows(page, ['Hall', 'Dune', 'Emma', 'Attic']);
    await inspectScreen(page, 'library');
  });

  it('edits the title and the shelf of a book', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Dune');
    await getField(page, 'Title').fill('Ulysses');
    await clickButton(page, 'Shelf: Home › Hall');
    await inspectScreen(page, 'library-shelf-picker');
    await clickButton(page, 'Study');
    await submitSheet(page, 'Save');
    await expectRows(page, ['Hall', 'Emma', 'Study', 'Ulysses']);
  });

  it('deletes a book, with Undo', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Dune');
    await submitSheet(page, 'Delete book');
    await expectRows(page, ['Hall', 'Emma', 'Study']);
    await clickButton(page, 'Undo');
    await expectRows(page, ['Hall', 'Dune', 'Emma', 'Study']);
  });

  it('warns that a new book is already in another library', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Add book');
    await getField(page, 'Title').fill('persuasion');
    await page.getByText('You already own this (Office › Desk)').waitFor();
    await inspectScreen(page, 'library-add-book');
  });

  it('adds several books without leaving the sheet', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Add a book to Study');
    const titleInput = getField(page, 'Title');
    await titleInput.fill('Ulysses');
    await clickButton(page, 'Save and add another');
    await expect.poll(() => titleInput.inputValue()).toBe('');
    await titleInput.fill('Persuasion');
    await submitSheet(page, 'Save');
    await expectRows(page, ['Hall', 'Dune', 'Emma', 'Study', 'Persuasion', 'Ulysses']);
  });

  it('closes the sheet on Save when the last book is already added', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Add a book to Study');
    await getField(page, 'Title').fill('Ulysses');
    await clickButton(page, 'Save and add another');
    await expect.poll(() => getField(page, 'Title').inputValue()).toBe('');
    await submitSheet(page, 'Save');
    await expectRows(page, ['Hall', 'Dune', 'Emma', 'Study', 'Ulysses']);
  });

  it('moves keyboard focus through the books in their visual order', async () => {
    const page = await openLibrary(app, account, 'Home');
    await addOwnedBook(page, 'Hall', 'Beloved');
    await getButton(page, 'Beloved').press('Tab');
    expect(await page.locator(':focus').allInnerTexts()).toEqual([expect.stringContaining('Dune')]);
  });

  it("asks before the browser's Back discards a typed title", async () => {
    const page = await openLibrary(app, account, 'Home');
    await page.waitForURL(`**/libraries/${home.libraryId}`);
    await clickButton(page, 'Add book');
    await getField(page, 'Title').fill('Ulysses');
    await page.goBack();
    await clickButton(page, 'Keep editing');
    expect(await getField(page, 'Title').inputValue()).toBe('Ulysses');
  });

  it('asks before a reload discards a typed name', async () => {
    const page = await openLibraries(app, account);
    await clickButton(page, 'New library');
    await getField(page, 'Library name').fill('Cottage');
    const dialogTypes = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await page.reload();
    expect(dialogTypes).toEqual(['beforeunload']);
  });

  it('asks before discarding a typed title', async () => {
    const page = await openLibrary(app, account, 'Home');
    await clickButton(page, 'Add book');
    await getField(page, 'Title').fill('Ulysses');
    await clickButton(page, 'Close');
    await clickButton(page, 'Keep editing');
    expect(await getField(page, 'Title').inputValue()).toBe('Ulysses');
  });
});

describe('two devices that edit offline', () => {
  let phone, laptop;
  beforeEach(async () => {
    await seedLibrary(account, 'Home', { Hall: ['Emma'], Study: [], Attic: [] });
    [phone, laptop] = await Promise.all([1, 2].map(() => openLibrary(app, account, 'Home')));
    await setOffline(true);
  });

  async function setOffline(isOffline) {
    for (const page of [laptop, phone]) await page.context().setOffline(isOffline);
  }

  async function moveShelfUp(page, shelfName) {
    await chooseMenuItem(page, 'Home', 'Reorder shelves');
    await clickButton(page, `Move ${shelfName} up`);
    await inspectScreen(page, 'library-reorder');
    await submitSheet(page, 'Done');
  }

  it('both end with the later of their shelf orders', async () => {
    await moveShelfUp(phone, 'Study');
    await expectRows(phone, ['Study', 'Hall', 'Emma', 'Attic']);
    await moveShelfUp(laptop, 'Attic');
    await setOffline(false);

    for (const page of [phone, laptop]) await expectRows(page, ['Hall', 'Emma', 'Attic', 'Study']);
  });

  it('both lose a shelf that one deleted while the other added to it', async () => {
    await chooseMenuItem(phone, 'Hall', 'Delete shelf');
    await phone.getByText('This also deletes the book on it').waitFor();
    await submitSheet(phone, 'Delete shelf');
    await addOwnedBook(laptop, 'Hall', 'Dune');
    await addOwnedBook(laptop, 'Study', 'Ulysses');
    await setOffline(false);

    for (const page of [phone, laptop]) {
      await expectRows(page, ['Study', 'Ulysses', 'Attic']);
      await clickButton(page, 'Back');
      await page.getByRole('button', { name: 'Home 1 book · 2 shelves' }).waitFor();
    }
  });
});
