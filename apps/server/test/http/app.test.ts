import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

it('answers /health with 200 when the database is reachable', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(response.status).toBe(200);
});

it('answers an unknown route with 404 in the error format', async () => {
  const response = await fetch(`${server.url}/unknown`, { method: 'POST' });
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({
    error: { code: 'not_found', message: expect.any(String) },
  });
});

it('sets a content security policy that allows no inline code', async () => {
  const response = await fetch(`${server.url}/health`);
  const policy = response.headers.get('Content-Security-Policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/'unsafe-(inline|eval)'/);
});

it('marks API responses as not cacheable', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it('logs the route pattern without the query', async () => {
  await fetch(`${server.url}/health?token=secret-value`);
  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({ route: '/health', status: 200 });
  expect(server.logLines.join('')).not.toContain('secret-value');
});
