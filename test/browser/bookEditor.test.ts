import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { seedLibrary } from '../../dev/libraries/seedLibrary';
import { DESKTOP_VIEWPORT } from '../../dev/web/startBrowserApp';
import { expectTitles, getToggle, setUpBookListTests } from '../support/bookListPage';
import { expectText, getButton, getField } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';

const createUser = setUpBookListTests();

async function typeNewTitle(user, title: string): Promise<Page> {
  const page = await user.openDevice();
  await getButton(page, 'Add a book').click();
  await getField(page, 'Title').fill(title);
  return page;
}

it('adds one book after another from the keyboard on a wide screen', async () => {
  const page = await (await createUser()).openDevice(DESKTOP_VIEWPORT);

  await getField(page, 'Title').focus();
  await page.keyboard.type('Dune\nEmma');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Austen\nUbik\n');

  await expectTitles(page, ['Ubik', 'Emma', 'Dune']);
  await expectText(page, 'Austen');
  await expectText(page, 'Searching 3 of 3');
});

it('moves keyboard focus through the rows in their visual order', async () => {
  const page = await (await createUser([{ title: 'Dune' }])).openDevice(DESKTOP_VIEWPORT);
  await getField(page, 'Title').pressSequentially('Emma\n');
  await expectTitles(page, ['Emma', 'Dune']);

  await getButton(page, 'Delete Emma').press('Tab');

  expect(await page.locator(':focus').allInnerTexts()).toEqual([expect.stringContaining('Dune')]);
});

it('deletes one book on a double click', async () => {
  const user = await createUser([{ title: 'Dune' }, { title: 'Emma' }]);
  const page = await user.openDevice(DESKTOP_VIEWPORT);
  await page.clock.setFixedTime(Date.now());

  await getButton(page, 'Delete Emma').click();
  await getButton(page, 'Delete Dune').click();

  await getToggle(page, 'Dune').click();
  await expectText(page, 'Searching 1 of 3');
  await expectTitles(page, ['Dune']);
});

it('saves a book as paused at the limit, and says so', async () => {
  const books = ['Dune', 'Emma', 'Ubik'].map((title) => ({ title, active: true }));
  const page = await typeNewTitle(await createUser(books), 'Beloved');

  await getButton(page, 'Save').click();

  await expectText(page, "Saved as paused: you're already searching 3 books.");
  expect(await getToggle(page, 'Beloved').isChecked()).toBe(false);
  await inspectScreen(page, 'book-saved-paused');
});

it('returns to the list on Save when the last book is already added', async () => {
  const page = await typeNewTitle(await createUser(), 'Dune');
  await getButton(page, 'Save and add another').click();
  await expectText(page, 'Added “Dune”');

  await getButton(page, 'Save').click();

  await expect.poll(() => page.url()).toMatch(/\/books$/);
});

it('shows each validation error beside its field', async () => {
  const page = await typeNewTitle(await createUser(), ' ');
  await getField(page, 'Author (optional)').fill('x'.repeat(121));

  await getButton(page, 'Save').click();

  await expectText(page, 'Enter the title.');
  await expectText(page, 'Shorten the author to 120 characters or fewer.');
  await inspectScreen(page, 'book-form-errors');
});

it('warns while typing a title that is listed, owned and too short to match', async () => {
  const user = await createUser([{ title: 'It', author: 'Stephen King' }]);
  await seedLibrary(user.account, 'Home', { Hall: ['It'] });

  const page = await typeNewTitle(user, 'IT');

  await expectText(page, 'You already own this (Home › Hall)');
  await expectText(page, 'This is already on your Book List');
  await expectText(page, "Scans can't find this title");
  await inspectScreen(page, 'book-form-warnings');
});

it('warns while typing a title in a script that scans cannot read', async () => {
  const page = await typeNewTitle(await createUser(), 'Война и мир');

  await expectText(page, "Scans can't read this alphabet");
  await inspectScreen(page, 'book-form-script');
});

it("asks before the browser's Back discards typed text", async () => {
  const page = await typeNewTitle(await createUser(), 'Middlemarch');
  await page.waitForURL('**/books/new');

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  expect(await getField(page, 'Title').inputValue()).toBe('Middlemarch');

  await page.goBack();
  await getButton(page, 'Discard').click();
  await page.waitForURL('**/books');
});

it('asks before a reload discards typed text', async () => {
  const page = await typeNewTitle(await createUser(), 'Middlemarch');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

it("keeps another device's change to the field that was not edited", async () => {
  const user = await createUser([{ title: 'Dune' }]);
  const [entityId] = user.bookIds;
  const page = await user.openDevice();
  await page.goto(`/books/${entityId}`);
  await getField(page, 'Title').fill('Dune Messiah');
  await inspectScreen(page, 'book-edit');

  await user.pushChanges([{ entity: 'wantedBook', entityId, fields: { author: 'Herbert' } }]);
  await getButton(page, 'Save').click();

  await expectTitles(page, ['Dune Messiah']);
  await expectText(page, 'Herbert');
});

it('keeps an edit of a book that another device deletes meanwhile', async () => {
  const user = await createUser([{ title: 'Dune' }]);
  const [entityId] = user.bookIds;
  const page = await user.openDevice(DESKTOP_VIEWPORT);
  await getButton(page, 'Edit Dune').click();
  await page.waitForURL(`**/books/${entityId}`);
  await getField(page, 'Title').fill('Dune Messiah');

  await user.pushChanges([{ entity: 'wantedBook', entityId, fields: { deleted: true } }]);
  await expectText(page, 'This book was removed on another device.');
  await getButton(page, 'Save').click();

  await expectTitles(page, ['Dune Messiah']);
});

it('reports a failed save and keeps the typed text', async () => {
  const page = await typeNewTitle(await createUser(), 'Middlemarch');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full.', 'QuotaExceededError');
    };
  });

  await getButton(page, 'Save and add another').click();

  await expectText(page, "Couldn't save on this device.");
  await expect.poll(() => getField(page, 'Title').inputValue()).toBe('Middlemarch');
});
