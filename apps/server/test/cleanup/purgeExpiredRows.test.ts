import { HOUR_MS } from '@spinehound/logic';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { startPlatformSignIn } from '../../../../test/support/authorizeWithProvider';
import { resetCodes } from '../../src/auth/password/schema';
import { platformAttempts } from '../../src/auth/platform/schema';
import { tokenPairs } from '../../src/auth/tokens/schema';
import { purgeExpiredRows } from '../../src/cleanup/purgeExpiredRows';
import { rateLimitCounters } from '../../src/rateLimit/schema';

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

async function countRows() {
  const { db } = server.context;
  return {
    attempts: await db.$count(platformAttempts),
    codes: await db.$count(resetCodes),
    counters: await db.$count(rateLimitCounters),
    tokens: await db.$count(tokenPairs),
  };
}

it('deletes expired rows and keeps unexpired ones', async () => {
  const account = await insertTestAccount(server);
  await account.request('POST', '/auth/reset', { email: account.email });
  await startPlatformSignIn(server.url, 'google');
  expect(await countRows()).toEqual({ attempts: 1, codes: 1, counters: 3, tokens: 1 });

  await server.clock.advance(HOUR_MS);
  await purgeExpiredRows(server.context);

  expect(await countRows()).toEqual({ attempts: 0, codes: 0, counters: 0, tokens: 1 });
});
