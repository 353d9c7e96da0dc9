import { describe, expect, it } from 'vitest';
import { readSkippedRows, readWantedBooks } from './support';

const ROWS = '"I, Robot",Isaac Asimov\nÉmile,Rousseau';
const CLEAN_CSV = `Title,Author\n${ROWS}`;
const EXPECTED_BOOKS = [
  ['I, Robot', 'Isaac Asimov'],
  ['Émile', 'Rousseau'],
];

describe('a spreadsheet reads like a clean CSV file when it has', () => {
  it.each([
    ['semicolons', 'Title;Author\nI, Robot;Isaac Asimov\nÉmile;Rousseau'],
    ['tabs', 'Title\tAuthor\n"I, Robot"\tIsaac Asimov\nÉmile\tRousseau'],
    ['Markdown', '|Title|Author|\n|---|:--|\n| I, Robot | Isaac Asimov |\n| Émile | Rousseau |'],
    ['spaces after delimiters', 'Author, Title\nIsaac Asimov, "I, Robot"\nRousseau, Émile'],
    ['another letter case', ` TITLE ,author \n${ROWS}`],
    ['other column names', `Book,Author(s)\n${ROWS}`],
    ['a title above the header', `Books,\n,\n${CLEAN_CSV}`],
    ["Excel's delimiter line", `sep=,\n${CLEAN_CSV}`],
    ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n,\n \n')}\n,\n`],
    ['a repeated header', `Title,Author\n${CLEAN_CSV}`],
    ['a total row', `${CLEAN_CSV}\nTotal,2`],
    ['trailing delimiters', `Title,Author\n${ROWS},,`],
    ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\n\`\`\``],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00A0')],
    ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_CSV}`)],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ])('%s', (_variant, input) => {
    expect(readWantedBooks(input)).toEqual(EXPECTED_BOOKS);
  });
});

it('keeps the commas in a table of one column', () => {
  expect(readWantedBooks('Title\nI, Robot\n"Eat, Pray, Love"')).toEqual([
    ['I, Robot', null],
    ['Eat, Pray, Love', null],
  ]);
});

it('does not split the titles in a table of one column', () => {
  expect(readWantedBooks('Title\nSurprised by Joy\nEmma')).toEqual([
    ['Surprised by Joy', null],
    ['Emma', null],
  ]);
});

it('reports the lines above the header', () => {
  expect(readSkippedRows(`My wish list,\n${CLEAN_CSV}`)).toEqual([
    ['My wish list', { code: 'heading' }],
  ]);
});

it.each([
  ['titleMissing', ',Jane Austen'],
  ['titleTooLong', `${'x'.repeat(201)},`],
  ['authorTooLong', `Emma,${'x'.repeat(121)}`],
])('skips a row with %s', (code, row) => {
  expect(readSkippedRows(`${CLEAN_CSV}\n${row}`)).toEqual([[expect.any(String), { code }]]);
});
