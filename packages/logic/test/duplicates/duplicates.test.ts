import { describe, expect, it } from 'vitest';
import { findDuplicates, findOwnedLocations, markDuplicates, normalizeTitle } from '../../src';

function createBook(title: string, fields = {}) {
  return { id: title, title, normTitle: normalizeTitle(title), author: null, ...fields };
}

const inventory = {
  libraries: [
    { id: 'home', name: 'Home' },
    { id: 'office', name: 'Office' },
  ],
  shelves: [
    { id: 'hall', libraryId: 'home', name: 'Hall' },
    { id: 'desk', libraryId: 'office', name: 'Desk' },
  ],
  ownedBooks: [
    createBook('Emma', { id: 'hall-copy', shelfId: 'hall' }),
    createBook('EMMA', { id: 'second-hall-copy', shelfId: 'hall' }),
    createBook('Emma', { id: 'desk-copy', shelfId: 'desk' }),
  ],
};
const HALL = { libraryId: 'home', libraryName: 'Home', shelfId: 'hall', shelfName: 'Hall' };
const DESK = { libraryId: 'office', libraryName: 'Office', shelfId: 'desk', shelfName: 'Desk' };

describe('findDuplicates', () => {
  it.each([
    ['The Hobbit', 'hobbit!'],
    ['Les Misérables', 'les miserables'],
    ['Dune', 'Dune (Dune, #1)'],
    ['Dune (Dune, #1)', 'Dune'],
    ['Война и мир', 'ВОЙНА И МИР'],
    ['?', '?'],
  ])('treats %j as a duplicate of %j', (title, storedTitle) => {
    expect(findDuplicates(title, [createBook(storedTitle)])).toHaveLength(1);
  });

  it.each([
    ['Dune', 'Dune Messiah'],
    ['Saga (Saga, #1)', 'Saga (Saga, #10)'],
    ['Война и мир', 'Идиот'],
    ['三体', '活着'],
    ['?', '!'],
    ['', '?'],
  ])('distinguishes %j from %j', (title, storedTitle) => {
    expect(findDuplicates(title, [createBook(storedTitle)])).toEqual([]);
  });
});

describe('findOwnedLocations', () => {
  it('names each library and shelf once', () => {
    expect(findOwnedLocations('emma', inventory)).toEqual([HALL, DESK]);
  });

  it('ignores the copy that is being edited', () => {
    expect(findOwnedLocations('Emma', inventory, 'desk-copy')).toEqual([HALL]);
  });
});

describe('markDuplicates', () => {
  const listedBooks = [createBook('Poems', { author: 'Emily Dickinson' })];

  function getSkipReasons(...entries: object[]) {
    return markDuplicates(entries, listedBooks, inventory).map((entry) => entry.skipReason);
  }

  it.each(['Dickinson, Emily', null])('skips a listed title with the author %j', (author) => {
    expect(getSkipReasons({ title: 'Poems', author })).toEqual([{ code: 'alreadyListed' }]);
  });

  it('keeps a listed title by another author', () => {
    expect(getSkipReasons({ title: 'Poems', author: 'John Keats' })).toEqual([undefined]);
  });

  it('skips the second row of a book', () => {
    const entry = { title: 'Dune', author: null };
    expect(getSkipReasons(entry, entry)).toEqual([undefined, { code: 'repeated' }]);
  });

  it('keeps a book whose earlier row was skipped', () => {
    const entry = { title: 'Dune', author: null };
    const skipReason = { code: 'deleted' };
    expect(getSkipReasons({ ...entry, skipReason }, entry)).toEqual([skipReason, undefined]);
  });

  it('names the shelf of an owned book', () => {
    expect(getSkipReasons({ title: 'Emma (Classics, #4)', author: null })).toEqual([
      { code: 'alreadyOwned', ...HALL },
    ]);
  });
});
