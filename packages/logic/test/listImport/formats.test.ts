import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasSharedData, resolveSharedPath } from '../../../../dev/sharedData';
import { readSkippedRows, readWantedBooks } from './support';

describe('Goodreads', () => {
  const csv = [
    'Book Id,Title,Author,Author l-f,Exclusive Shelf,My Review',
    '1,"Dune Messiah (Dune, #2)",Frank  Herbert,"Herbert, Frank",to-read,',
    '2,Emma,Jane Austen,"Austen, Jane",read,"Witty.\n\nAnd ""long""."',
  ].join('\n');

  it('reads the to-read shelf', () => {
    expect(readWantedBooks(csv)).toEqual([['Dune Messiah (Dune, #2)', 'Frank Herbert']]);
  });

  it('names the shelf of a skipped book', () => {
    expect(readSkippedRows(csv)).toEqual([['Emma', { code: 'otherStatus', status: 'read' }]]);
  });

  it.skipIf(!hasSharedData).each([
    ['goodreads-24-columns.csv', 104],
    ['goodreads-31-columns.csv', 2],
  ])('reads the real export %s (needs the shared data)', (fileName, expectedCount) => {
    const bytes = readFileSync(resolveSharedPath('imports', fileName));
    expect(readWantedBooks(bytes)).toHaveLength(expectedCount);
  });
});

describe('StoryGraph', () => {
  it('reads the to-read status', () => {
    const csv = 'Title,Authors,Read Status\r\nDune,Frank Herbert,to-read\r\nEmma,,read\r\n';
    expect(readWantedBooks(csv)).toEqual([['Dune', 'Frank Herbert']]);
  });

  it("keeps as many of an anthology's authors as fit", () => {
    const authors = Array.from({ length: 30 }, (_, index) => `Author ${index + 10}`);
    const csv = `Title,Authors,Read Status\nStories,"${authors.join(', ')}",to-read`;
    expect(readWantedBooks(csv)).toEqual([['Stories', authors.slice(0, 11).join(', ')]]);
  });
});

describe('LibraryThing', () => {
  const header = 'Book Id\tTitle\tPrimary Author\tCollections\n';

  it('reads the To read and Wishlist collections', () => {
    const rows = '1\tDune\t\tYour library, To read\n2\tEmma\t\tWishlist\n3\tKim\t\tYour library';
    expect(readWantedBooks(header + rows).map(([title]) => title)).toEqual(['Dune', 'Emma']);
  });

  it.each([
    ['Le Guin, Ursula K.', 'Ursula K. Le Guin'],
    ['Miller, Walter M., Jr.', 'Walter M. Miller, Jr.'],
    ['Homer', 'Homer'],
  ])('writes %s as %s', (storedName, expectedName) => {
    const row = `1\tPoems\t${storedName}\tWishlist`;
    expect(readWantedBooks(header + row)).toEqual([['Poems', expectedName]]);
  });

  it('treats quotation marks as text', () => {
    const row = '1\t"A" Is for Alibi\tGrafton, Sue\tWishlist';
    expect(readWantedBooks(header + row)).toEqual([['"A" Is for Alibi', 'Sue Grafton']]);
  });

  it('reads a file that a spreadsheet saved with quoting', () => {
    const row = '1\t"Girl, Interrupted"\t"Kaysen, Susanna"\t"Your library, Wishlist"';
    expect(readWantedBooks(header + row)).toEqual([['Girl, Interrupted', 'Susanna Kaysen']]);
  });
});

it('reads the planned, undeleted books of Openreads', () => {
  const csv = [
    'title,author,status,deleted',
    'Dune,Frank Herbert,planned,false',
    'Emma,Jane Austen,planned,TRUE',
    'Kim,Rudyard Kipling,finished,false',
  ].join('\n');
  expect(readWantedBooks(csv)).toEqual([['Dune', 'Frank Herbert']]);
});

it('reads a Babelio file in Windows-1252', () => {
  const csv =
    '"Titre";"Auteur";"Statut"\n"Émile";"";"Pense-bête"\n"Nana";"";"A lire"\n"Kim";"";"Lu"';
  expect(readWantedBooks(Buffer.from(csv, 'latin1'))).toEqual([
    ['Émile', null],
    ['Nana', null],
  ]);
});

it("decodes Babelio's character references", () => {
  const csv = '"Titre";"Auteur";"Statut"\n"Krakatit";"&#268,apek Karel";"A lire"';
  expect(readWantedBooks(csv)).toEqual([['Krakatit', 'Čapek Karel']]);
});

it('reads every row of Libib, whatever its status', () => {
  const csv = 'item_type,title,creators,status\nbook,Dune,Frank Herbert,Completed';
  expect(readWantedBooks(csv)).toEqual([['Dune', 'Frank Herbert']]);
});
