import { createNodeRuntime } from '@spinehound/server/vision/nodeModels';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createLiveScanner,
  FRAME_INTERVAL_MS,
  type LiveScanResult,
  type LiveScanner,
} from '../src';
import {
  drawShelf,
  getBookCentre,
  SHELF_SIZE,
  type DrawnBook,
  type View,
} from './support/drawShelf';
import { LineBudget } from './support/LineBudget';

const [COOKING, DUNE, EMMA] = [
  { title: 'Italian Cooking', author: 'HAZAN' },
  { title: 'DUNE', author: 'HERBERT' },
  { title: 'EMMA', author: 'AUSTEN' },
];
const SHELF = [COOKING, DUNE, EMMA];

const budget = new LineBudget(0);
let scanner: LiveScanner;
let timestampMs = 0;

beforeAll(async () => {
  scanner = await createLiveScanner(createNodeRuntime(), budget);
});
beforeEach(async () => {
  budget.lineCount = 12;
  await scanner.reset();
  await scanner.setTitles([
    { id: 'dune', title: 'Dune' },
    { id: 'it', title: 'It' },
  ]);
});
afterAll(() => scanner.dispose());

async function pushFrames(
  frameCount: number,
  books: DrawnBook[],
  view?: View,
): Promise<LiveScanResult> {
  const frame = await drawShelf(books, view);
  const pushFrame = () => scanner.push(frame, (timestampMs += FRAME_INTERVAL_MS));
  for (let index = 1; index < frameCount; index++) await pushFrame();
  return pushFrame();
}

const getMatched = ({ spines }: LiveScanResult) => spines.filter(({ match }) => match);
const getTitles = (result: LiveScanResult) => getMatched(result).map(({ match }) => match.title);

describe('matches', () => {
  it('are not shown on the first frame', async () => {
    const result = await pushFrames(1, SHELF);

    expect(result.spines).toContainEqual(
      expect.objectContaining({ text: 'DUNE HERBERT', match: null }),
    );
  });

  it('are shown on the second frame', async () => {
    expect(getTitles(await pushFrames(2, SHELF))).toEqual(['Dune']);
  });

  it('are not shown for a book that another replaced after one frame', async () => {
    await pushFrames(1, SHELF);

    expect(getTitles(await pushFrames(1, [COOKING, { ...DUNE, title: 'JAZZ' }, EMMA]))).toEqual([]);
  });

  it('disappear within three seconds when one letter of the spine changes', async () => {
    await pushFrames(2, SHELF);

    expect(getTitles(await pushFrames(10, [COOKING, { ...DUNE, title: 'JUNE' }, EMMA]))).toEqual(
      [],
    );
  });

  it('disappear at once for a title that is no longer wanted', async () => {
    await pushFrames(2, SHELF);
    await scanner.setTitles([]);

    expect(getTitles(await pushFrames(1, SHELF))).toEqual([]);
  });

  it("are not shown for a word that the frame's border cuts short", async () => {
    const view = { transform: 'translate(0 700)' };

    expect(getTitles(await pushFrames(3, [COOKING, { title: 'DUNEDIN' }, EMMA], view))).toEqual([]);
  });

  it('are not shown for words set across neighbouring spines', async () => {
    await scanner.setTitles([{ id: 'spring', title: 'Silent Spring' }]);
    const books = ['SILENT', 'SPRING', 'DARK', 'MATTER'].map((title) => ({
      title,
      layout: 'crosswise' as const,
    }));

    expect(getTitles(await pushFrames(4, books))).toEqual([]);
  });

  it('disappear when the camera turns away', async () => {
    await pushFrames(2, SHELF);

    expect((await pushFrames(2, [])).spines).toEqual([]);
  });

  it('follow a change of the titles', async () => {
    await pushFrames(2, SHELF);
    await scanner.setTitles([{ id: 'emma', title: 'Emma' }]);

    expect(getTitles(await pushFrames(2, SHELF))).toEqual(['Emma']);
  });

  it('appear when a book is put into a still image', async () => {
    await pushFrames(4, [COOKING, EMMA]);

    expect(getTitles(await pushFrames(2, [COOKING, EMMA, DUNE]))).toEqual(['Dune']);
  });

  it('appear when a still image comes into focus', async () => {
    for (const blurSigma of [12, 11, 10, 9]) await pushFrames(1, SHELF, { blurSigma });

    expect(getTitles(await pushFrames(2, SHELF))).toEqual(['Dune']);
  });
});

describe('a moving camera', () => {
  it.each([
    ['pans', 'translate(90 -40)', 90],
    ['moves closer', 'translate(244 640) scale(1.08) translate(-244 -640)', 0],
    ['tilts', 'rotate(3 244 640)', 0],
  ])("keeps a book's id and box when it %s", async (_, transform, shiftX) => {
    const [before] = getMatched(await pushFrames(2, SHELF));
    budget.lineCount = 1;
    const [{ id, box }] = getMatched(await pushFrames(1, SHELF, { transform }));

    expect(id).toBe(before.id);
    expect(box.x + box.w / 2).toBeCloseTo(getBookCentre(1).x + shiftX / SHELF_SIZE.width, 1.7);
  });

  it('counts each book once', async () => {
    for (const shiftX of [0, 50, 100])
      await pushFrames(1, SHELF, { transform: `translate(${shiftX})` });

    expect((await pushFrames(1, SHELF, { transform: 'translate(150)' })).readCount).toBe(3);
  });

  it('finds a book on a device that manages one task a frame', async () => {
    budget.lineCount = 1;
    const titles: string[] = [];
    for (let shiftX = 500; shiftX > -100; shiftX -= 60) {
      titles.push(...getTitles(await pushFrames(1, SHELF, { transform: `translate(${shiftX})` })));
    }

    expect(titles).toContain('Dune');
  });
});

describe('a still image', () => {
  it.each([
    ['a shelf', SHELF],
    ['a blank wall', []],
  ])('of %s runs no network once it is read', async (_, books) => {
    await pushFrames(5, books);

    expect(budget.spentCount).toBe(0);
  });
});

describe('hints', () => {
  it('are absent for a good view', async () => {
    expect((await pushFrames(4, SHELF)).hint).toBeNull();
  });

  it('say when it is too dark', async () => {
    expect((await pushFrames(4, SHELF, { brightness: 0.15 })).hint).toBe('too-dark');
  });

  it('say when the books are too far away', async () => {
    const transform = 'translate(250 400) scale(0.2)';

    expect((await pushFrames(4, [...SHELF, COOKING, EMMA], { transform })).hint).toBe(
      'move-closer',
    );
  });

  it('say when the camera moves too fast', async () => {
    for (const shiftX of [400, 200, 0])
      await pushFrames(1, SHELF, { transform: `translate(${shiftX})` });

    expect((await pushFrames(1, SHELF, { transform: 'translate(200)' })).hint).toBe('slow-down');
  });
});

it('returns results that can cross a worker boundary', async () => {
  const result = await pushFrames(2, SHELF);

  expect(structuredClone(result)).toEqual(result);
});
