import { readFileSync } from 'node:fs';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { readJson, sendRequest } from '../../../dev/logins/TestAccount';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/startDevServer';
import expected from './fixtures/databaseV1.json';

let database;
let server;
beforeAll(async () => {
  // The dump's tokens, bonus and subscription expire.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(expected.dumpedAt) });
  database = await createTemporaryDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFileSync(new URL('fixtures/databaseV1.sql', import.meta.url), 'utf8'));
  await client.end();
  server = await startDevServer({
    environment: { DATABASE_URL: database.url, LOG_LEVEL: 'silent' },
  });
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function getAsUser(path: string) {
  const { accessToken } = await readJson(
    await sendRequest('POST', `${server.url}/auth/login`, expected.credentials),
  );
  return readJson(
    await fetch(server.url + path, { headers: { Authorization: `Bearer ${accessToken}` } }),
  );
}

it('keeps the tier and bonus stored by release 1.0.0', async () => {
  expect(await getAsUser('/me')).toMatchObject(expected.account);
});

it('keeps the rows and stamps stored by release 1.0.0', async () => {
  expect(await getAsUser('/sync')).toMatchObject({ changes: expected.rows });
});

it('accepts a cursor issued by release 1.0.0', async () => {
  expect(await getAsUser(`/sync?since=${expected.cursor}`)).toMatchObject({ changes: [] });
});

it('accepts a refresh token issued by release 1.0.0', async () => {
  const { refreshToken } = expected;
  expect((await sendRequest('POST', `${server.url}/auth/refresh`, { refreshToken })).status).toBe(
    200,
  );
});

it('opens a share link issued by release 1.0.0', async () => {
  expect(await readJson(await fetch(`${server.url}/shared/${expected.shareToken}`))).toEqual(
    expected.sharedLibrary,
  );
});
