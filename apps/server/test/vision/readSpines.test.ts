import { matchSpineReads, TitleMatcher } from '@spinehound/logic';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { postPhoto } from '../../../../dev/photoScan/postPhoto';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { seedWantedBooks } from '../../../../dev/simulation/seedRows';
import { expectApiError } from '../../../../test/support/expectApiError';
import {
  createBlankImage,
  createShelfPhoto,
  cropShelf,
  EXIF_ORIENTATIONS,
  TITLE_CENTERS,
} from '../../../../test/support/shelfPhotos';
import { loadActiveTitles } from '../../src/vision/loadActiveTitles';

const ACTIVE_TITLES = ['Beloved', 'Dune', 'Emma'];
const matcher = new TitleMatcher(ACTIVE_TITLES.map((title) => ({ id: title, title })));

let server, account;
beforeAll(async () => {
  server = await startTemporaryServer();
  account = await insertTestAccount(server);
  await seedWantedBooks(server.url, account.tokens.accessToken, [
    ...ACTIVE_TITLES.map((title) => ({ title, active: true })),
    { title: 'The Hobbit', active: false },
  ]);
});
afterAll(() => server.close());

async function matchPhoto(bytes) {
  const response = await postPhoto(account, bytes);
  expect(response.status).toBe(200);
  return matchSpineReads(await response.json(), matcher);
}

describe('reading', () => {
  it.each(EXIF_ORIENTATIONS)(
    'gives the same matches, with boxes in place, for EXIF orientation %i',
    async (orientation) => {
      const matches = await matchPhoto(await createShelfPhoto(orientation));
      expect(matches.map(({ title }) => title).sort()).toEqual(['Dune', 'Emma']);
      for (const { title, box } of matches) {
        const titleCenter = TITLE_CENTERS[title];
        expect(box.x + box.w / 2).toBeCloseTo(titleCenter.x, 1);
        expect(box.w).toBeLessThan(0.35);
        expect(box.y).toBeLessThan(titleCenter.y);
        expect(box.y + box.h).toBeGreaterThan(titleCenter.y);
      }
    },
  );

  it.each(['png', 'webp'])('reads a %s file', async (format) => {
    const matches = await matchPhoto(await cropShelf().toFormat(format).toBuffer());
    expect(matches.map(({ title }) => title).sort()).toEqual(['Dune', 'Emma']);
  });

  it.each([
    [1, 1],
    [2048, 2],
  ])('finds no spines in a blank image of %i × %i px', async (width, height) => {
    const response = await postPhoto(
      account,
      await createBlankImage(width, height).png().toBuffer(),
    );
    expect(await response.json()).toEqual([]);
  });

  it("gives the reader only the user's active titles", async () => {
    const titles = await loadActiveTitles(server.context.db, account.id);
    expect(titles.map(({ title }) => title).sort()).toEqual(ACTIVE_TITLES);
  });

  it('logs nothing that it read', async () => {
    await matchPhoto(await createShelfPhoto());
    expect(server.logLines.join('')).not.toMatch(/dune|herbert/i);
  });
});

describe('refusals', () => {
  it('refuses a request without an access token', async () => {
    const response = await fetch(`${server.url}/vision/spines`, { method: 'POST', body: 'x' });
    expect(response.status).toBe(401);
  });

  it.each([
    ['an empty body', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('not an image')],
    ['a GIF', () => createBlankImage(8, 8).gif().toBuffer()],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated JPEG', async () => (await createShelfPhoto()).subarray(0, 5000)],
    ['a truncated PNG', async () => (await cropShelf().png().toBuffer()).subarray(0, 5000)],
  ])('refuses %s', async (_description, createBody) => {
    await expectApiError(await postPhoto(account, await createBody()), 400, 'invalid_image');
  });

  it.each(['jpeg', 'png', 'webp'])('refuses a %s file over 2048 px', async (format) => {
    const bytes = await createBlankImage(8, 2049).toFormat(format).toBuffer();
    await expectApiError(await postPhoto(account, bytes), 413, 'image_too_large');
  });

  it('refuses an oversized image from its header alone', async () => {
    const header = (await createBlankImage(4000, 8).png().toBuffer()).subarray(0, 33);
    await expectApiError(await postPhoto(account, header), 413, 'image_too_large');
  });

  it('refuses a body over 10 MB', async () => {
    const bytes = Buffer.alloc(10 * 1024 * 1024 + 1);
    await expectApiError(await postPhoto(account, bytes), 413, 'body_too_large');
  });
});
