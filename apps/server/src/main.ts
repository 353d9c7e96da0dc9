import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createServer } from './createServer';
import { describeStartupError } from './describeStartupError';
import { createWebAppRoutes } from './http/webAppRoutes';
import { createBufferedDestination, createLogger } from './logger';
import { WEB_APP_DIRECTORY } from './paths';
import { parseSettings } from './settings';

// Longer than the 60 s idle timeout of common load balancers, so that they close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// After a restart every waiting device reconnects at once.
const CONNECTION_BACKLOG = 4096;

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings, createBufferedDestination());
  const webAppRoutes = createWebAppRoutes(WEB_APP_DIRECTORY);
  const server = await createServer({ settings, logger, clock: Date, webAppRoutes });

  const handleRequest = getRequestListener(server.app.fetch);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  await once(httpServer.listen({ port: settings.PORT, backlog: CONNECTION_BACKLOG }), 'listening');
  logger.info({ url: settings.PUBLIC_URL, port: settings.PORT }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('shutting down');
  await server.shutDown(httpServer);
}

try {
  await runServer();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
