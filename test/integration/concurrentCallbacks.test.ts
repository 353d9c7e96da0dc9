import { afterAll, beforeAll, expect, it } from 'vitest';
import { createAdViewer } from '../../dev/adNetwork/createAdViewer';
import { spawnServerProcess } from '../../dev/server/spawnServerProcess';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { getActiveTitles, getBonusCount } from '../support/adViewer';

const CALLBACK_COUNT = 50;

let server, secondServer;

beforeAll(async () => {
  server = await startTemporaryServer();
  secondServer = await spawnServerProcess({
    ...server.adNetwork.environment,
    DATABASE_URL: server.databaseUrl,
  });
});
afterAll(async () => {
  await secondServer.stop();
  await server.close();
});

/** Sends `queries` at once, alternating between the processes, and returns the grant count. */
async function sendConcurrently(queries: string[]) {
  const urls = [server.url, secondServer.url];
  const responses = await Promise.all(
    queries.map((query, index) => fetch(`${urls[index % 2]}/ads/callback?${query}`)),
  );
  expect(responses.map(({ status }) => status)).toEqual(queries.map(() => 200));
  const bodies = await Promise.all(responses.map((response) => response.json()));
  return bodies.filter(({ granted }) => granted).length;
}

it('grants one bonus for 50 concurrent copies of a callback across two processes', async () => {
  const viewer = await createAdViewer(server);
  const query = await viewer.createCallback('Middlemarch');

  expect(await sendConcurrently(Array(CALLBACK_COUNT).fill(query))).toBe(1);
  expect(await getBonusCount(viewer)).toBe(1);
});

it('stops at five bonuses for 50 different concurrent callbacks across two processes', async () => {
  const titles = Array.from({ length: CALLBACK_COUNT }, (_, index) => `Volume ${index}`);
  const viewer = await createAdViewer(server, titles);
  const queries = await Promise.all(titles.map((title) => viewer.createCallback(title)));

  expect(await sendConcurrently(queries)).toBe(5);
  expect(await getBonusCount(viewer)).toBe(5);
  expect(await getActiveTitles(viewer)).toHaveLength(8);
});
