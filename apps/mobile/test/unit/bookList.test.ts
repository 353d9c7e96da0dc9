import { normalizeTitle } from '@spinehound/logic';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createIncrementalSorter,
  SORT_ORDERS,
  sortBooks,
} from '../../src/features/bookList/sortBooks';
import { searchBooks } from '../../src/features/books/searchBooks';
import { createDraftRows } from '../../src/features/listImport/draftRows';

const books = [
  ['The Hobbit', 'J. R. R. Tolkien'],
  ['Jane Eyre', 'Charlotte Brontë'],
  ['Beowulf?', null],
].map(([title, author], index) => ({
  id: String(index),
  title,
  author,
  normTitle: normalizeTitle(title),
  createdAt: new Date(index).toISOString(),
}));

describe('searchBooks', () => {
  it.each([
    ['HOBB', ['The Hobbit']],
    ['bronte jane', ['Jane Eyre']],
    ['hobbit eyre', []],
    ['?', ['Beowulf?']],
    [' ', ['The Hobbit', 'Jane Eyre', 'Beowulf?']],
  ])('finds %j', (query, expectedTitles) => {
    expect(searchBooks(books, query).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('sortBooks', () => {
  it.each([
    ['newest', ['Beowulf?', 'Jane Eyre', 'The Hobbit']],
    ['title', ['Beowulf?', 'The Hobbit', 'Jane Eyre']],
    ['author', ['Jane Eyre', 'The Hobbit', 'Beowulf?']],
  ])('sorts by %s', (sortOrder, expectedTitles) => {
    expect(sortBooks(books, sortOrder).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('createIncrementalSorter', () => {
  const rows = Array.from({ length: 30 }, (_, index) => ({ ...books[index % 3], id: `${index}` }));
  const listVersions = fc.array(fc.shuffledSubarray(rows));

  it.each(SORT_ORDERS)('equals a full sort by %s after any changes', (sortOrder) => {
    fc.assert(
      fc.property(listVersions, (versions) => {
        const expectedLists = versions.map((version) => sortBooks(version, sortOrder));
        expect(versions.map(createIncrementalSorter(sortOrder))).toEqual(expectedLists);
      }),
      { seed: 1 },
    );
  });
});

describe('createDraftRows', () => {
  function getActiveFlags(entries, overrides: [number, boolean][], freeCapacity: number) {
    return createDraftRows(entries, new Map(overrides), freeCapacity).map((row) => row.isActive);
  }

  it('activates the first books that fit', () => {
    expect(getActiveFlags(books, [], 2)).toEqual([true, true, false]);
  });

  it('activates the next book when one is deselected', () => {
    expect(getActiveFlags(books, [[0, false]], 2)).toEqual([false, true, true]);
  });

  it('leaves a book paused that was exported as paused', () => {
    expect(getActiveFlags([{ ...books[0], isPaused: true }], [], 2)).toEqual([false]);
  });
});
