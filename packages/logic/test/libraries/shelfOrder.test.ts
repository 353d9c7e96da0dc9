import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getNextShelfPosition, groupBooksByShelf, moveShelf, sortShelves } from '../../src';

const shelves = [
  { id: 'hall', libraryId: 'home', position: 0 },
  { id: 'study', libraryId: 'home', position: 4 },
  { id: 'attic', libraryId: 'home', position: 9 },
];

it('sorts shelves with tied positions the same way from any input order', () => {
  const shelf = fc.record({ id: fc.uuid(), position: fc.integer({ min: 0, max: 2 }) });
  fc.assert(
    fc.property(fc.uniqueArray(shelf, { selector: ({ id }) => id }), (tiedShelves) => {
      expect(sortShelves(tiedShelves.toReversed())).toEqual(sortShelves(tiedShelves));
    }),
    { seed: 1 },
  );
});

it('positions the first shelf of a library at 0', () => {
  expect(getNextShelfPosition(shelves, 'office')).toBe(0);
});

it('positions a new shelf after the last one when positions have gaps', () => {
  expect(getNextShelfPosition(shelves, 'home')).toBe(10);
});

it.each([
  { fromIndex: 0, toIndex: 1, expected: { study: 0, hall: 1, attic: 2 } },
  { fromIndex: 2, toIndex: 1, expected: { hall: 0, attic: 1, study: 2 } },
])('writes every position to move index $fromIndex to $toIndex', (testCase) => {
  const changes = moveShelf(shelves, testCase.fromIndex, testCase.toIndex);
  const positions = changes.map(({ entityId, fields }) => [entityId, fields.position]);
  expect(Object.fromEntries(positions)).toEqual(testCase.expected);
});

it('groups books by title under their shelves, and keeps empty shelves', () => {
  const emma = { id: '1', shelfId: 'study', normTitle: 'emma' };
  const dune = { id: '2', shelfId: 'study', normTitle: 'dune' };
  expect(groupBooksByShelf(shelves.toReversed(), [emma, dune])).toMatchObject([
    { id: 'hall', books: [] },
    { id: 'study', books: [dune, emma] },
    { id: 'attic', books: [] },
  ]);
});

it('drops a book whose shelf is not listed', () => {
  const groups = groupBooksByShelf(shelves, [{ id: '1', shelfId: 'cellar', normTitle: 'emma' }]);
  expect(groups.flatMap((group) => group.books)).toEqual([]);
});
