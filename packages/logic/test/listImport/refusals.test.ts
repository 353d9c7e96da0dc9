import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findBookErrors, readBookList } from '../../src';
import { getProblem, readWantedBooks } from './support';

const WINDOWS_1251_TITLE = Buffer.from('c0ede0f2eeece8ff', 'hex');

it.each([
  ['an empty file', 'empty', ' \n'],
  ['a header without rows', 'empty', 'Title,Author\n'],
  ['a workbook', 'archive', Buffer.from('PK\x03\x04\x14\0')],
  ['a PDF', 'binary', '%PDF-1.7\n1 0 obj'],
  ['a picture', 'binary', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['a web page', 'markup', '<!doctype html>\n<title>Sign in</title>'],
  ['JSON', 'markup', '[{"title": "Dune"}]'],
  ['a list of ISBNs', 'noTitles', '9780441013593\n'.repeat(5)],
  ['Windows-1251 text', 'unsupportedEncoding', WINDOWS_1251_TITLE],
  ['misdecoded UTF-8 quotes', 'unsupportedEncoding', Buffer.from('Enderâ€™s Game')],
  ['a table without a header', 'missingTitleColumn', 'Dune,Frank Herbert\nEmma,Jane Austen'],
  ['an empty title column', 'emptyTitleColumn', 'Title,Author\n,Frank Herbert'],
  ['a truncated export', 'missingCells', 'Title,Author,Exclusive Shelf\nDune,Frank Her'],
  ['two title columns', 'repeatedTitleColumn', 'Title,Author,Title\nDune,Frank Herbert,Mr'],
  ['more than 20 MB', 'tooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
  ['millions of empty rows', 'tooManyLines', `Title${'\n'.repeat(2_000_000)}`],
  ['20,001 lines', 'tooManyBooks', 'Dune\n'.repeat(20_001)],
  ['20,001 rows', 'tooManyBooks', `Title\n${'Dune\n'.repeat(20_001)}`],
])('refuses %s as %s', (_description, code, input) => {
  expect(getProblem(input)).toMatchObject({ code });
});

it('accepts 20,000 books', () => {
  expect(readWantedBooks(`Title\n${'Dune\n'.repeat(20_000)}`)).toHaveLength(20_000);
});

it('quotes the first row of a table that has no title column', () => {
  expect(getProblem('Date;Name;Amount\n2026-01-02;Grocer;12,50')).toEqual({
    code: 'missingTitleColumn',
    excerpt: 'Date;Name;Amount',
  });
});

it('names the line of an unclosed quote', () => {
  expect(getProblem('Title,Notes\nDune,"two\nlines"\n"Emma,\nKim,')).toEqual({
    code: 'unclosedQuote',
    lineNumber: 4,
    excerpt: '"Emma,',
  });
});

it('names the line where an unquoted comma shifts the cells', () => {
  expect(getProblem('Title,Author\nDune,\nI, Robot,Isaac Asimov')).toEqual({
    code: 'extraCells',
    lineNumber: 3,
    excerpt: 'I, Robot,Isaac Asimov',
  });
});

it('either refuses arbitrary text or returns only books that the server accepts', () => {
  const syntax = fc.constantFrom('Title', ',', ';', '\t', '"', '\n', ' by ', '- ', '\0', '\uD800');
  const fragments = fc.array(fc.oneof(syntax, fc.string({ unit: 'binary' })), { maxLength: 40 });
  fc.assert(
    fc.property(fragments, (parts) => {
      const text = parts.join('');
      fc.pre(getProblem(text) === null);
      const books = readBookList(text).entries.filter((entry) => !entry.skipReason);
      for (const book of books) expect(findBookErrors(book)).toEqual({});
    }),
    { seed: 1, numRuns: 200 },
  );
});
