import { createTemporaryDatabase } from './databases';
import { startDevServer, type DevServerOptions } from './startDevServer';

/** Starts a dev server on its own database, which `close` drops. Logs collect in `logLines`. */
export async function startTemporaryServer(options: Partial<DevServerOptions> = {}) {
  const database = await createTemporaryDatabase();
  const logLines: string[] = [];
  const server = await startDevServer({
    logDestination: { write: (line) => logLines.push(line) },
    ...options,
    environment: { DATABASE_URL: database.url, ...options.environment },
  });

  async function close(): Promise<void> {
    await server.close();
    await database.drop();
  }

  return { ...server, databaseUrl: database.url, logLines, close };
}
