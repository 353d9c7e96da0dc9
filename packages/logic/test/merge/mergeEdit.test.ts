import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatStamp, getWinningStamp, hideDeletedContents, mergeEdit } from '../../src';

function createUpdate(timeMs: number, fields: object, entity = 'wantedBook') {
  return { entity, entityId: 'row', updatedAt: formatStamp(timeMs), fields };
}

const book = mergeEdit(undefined, createUpdate(0, { title: 'Dune' }));
const fieldsArbitrary = fc.record(
  {
    title: fc.constantFrom('Emma', 'The Hobbit'),
    author: fc.constantFrom(null, 'Austen', 'null'),
    active: fc.boolean(),
    deleted: fc.boolean(),
  },
  { requiredKeys: [] },
);
const updatesArbitrary = fc.array(
  fc.tuple(fc.nat(3), fieldsArbitrary).map(([timeMs, fields]) => createUpdate(timeMs, fields)),
);

test('the result does not depend on the order of the edits, even at equal stamps', () => {
  const property = fc.property(updatesArbitrary, (updates) => {
    expect(updates.reduceRight(mergeEdit, book)).toEqual(updates.reduce(mergeEdit, book));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('merging the same edits again changes nothing', () => {
  const property = fc.property(updatesArbitrary, (updates) => {
    const row = updates.reduce(mergeEdit, book);
    expect(updates.reduce(mergeEdit, row)).toEqual(row);
  });
  fc.assert(property, { seed: 1 });
});

test('an edit with the winning stamp replaces the values, however slow the clock is', () => {
  const property = fc.property(updatesArbitrary, fieldsArbitrary, (updates, fields) => {
    const row = updates.reduce(mergeEdit, book);
    const timeMs = Date.parse(getWinningStamp(row, fields, formatStamp(0)));
    expect(mergeEdit(row, createUpdate(timeMs, fields)).fields).toMatchObject({ ...fields });
  });
  fc.assert(property, { seed: 1 });
});

test('undoing the deletion of a library does not revive its share link', () => {
  const library = [
    createUpdate(1, { name: 'Home', shared: true, shareToken: 'token' }, 'library'),
    createUpdate(2, { deleted: true }, 'library'),
    createUpdate(3, { deleted: false }, 'library'),
  ].reduce(mergeEdit, undefined);
  expect(library.fields).toMatchObject({ deleted: false, shared: false, shareToken: null });
});

test('the shelves and books of a deleted library are hidden', () => {
  const shelves = [
    { id: 'hall', libraryId: 'home' },
    { id: 'desk', libraryId: 'deleted' },
  ];
  const ownedBooks = [{ shelfId: 'hall' }, { shelfId: 'desk' }];
  expect(hideDeletedContents([{ id: 'home' }], { shelves, ownedBooks })).toEqual({
    shelves: [shelves[0]],
    ownedBooks: [ownedBooks[0]],
  });
});
