import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { renderDevPage } from './renderDevPage';

export function createIndexRoutes(): Hono {
  const introduction = html`<p>Each page controls one stand-in for an outside service.</p>`;
  return new Hono()
    .get('/', (c) => c.html(renderDevPage('Dev tools', introduction)))
    .get('/style.css', serveStatic({ root: import.meta.dirname, path: 'devPage.css' }));
}
