import { serveStatic } from '@hono/node-server/serve-static';
import type { Context, MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { createRouter, type Router } from './router';

/** Vite puts a content hash in the name of every file under /assets/. */
const setCacheHeader: MiddlewareHandler = async (c, next) => {
  await next();
  if (!c.res.ok) return;
  const isHashed = c.req.path.startsWith('/assets/');
  c.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** A path with an extension names a file; any other is a route of the single-page app. */
function isFilePath(c: Context): boolean {
  return c.req.path.includes('.');
}

export function createWebAppRoutes(directory: string): Router {
  const routes = createRouter();
  routes.get(
    '*',
    setCacheHeader,
    serveStatic({ root: directory, precompressed: true }),
    except(isFilePath, serveStatic({ root: directory, path: 'index.html' })),
  );
  return routes;
}
