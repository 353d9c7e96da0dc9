import { spawnSync } from 'node:child_process';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { createTestAccount } from '../../dev/logins/createTestAccount';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { spawnServerProcess } from '../../dev/server/spawnServerProcess';
import { startDevServer } from '../../dev/server/startDevServer';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';

async function createEnvironment() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

function runServerToExit(env) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env,
    encoding: 'utf8',
  });
}

it('migrates an empty database when four servers start together', async () => {
  const environment = { ...(await createEnvironment()), LOG_LEVEL: 'silent' };
  const servers = await Promise.all(
    Array.from({ length: 4 }, () => startDevServer({ environment })),
  );
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));
  for (const server of servers) {
    expect(await (await createTestAccount(server)).getAccount()).toMatchObject({ tier: 'free' });
  }
});

it('answers 503 while the dev server is starting', async () => {
  let earlyResponse;
  const server = await startTemporaryServer({
    async createWebAppRoutes(httpServer) {
      earlyResponse = await fetch(`http://127.0.0.1:${httpServer.address().port}/health`);
    },
  });
  onTestFinished(server.close);
  expect(earlyResponse.status).toBe(503);
});

it('answers a waiting long poll and exits with 0 on SIGTERM', async () => {
  const server = await spawnServerProcess(await createEnvironment());
  const account = await createTestAccount(server);
  const { cursor } = await account.requestJson('GET', '/sync');
  const longPoll = account.request('GET', `/sync?since=${cursor}&wait=55`);
  // Sent after the long poll, so the server has accepted that one when this is answered.
  await createTestAccount(server);

  await server.stop();
  expect((await longPoll).status).toBe(200);
  expect(server.child.exitCode).toBe(0);
});

it('names each invalid setting and exits with 1', () => {
  const { status, stderr } = runServerToExit({ PORT: 'eighty' });
  expect(stderr).toMatch(/DATABASE_URL[^]*PORT/);
  expect(status).toBe(1);
});

it('says what to set when PostgreSQL is unreachable', async () => {
  const { stderr } = runServerToExit({
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${await getPort()}/none`,
  });
  expect(stderr).toMatch(/Cannot use PostgreSQL[^]*DATABASE_URL/);
  expect(stderr).not.toContain('secret');
});
