import { matchSpineReads, TitleMatcher } from '@spinehound/logic';
import { createNodeRuntime } from '@spinehound/server/vision/nodeModels';
import { spinesResponseSchema } from '@spinehound/types';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createSpineReader, type Frame, type SpineReader } from '../src';
import {
  BOOK_SIZE,
  drawShelf,
  getBookCentre,
  SHELF_SIZE,
  type DrawnBook,
} from './support/drawShelf';

const DUNE = { title: 'DUNE', author: 'HERBERT' };
const COOKING = { title: 'Italian Cooking', author: 'HAZAN' };

let reader: SpineReader;
beforeAll(async () => {
  reader = await createSpineReader(createNodeRuntime());
});
afterAll(() => reader.dispose());

async function findMatches(frame: Frame, titles: string[]) {
  const books = titles.map((title) => ({ id: title, title }));
  return matchSpineReads(await reader.read(frame, books), new TitleMatcher(books));
}

async function findTitles(books: DrawnBook[], titles: string[]) {
  return (await findMatches(await drawShelf(books), titles)).map(({ title }) => title).sort();
}

describe('reading', () => {
  it('returns one read for each book, with its title and author', async () => {
    const reads = spinesResponseSchema.parse(await reader.read(await drawShelf([DUNE, COOKING])));

    expect(reads.map(({ lines }) => lines).sort()).toEqual([
      ['DUNE', 'HERBERT'],
      ['Italian Cooking', 'HAZAN'],
    ]);
  });

  it.each<[string, DrawnBook]>([
    ['that reads upwards', { title: 'Madame Bovary', layout: 'upward' }],
    ['set in two lines', { title: 'The Remains of the Day', layout: 'twoLines' }],
    ['set across the spine', { title: 'Brave New World', layout: 'crosswise' }],
    ['set letter over letter', { title: 'BELOVED', layout: 'stacked' }],
    ['on a leaning book', { title: 'Middlemarch', x: 400, lean: 20 }],
    ['on a book that lies flat', { title: 'Middlemarch', x: 360, y: 290, lean: -90 }],
    ['on a book that lies upside down', { title: 'Madame Bovary', x: 360, y: 290, lean: 90 }],
    ['with accents', { title: 'Les Misérables' }],
  ])('finds a title %s', async (_, book) => {
    expect(await findTitles([COOKING, book], [book.title])).toEqual([book.title]);
  });

  it('finds a title whose two lines touch, beside its author', async () => {
    const book = { title: 'MALTESE FALCON', author: 'HAMMETT' };
    const titles = [{ id: 'falcon', title: 'The Maltese Falcon', author: 'Dashiell Hammett' }];
    const reads = await reader.read(
      await drawShelf([{ ...book, layout: 'touchingLines' }]),
      titles,
    );

    expect(matchSpineReads(reads, new TitleMatcher(titles))).toHaveLength(1);
  });

  it('finds small titles on a distant shelf', async () => {
    const frame = await drawShelf([DUNE, COOKING], { transform: 'translate(250 400) scale(0.3)' });

    expect(await findMatches(frame, ['Dune', 'Italian Cooking'])).toHaveLength(2);
  });

  it.each(['BGRA', 'ARGB', 'ABGR'] as const)(
    'reads %s pixels as it reads RGBA',
    async (channelOrder) => {
      const frame = await drawShelf([DUNE]);
      const sources = [...channelOrder].map((channel) => 'RGBA'.indexOf(channel));
      const pixels = frame.pixels.map(
        (_, index) => frame.pixels[index - (index % 4) + sources[index % 4]],
      );

      expect(await reader.read({ ...frame, pixels, channelOrder })).toEqual(
        await reader.read(frame),
      );
    },
  );
});

describe('boxes', () => {
  it('cover the whole spine of the matched book', async () => {
    const [{ box }] = await findMatches(await drawShelf([COOKING, { title: 'DUNE' }, COOKING]), [
      'Dune',
    ]);

    expect(box.x + box.w / 2).toBeCloseTo(getBookCentre(1).x, 2);
    expect(box.w).toBeCloseTo(BOOK_SIZE.width / SHELF_SIZE.width, 1.5);
    expect(box.h).toBeCloseTo(BOOK_SIZE.height / SHELF_SIZE.height, 1);
  });

  it('lean with their book', async () => {
    const [{ corners }] = await reader.read(await drawShelf([{ ...COOKING, x: 360, lean: 15 }]));
    const [topLeft, , , bottomLeft] = corners;
    const slope =
      ((topLeft.x - bottomLeft.x) * SHELF_SIZE.width) /
      ((bottomLeft.y - topLeft.y) * SHELF_SIZE.height);

    expect(Math.atan(slope)).toBeCloseTo((15 * Math.PI) / 180, 1.4);
  });
});

describe('false matches', () => {
  it('does not join the words of neighbouring books', async () => {
    expect(await findTitles([{ title: 'SILENT' }, { title: 'SPRING' }], ['Silent Spring'])).toEqual(
      [],
    );
  });

  it('does not join the words of books on two shelves', async () => {
    const books = [
      { title: 'Italian Cooking', author: 'SILENT', x: 300, y: 310 },
      { title: 'SPRING FLOWERS', x: 300, y: 930 },
    ];

    expect(await findTitles(books, ['Silent Spring'])).toEqual([]);
  });

  it('does not take one numeral for another', async () => {
    const books = [{ title: 'HENRY VIII' }, { title: 'RICHARD III', author: 'SHAKESPEARE' }];

    expect(await findTitles(books, ['Henry VII', 'Richard II'])).toEqual([]);
  });

  it('does not replace confident letters', async () => {
    expect(
      await findTitles([{ title: 'DUNK' }, { title: 'DUNEDIN' }, COOKING], ['Dune', 'It']),
    ).toEqual([]);
  });
});

describe('unusual input', () => {
  it.each([
    [1, 1],
    [2048, 3],
    [3, 2048],
    [640, 480],
  ])('finds nothing in a blank %i×%i image', async (width, height) => {
    const pixels = new Uint8Array(width * height * 4).fill(200);

    expect(await reader.read({ pixels, width, height, channelOrder: 'RGBA' })).toEqual([]);
  });

  it('rejects pixels that do not fit the size', async () => {
    const frame: Frame = { pixels: new Uint8Array(10), width: 2, height: 2, channelOrder: 'RGBA' };

    await expect(reader.read(frame)).rejects.toThrow('Expected 2×2×4 bytes of pixels, got 10');
  });

  it('names a model file that is missing', async () => {
    await expect(createSpineReader(createNodeRuntime(import.meta.dirname))).rejects.toThrow(
      /ppocr_keys_v1/,
    );
  });
});
