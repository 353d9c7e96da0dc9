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
])('splits %j', (line) => {
  expect(readWantedBooks(line)).toEqual([['Dune', 'Frank Herbert']]);
});

it.each([
  'Stand by Me',
  'Bird by Bird',
  'The House by the Sea',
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
