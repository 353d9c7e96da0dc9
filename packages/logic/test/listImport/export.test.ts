import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { cleanBookText, exportBookList, readBookListFile } from '../../src';

const OPTIONS = { seed: 1, numRuns: 200 };

const syntax = fc.constantFrom(...'=+-@\'",;| \t\n', 'Title', 'Total', ' by ', '```', '1. ');
const bookText = fc
  .array(fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 8 })
  .map((parts) => cleanBookText(parts.join('')));
const time = fc.integer({ min: 0, max: 4e12 }).map((timeMs) => new Date(timeMs).toISOString());
const bookLists = fc.array(
  fc.record({
    title: bookText.filter((title) => title !== ''),
    author: bookText.map((author) => author || null),
    active: fc.boolean(),
    lastFoundAt: fc.option(time),
  }),
  { minLength: 1 },
);

it('imports an export back unchanged', () => {
  fc.assert(
    fc.property(bookLists, (books) => {
      const { entries } = readBookListFile(Buffer.from(exportBookList(books)));
      const expectedEntries = books.map(({ title, author, active, lastFoundAt }) => ({
        title,
        author,
        isPaused: !active,
        lastFoundAt: lastFoundAt ?? undefined,
      }));
      expect(entries).toEqual(expectedEntries);
    }),
    OPTIONS,
  );
});

it('writes no cell that starts a formula', () => {
  fc.assert(
    fc.property(bookLists, (books) => {
      const cells = Papa.parse<string[]>(exportBookList(books), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    OPTIONS,
  );
});

it('starts no formula in a spreadsheet that splits lines at semicolons', () => {
  const book = { title: 'Dune', author: 'x;=1+1', active: true, lastFoundAt: null };
  expect(exportBookList([book])).toContain("x;'=1+1");
});

it('starts with the byte order mark that Excel needs for UTF-8', () => {
  expect(exportBookList([])).toBe('\uFEFF"Title","Author","Searching","Last Found"\r\n');
});
