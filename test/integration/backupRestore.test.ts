import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createTestAccount } from '../../dev/logins/createTestAccount';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { spawnServerProcess } from '../../dev/server/spawnServerProcess';
import { MemoryDevice } from '../../dev/simulation/MemoryDevice';
import { pullAllRows } from '../../dev/simulation/seedRows';
import { addBook } from '../support/syncClient';

const NEW_EPOCH_ARGUMENTS = ['--import', 'tsx', 'apps/server/src/sync/newEpoch.cli.ts'];

async function createDatabaseUrl(): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startServer(environment: Record<string, string>) {
  const server = await spawnServerProcess(environment);
  onTestFinished(() => server.stop());
  return server;
}

test(
  'after the restore steps in docs/deploy.md, a device returns the edits since the backup',
  { timeout: 180_000 },
  async () => {
    const [originalUrl, restoredUrl] = [await createDatabaseUrl(), await createDatabaseUrl()];
    const { url, stop } = await startServer({ DATABASE_URL: originalUrl });
    const { tokens } = await createTestAccount({ url });
    async function addBookOnNewDevice(title: string) {
      const app = await new MemoryDevice().launchApp({ baseURL: url });
      await app.manager.signIn(tokens);
      await addBook(app, title);
      await app.session.flush();
      return app;
    }

    await addBookOnNewDevice('Before the backup');
    const dump = execFileSync('pg_dump', ['--format=custom', originalUrl]);
    const phone = await addBookOnNewDevice('After the backup');
    await stop();

    execFileSync('pg_restore', ['--no-owner', `--dbname=${restoredUrl}`], { input: dump });
    execFileSync(process.execPath, NEW_EPOCH_ARGUMENTS, { env: { DATABASE_URL: restoredUrl } });
    await startServer({ DATABASE_URL: restoredUrl, PORT: new URL(url).port });
    // The sequence is at the phone's cursor again, so only the epoch reveals the restore.
    await addBookOnNewDevice('After the restore');

    await expect(phone.session.flush()).rejects.toThrow('409');
    await phone.session.flush();
    const titles = (await pullAllRows(url, tokens.accessToken)).map((row) => row.fields.title);
    expect(titles.sort()).toEqual(['After the backup', 'After the restore', 'Before the backup']);
  },
);
