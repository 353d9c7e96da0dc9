import { HOUR_MS } from '@spinehound/logic';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createErrorHandler } from '../../src/http/errorHandler';
import { limitRequestRate } from '../../src/http/limitRequestRate';
import { createRouter } from '../../src/http/router';

const LIMIT = { name: 'test', maxRequests: 300, windowMs: HOUR_MS };
const BLOCK_SIZE = 100;

let server: Awaited<ReturnType<typeof startTemporaryServer>>;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

/** Each app has its own memory, as a server process does. */
function createLimitedApp() {
  const app = createRouter();
  app.onError(createErrorHandler(server.context.logger));
  app.use('/:userId', (c, next) => {
    c.set('userId', c.req.param('userId'));
    return next();
  });
  app.get('/:userId', limitRequestRate(server.context, LIMIT), (c) => c.body(null));
  return app;
}

async function countAcceptedRequests(app, userId: string): Promise<number> {
  let count = 0;
  while (count < 1000 && (await app.request(`/${userId}`)).status !== 429) count += 1;
  return count;
}

test('requests are refused one block past the limit', async () => {
  expect(await countAcceptedRequests(createLimitedApp(), 'a')).toBe(LIMIT.maxRequests + BLOCK_SIZE);
});

test('a second server accepts only one further block', async () => {
  await countAcceptedRequests(createLimitedApp(), 'b');
  expect(await countAcceptedRequests(createLimitedApp(), 'b')).toBe(BLOCK_SIZE);
});

test('a refused user stays refused within the window', async () => {
  const app = createLimitedApp();
  await countAcceptedRequests(app, 'c');
  expect((await app.request('/c')).status).toBe(429);
});

test('a refusal does not affect another user', async () => {
  const app = createLimitedApp();
  await countAcceptedRequests(app, 'd');
  expect((await app.request('/e')).status).toBe(200);
});

test('a refused user is accepted in the next window', async () => {
  const app = createLimitedApp();
  await countAcceptedRequests(app, 'f');
  await server.clock.advance(LIMIT.windowMs);
  expect((await app.request('/f')).status).toBe(200);
});
