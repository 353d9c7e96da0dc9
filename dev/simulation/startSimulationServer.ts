import { createServer as createHttpServer } from 'node:http';
import { createServer } from '@spinehound/server/createServer';
import { createRouter } from '@spinehound/server/http/router';
import { createLogger } from '@spinehound/server/logger';
import { parseSettings } from '@spinehound/server/settings';
import { createTemporaryDatabase } from '../server/databases';
import type { WireRequest, WireResponse } from './SimulatedNetwork';

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

/** The production app on its own database, called in process, with a clock that only steps move. */
export async function startSimulationServer() {
  const database = await createTemporaryDatabase();
  const databaseUrl = new URL(database.url);
  // No history crashes PostgreSQL, so waiting for the disk would only slow the run.
  databaseUrl.searchParams.set('options', '-c synchronous_commit=off');
  const settings = parseSettings({ DATABASE_URL: databaseUrl.href, LOG_LEVEL: 'error' });
  const clock = { timeMs: Date.parse('2027-01-01T00:00:00Z'), now: (): number => clock.timeMs };
  const logger = createLogger(settings);
  const server = await createServer({ settings, clock, logger, webAppRoutes: createRouter() });

  async function sendRequest(request: WireRequest): Promise<WireResponse> {
    const { method, path, authorization, body } = request;
    const headers = { Authorization: authorization, 'Content-Type': 'application/json' };
    const response = await server.app.request(path, { method, headers, body });
    return { status: response.status, data: await response.text() };
  }

  async function close(): Promise<void> {
    await server.shutDown(createHttpServer());
    await database.drop();
  }

  return { url: settings.PUBLIC_URL, context: server.context, clock, sendRequest, close };
}
