import { expect, it } from 'vitest';
import { readBookList } from '../../src';
import { readSkippedRows, readWantedBooks } from './support';

it.each([
  'Dune by Frank Herbert',
  'Dune, by Frank Herbert',
  'Dune -- Frank Herbert',
  'Dune – Frank Herbert',
  'Dune - By Frank Herbert',
  'Dune\tFrank Herbert',
  'Dune\u00A0by\u00A0Frank\u00A0Herbert',
  '  - Dune by Frank Herbert',
  '•Dune by Frank Herbert',
  '12. Dune by Frank Herbert',
  '3)\tDune by Frank Herbert',
  '- [x] Dune by Frank Herbert',
  '☐ Dune by Frank Herbert',
  '**Dune** by Frank Herbert',
  '“Dune” by Frank Herbert',
  '[Dune](https://example.com/dune) by Frank Herbert',
  'Dune—Frank Herbert',
  'Dune--Frank Herbert',
  '-Dune by Frank Herbert',
  '*Dune by Frank Herbert',
  'b) Dune by Frank Herbert',
  '2.) Dune by Frank Herbert',
  'o\tDune by Frank Herbert',
  '\uF0B7\tDune by Frank Herbert',
  '📚 Dune by Frank Herbert',
  '‘Dune’ by Frank Herbert',
  'Dune, written by Frank Herbert',
  'Dune -- Frank Herbert -- first edition',
  'Dune - Frank Herbert - 1965',
  'Dune by Frank Herbert - hardback only',
  'Dune by Frank Herbert (recommended by Sam)',
  'Dune by Frank Herbert, illustrated by Sam Weber',
  'Dune by Frank Herbert https://example.com/dune',
])('splits %j', (line) => {
  expect(readWantedBooks(line)).toEqual([['Dune', 'Frank Herbert']]);
});

it.each([
  'Stand by Me',
  'Bird by Bird',
  'Bird by Bird: Some Instructions on Writing and Life',
  'Bound by Honor (Born in Blood, #1)',
  'Counting by 7s',
  'Live by Night',
  'The House by the Sea',
  "'Salem's Lot",
  '2001: A Space Odyssey',
  'Slaughterhouse-Five',
  '1984',
  '20,000 Leagues Under the Sea',
  '4.50 from Paddington',
  '#Girlboss',
  'Bell, Book, and Candle',
  'Beowulf (translated by Seamus Heaney)',
])('keeps %j whole', (line) => {
  expect(readWantedBooks(line)).toEqual([[line, null]]);
});

it.each(['Death by Water by Kenzaburō Ōe', 'Death by Water - Kenzaburō Ōe'])(
  'splits %j at the last separator',
  (line) => {
    expect(readWantedBooks(line)).toEqual([['Death by Water', 'Kenzaburō Ōe']]);
  },
);

it.each([
  ['I Am Ozzy', 'Ozzy Osbourne'],
  ['Winnie-the-Pooh', 'A. A. Milne'],
  ['The Art of Happiness', 'The Dalai Lama'],
  ['The Odyssey', 'Homer (translated by Emily Wilson)'],
])('splits "%s by %s"', (title, author) => {
  expect(readWantedBooks(`${title} by ${author}`)).toEqual([[title, author]]);
});

it.each(['1 Dune\n2 Emma', '1 - Dune\n2 - Emma', '#1: Dune\n#2: Emma', '01\tDune\n02\tEmma'])(
  'removes the item numbers of %j',
  (text) => {
    expect(readWantedBooks(text).map(([title]) => title)).toEqual(['Dune', 'Emma']);
  },
);

it('keeps leading numbers that do not count up from 1', () => {
  const titles = ['1 Dead in Attic', '12 Rules for Life', '13 Reasons Why'];
  expect(readWantedBooks(titles.join('\n')).map(([title]) => title)).toEqual(titles);
});

it.each(['Books to buy', 'My TBR list 2027 📚', 'Title -- Author', 'Titles:', 'Titles\n------'])(
  'skips the first line %j',
  (heading) => {
    const text = `${heading}\n- Dune by Frank Herbert`;
    expect(readWantedBooks(text)).toEqual([['Dune', 'Frank Herbert']]);
  },
);

it('keeps the unsplit text, so that a wrong split can be undone', () => {
  const [entry] = readBookList('- Surprised by Joy').entries;
  expect(entry.unsplitText).toBe('Surprised by Joy');
});

it('skips headings', () => {
  const skippedRows = readSkippedRows(
    'Novels\n======\nDune\n\n---\n## Poetry\nAriel\nPlays:\nMedea',
  );
  expect(skippedRows.map(([title]) => title)).toEqual(['Novels', 'Poetry', 'Plays:']);
});

it('does not mistake the commas of series for columns', () => {
  const lines = [1, 2, 3, 4, 5].map((volume) => `Saga (Saga, #${volume})`);
  expect(readWantedBooks(lines.join('\n'))).toHaveLength(5);
});
