import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createServer, type ServerAdapters } from '@spinehound/server/createServer';
import { createRouter, type Router } from '@spinehound/server/http/router';
import { createLogger } from '@spinehound/server/logger';
import { parseSettings, type Environment } from '@spinehound/server/settings';
import type { DestinationStream } from 'pino';
import { startAdNetwork } from '../adNetwork/startAdNetwork';
import { createClockRoutes } from '../clock/createClockRoutes';
import { startMailbox } from '../mailbox/startMailbox';
import { startSignInProvider } from '../signInProvider/startSignInProvider';
import { startStore } from '../store/startStore';
import { createIndexRoutes } from './createIndexRoutes';
import type { StandIn } from './StandIn';
import { TestClock } from './TestClock';

export interface DevServerOptions {
  /** Must hold `DATABASE_URL`. Overrides the settings of the stand-ins. */
  environment: Environment;
  /** Defaults to a free port. */
  port?: number;
  logDestination?: DestinationStream;
  createWebAppRoutes?: (httpServer: HttpServer) => Router | Promise<Router>;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the production server on loopback with a stand-in for every outside service. */
export async function startDevServer(options: DevServerOptions) {
  // The stand-ins need the port, so the server listens before it can handle requests.
  let handleRequest = getRequestListener(
    () => new Response('Starting…', { status: 503, headers: { Refresh: '1' } }),
  );
  const httpServer = createHttpServer(
    { keepAliveTimeout: 65_000 },
    (request, response) => void handleRequest(request, response),
  );
  await once(httpServer.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const url = `http://localhost:${(httpServer.address() as AddressInfo).port}`;

  const clock = new TestClock();
  const standIns = {
    mailbox: await startMailbox({ url, clock }),
    signInProvider: await startSignInProvider({ url, clock }),
    adNetwork: await startAdNetwork({ url, clock }),
    store: await startStore({ url, clock }),
  };

  const app = createRouter();
  const environment: Environment = { PUBLIC_URL: url };
  const adapters: ServerAdapters = {};
  for (const standIn of Object.values<StandIn>(standIns)) {
    Object.assign(environment, standIn.environment);
    Object.assign(adapters, standIn.adapters);
    if (standIn.routes) app.route('/dev', standIn.routes);
  }

  const settings = parseSettings({ ...environment, ...options.environment });
  const logger = createLogger(settings, options.logDestination);
  const webAppRoutes = (await options.createWebAppRoutes?.(httpServer)) ?? createRouter();
  const server = await createServer({ settings, clock, logger, adapters, webAppRoutes });

  app.route('/dev', createClockRoutes(server.context, clock));
  app.route('/dev', createIndexRoutes());
  app.all('*', (c) => server.app.fetch(c.req.raw, c.env));
  handleRequest = getRequestListener(app.fetch);

  async function close(): Promise<void> {
    await server.shutDown(httpServer);
    for (const standIn of Object.values<StandIn>(standIns)) await standIn.close?.();
  }

  return { url, clock, app: server.app, context: server.context, ...standIns, close };
}
