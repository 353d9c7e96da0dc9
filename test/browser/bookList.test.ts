import { expect, it } from 'vitest';
import { DESKTOP_VIEWPORT } from '../../dev/web/startBrowserApp';
import { expectTitles, getToggle, setUpBookListTests, swipeRowLeft } from '../support/bookListPage';
import { expectText, getButton, getField } from '../support/controls';
import { inspectScreen } from '../support/inspectScreen';

const createUser = setUpBookListTests();

const LONG_TITLE = 'The Man Who Mistook His Wife for a Hat and Other Clinical Tales';
const BOOKS = [
  { title: LONG_TITLE, author: 'Oliver Sacks' },
  { title: 'Villette', author: 'Charlotte Brontë', lastFoundAt: '2026-03-14T12:00:00Z' },
  { title: 'Emma', author: 'Jane Austen', active: true },
  { title: 'Dune', author: 'Frank Herbert', active: true },
];

async function openBookList() {
  return (await createUser(BOOKS)).openDevice();
}

it('acceptance check 1: a new account sees the empty state and "Searching 0 of 3"', async () => {
  const page = await (await createUser()).openDevice();

  await expectText(page, "Add the books you're hunting for");
  await expectText(page, 'Searching 0 of 3');
  expect(await getButton(page, 'Add').isVisible()).toBe(true);
  await inspectScreen(page, 'book-list-empty');
});

it('acceptance check 8: a book added on the web appears on the phone within 5 s', async () => {
  const user = await createUser();
  const [phone, web] = await Promise.all([user.openDevice(), user.openDevice(DESKTOP_VIEWPORT)]);

  await getField(web, 'Title').fill('Dune');
  await web.keyboard.press('Enter');

  await expect.poll(() => getToggle(phone, 'Dune').isVisible(), { timeout: 5000 }).toBe(true);
});

it('acceptance check 9: a title edited offline reaches the web after reconnecting', async () => {
  const user = await createUser([{ title: 'Dune' }]);
  const [phone, web] = await Promise.all([user.openDevice(), user.openDevice(DESKTOP_VIEWPORT)]);

  await phone.context().setOffline(true);
  await getButton(phone, 'Dune').click();
  await getField(phone, 'Title').fill('Dune Messiah');
  await getButton(phone, 'Save').click();
  await expectText(phone, 'Offline · 1 edit waiting');
  await expectTitles(phone, ['Dune Messiah']);
  await expectTitles(web, ['Dune']);

  await phone.context().setOffline(false);
  await expectTitles(web, ['Dune Messiah']);
});

it('counts the books that are toggled on and off', async () => {
  const page = await openBookList();

  await getToggle(page, 'Villette').click();
  await expectText(page, 'Searching 3 of 3');
  await getToggle(page, 'Dune').click();
  await expectText(page, 'Searching 2 of 3');
});

it('shows the date on which a book was last found', async () => {
  const page = await openBookList();

  await expectText(page, 'Found 14 Mar 2026');
  await inspectScreen(page, 'book-list');
});

it('deletes a swiped book and restores it on Undo', async () => {
  const page = await openBookList();

  await swipeRowLeft(page, 'Emma', 180);
  await expectTitles(page, ['Dune', 'Villette', LONG_TITLE]);
  await getButton(page, 'Undo').click();

  await expectTitles(page, ['Dune', 'Emma', 'Villette', LONG_TITLE]);
  await expectText(page, 'Searching 2 of 3');
});

it('closes a swiped row when it is recycled for another book', async () => {
  const books = Array.from({ length: 60 }, (_, index) => ({ title: `Volume ${index + 1}` }));
  const page = await (await createUser(books)).openDevice();

  await swipeRowLeft(page, 'Volume 59', 180);
  await expectText(page, 'Deleted “Volume 59”');

  const countDistinctOffsets = () =>
    page
      .getByRole('switch')
      .evaluateAll(
        (toggles) => new Set(toggles.map((item) => item.getBoundingClientRect().x)).size,
      );
  await expect.poll(countDistinctOffsets).toBe(1);
});

it('restores a deleted book as paused when its capacity has been taken', async () => {
  const page = await (await createUser([...BOOKS, { title: 'Ubik', active: true }])).openDevice();
  await getButton(page, 'More actions for Ubik').click();
  await inspectScreen(page, 'book-menu');
  await getButton(page, 'Delete').click();
  await expectText(page, 'Searching 2 of 3');

  await getToggle(page, 'Villette').click();
  await expectText(page, 'Searching 3 of 3');
  await getButton(page, 'Undo').click();

  await expectText(page, '“Ubik” is back, but paused');
  expect(await getToggle(page, 'Villette').isChecked()).toBe(true);
});

it('filters the list by state', async () => {
  const page = await openBookList();

  await page.getByRole('radio', { name: 'Searching' }).click();
  await expectTitles(page, ['Dune', 'Emma']);
  await page.getByRole('radio', { name: 'Paused' }).click();
  await expectTitles(page, ['Villette', LONG_TITLE]);
  await page.getByRole('radio', { name: 'Found' }).click();
  await expectTitles(page, ['Villette']);
});

it('keeps the filter and the sort order across a reload', async () => {
  const page = await openBookList();
  await page.getByRole('radio', { name: 'Searching' }).click();
  await getButton(page, 'Sort by').click();
  await inspectScreen(page, 'book-sort');
  await getButton(page, 'Author').click();
  await page.waitForURL(/sort=author/);

  await page.reload();

  await expectTitles(page, ['Emma', 'Dune']);
});

it('offers to add a title that the search does not find', async () => {
  const page = await openBookList();
  await page.getByRole('searchbox').fill('bronte');
  await expectTitles(page, ['Villette']);

  await page.getByRole('searchbox').fill('Shirley');
  await expectText(page, 'No books match');
  await inspectScreen(page, 'book-list-no-results');
  await getButton(page, 'Add this title').click();
  await getButton(page, 'Save').click();

  await expectTitles(page, ['Shirley']);
});
