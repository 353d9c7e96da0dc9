import { HOUR_MS } from '@spinehound/logic';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { generateCredentials } from '../../../../dev/logins/createTestAccount';
import { sendRequest } from '../../../../dev/logins/TestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { expectApiError } from '../../../../test/support/expectApiError';
import { AUTH_RATE_LIMITS } from '../../src/auth/rateLimits';
import { enforceRateLimit } from '../../src/rateLimit/rateLimit';

const LIMIT = { name: 'test', maxRequests: 3, windowMs: HOUR_MS };

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

async function countAllowedRequests(subject: string, requestCount: number, limit = LIMIT) {
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, () => enforceRateLimit(server.context, limit, subject)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

it('allows exactly maxRequests of many concurrent requests', async () => {
  expect(await countAllowedRequests('concurrent', 20)).toBe(3);
});

it('counts each subject separately', async () => {
  await countAllowedRequests('first', 5);
  expect(await countAllowedRequests('second', 5)).toBe(3);
});

it('starts a new window on time, despite refused requests in the old one', async () => {
  await countAllowedRequests('window', 3);
  await server.clock.advance(HOUR_MS / 2);
  expect(await countAllowedRequests('window', 5)).toBe(0);
  await server.clock.advance(HOUR_MS / 2);
  expect(await countAllowedRequests('window', 5)).toBe(3);
});

it.each([
  ['/auth/signup', AUTH_RATE_LIMITS.signUpByAddress, generateCredentials()],
  ['/auth/login', AUTH_RATE_LIMITS.loginByAddress, generateCredentials()],
  ['/auth/reset', AUTH_RATE_LIMITS.resetByAddress, { email: 'reader@example.com' }],
  [
    '/auth/platform/start',
    AUTH_RATE_LIMITS.platformByAddress,
    { provider: 'apple', client: 'web' },
  ],
])(
  'answers %s with 429 and Retry-After past the client address limit',
  async (path, limit, body) => {
    await countAllowedRequests('127.0.0.1', limit.maxRequests, limit);
    const response = await sendRequest('POST', server.url + path, body);
    await expectApiError(response, 429, 'rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  },
);
