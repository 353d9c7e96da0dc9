import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { renderApiReference } from '../support/renderApiReference';

let server;
let openApiDocument;
beforeAll(async () => {
  server = await startTemporaryServer();
  openApiDocument = await (await fetch(`${server.url}/openapi.json`)).json();
});
afterAll(() => server.close());

it('describes every route in the OpenAPI document', () => {
  const undocumentedRoutes = server.app.routes
    .filter(({ method, path }) => method !== 'ALL' && !/^\/(openapi\.json|\.well-known)/.test(path))
    .filter(
      ({ method, path }) =>
        !openApiDocument.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
    )
    .map(({ method, path }) => `${method} ${path}`);
  expect(undocumentedRoutes).toEqual([]);
});

it('keeps docs/api.md in step with the routes', async () => {
  await expect(renderApiReference(openApiDocument)).toMatchFileSnapshot('../../docs/api.md');
});
