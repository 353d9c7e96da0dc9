import type { Server as HttpServer } from 'node:http';
import { resolve } from 'node:path';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { createRouter, type Router } from '@spinehound/server/http/router';
import { createServer } from 'vite';

/** Serves the dev entry point of the web app, with hot reloading over `httpServer`. */
export async function createViteRoutes(httpServer: HttpServer): Promise<Router> {
  const vite = await createServer({
    root: resolve(import.meta.dirname, '../web'),
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      // Vite writes the response itself, so the server's isolation headers do not reach it.
      headers: {
        'Cross-Origin-Opener-Policy': 'same-origin',
        'Cross-Origin-Embedder-Policy': 'require-corp',
      },
    },
  });
  const routes = createRouter();
  routes.get('*', (c) => {
    vite.middlewares(c.env.incoming, c.env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  return routes;
}
