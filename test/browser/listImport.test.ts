import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { DESKTOP_VIEWPORT } from '../../dev/web/startBrowserApp';
import { expectTitles, setUpBookListTests } from '../support/bookListPage';
import { expectText, getButton, getField } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';

const createUser = setUpBookListTests();

async function openImportScreen(books = []): Promise<Page> {
  const page = await (await createUser(books)).openDevice(DESKTOP_VIEWPORT);
  await getButton(page, 'Import').click();
  return page;
}

async function previewText(page: Page, text: string): Promise<void> {
  await getField(page, 'Paste your list').fill(text);
  await getButton(page, 'Preview').click();
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

async function downloadExport(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  return readFileSync(await (await download).path());
}

it('previews what will be added, searched and skipped, then adds it in order', async () => {
  const page = await openImportScreen([{ title: 'Emma', active: true }]);

  await previewText(page, 'To read:\n- Dune by Frank Herbert\n- Emma\n- Ubik\n- Beloved');
  await expectText(page, '3 books will be added');
  await expectText(page, '2 will be searched');
  await inspectScreen(page, 'import-preview');
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await expectText(page, 'Already on your Book List');
  await inspectScreen(page, 'import-skipped');
  await getButton(page, 'Add 3 books').click();

  await expectTitles(page, ['Dune', 'Ubik', 'Beloved', 'Emma']);
  await expectText(page, 'Searching 3 of 3');
});

it('lets the user correct a wrong split', async () => {
  const page = await openImportScreen();
  await previewText(page, 'Surprised by Joy');

  await getButton(page, 'Correct Surprised').click();
  await inspectScreen(page, 'import-correction');
  await getButton(page, /It's all one title/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add 1 book').click();

  await expectTitles(page, ['Surprised by Joy']);
});

it('adds only the ticked books, and removes them on Undo', async () => {
  const page = await openImportScreen([{ title: 'Emma' }]);
  await previewText(page, 'Dune\nUbik');

  await page.getByRole('checkbox', { name: 'Dune' }).click();
  await getButton(page, 'Add 1 book').click();
  await expectTitles(page, ['Ubik', 'Emma']);

  await getButton(page, 'Undo').click();
  await expectTitles(page, ['Emma']);
});

it('reads a Windows-1252 file', async () => {
  const page = await openImportScreen();

  await chooseFile(page, Buffer.from('Titre;Auteur;Statut\nL\x92\x8Cuvre;Zola;A lire', 'latin1'));

  await expectText(page, 'From a Babelio export');
  await expectText(page, 'L’Œuvre');
});

it('warns in the preview that a Windows-1250 file may have wrong letters', async () => {
  const page = await openImportScreen();

  await chooseFile(page, Buffer.from('Title;Author\nPan Wo\xB3odyjowski;Sienkiewicz', 'latin1'));

  await expectText(page, 'Check the accented letters');
  await inspectScreen(page, 'import-encoding');
});

it('names the cause when a file is no book list', async () => {
  const page = await openImportScreen();

  await chooseFile(page, Buffer.from('Date,Amount\n2026-01-02,12.50'));

  await expectText(page, 'It has columns, but none is named “Title”.');
  await inspectScreen(page, 'import-refused');
});

it('exports a list that another account imports unchanged', async () => {
  const user = await createUser([
    { title: 'Dune', author: 'Frank Herbert', active: true },
    { title: '=1+1, "quoted"', lastFoundAt: '2026-03-14T12:00:00Z' },
    { title: '三体', author: '刘慈欣' },
    { title: 'Dune' },
  ]);
  const exportedFile = await downloadExport(await user.openDevice(DESKTOP_VIEWPORT));

  const page = await openImportScreen();
  await chooseFile(page, exportedFile);
  await getButton(page, 'Add 4 books').click();

  await expectTitles(page, ['Dune', '三体', '=1+1, "quoted"', 'Dune']);
  expect(await downloadExport(page)).toEqual(exportedFile);
});
