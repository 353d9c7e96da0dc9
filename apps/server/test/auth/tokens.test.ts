import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spinehound/logic';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import { readJson } from '../../../../dev/logins/TestAccount';

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

async function rotateTokens(tokens) {
  return readJson(await auth.refreshTokens(tokens));
}

describe('access tokens', () => {
  it('are required', async () => {
    await expectApiError(await fetch(`${server.url}/me`), 401, 'unauthorized');
  });

  it('expire after 15 minutes', async () => {
    const { tokens } = await insertTestAccount(server);
    await server.clock.advance(15 * MINUTE_MS);
    await expectApiError(await auth.getAccount(tokens), 401, 'unauthorized');
  });

  it('cannot be replaced by a refresh token', async () => {
    const { tokens } = await insertTestAccount(server);
    const response = await auth.getAccount({ accessToken: tokens.refreshToken });
    await expectApiError(response, 401, 'unauthorized');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new, working pair', async () => {
    const { tokens } = await insertTestAccount(server);
    const newTokens = await rotateTokens(tokens);
    expect(newTokens.refreshToken).not.toBe(tokens.refreshToken);
    expect((await auth.getAccount(newTokens)).status).toBe(200);
  });

  it('accepts a retry an hour after a lost response', async () => {
    const { tokens } = await insertTestAccount(server);
    await rotateTokens(tokens);
    await server.clock.advance(HOUR_MS);
    expect((await auth.refreshTokens(tokens)).status).toBe(200);
  });

  it('refuses a token once a successor has been exchanged', async () => {
    const { tokens } = await insertTestAccount(server);
    await rotateTokens(await rotateTokens(tokens));
    await expectApiError(await auth.refreshTokens(tokens), 401, 'invalid_refresh_token');
  });

  it('keeps the session when a delayed request replays a revoked token', async () => {
    const { tokens } = await insertTestAccount(server);
    const latestTokens = await rotateTokens(await rotateTokens(tokens));
    await auth.refreshTokens(tokens);
    expect((await auth.refreshTokens(latestTokens)).status).toBe(200);
  });

  it('refuses a token that is 400 days old', async () => {
    const { tokens } = await insertTestAccount(server);
    await server.clock.advance(400 * DAY_MS);
    await expectApiError(await auth.refreshTokens(tokens), 401, 'invalid_refresh_token');
  });

  it('does not report a deleted account for a malformed token', async () => {
    const response = await auth.refreshTokens({ refreshToken: 'malformed' });
    await expectApiError(response, 401, 'invalid_refresh_token');
  });

  it("refuses a token whose prefix is changed to another user's id", async () => {
    const account = await insertTestAccount(server);
    const otherAccount = await insertTestAccount(server);
    const refreshToken = account.tokens.refreshToken.replace(account.id, otherAccount.id);
    await expectApiError(await auth.refreshTokens({ refreshToken }), 401, 'invalid_refresh_token');
  });
});

describe('POST /auth/logout', () => {
  it('revokes every token of the session', async () => {
    const { tokens } = await insertTestAccount(server);
    const latestTokens = await rotateTokens(tokens);
    await auth.logOut(latestTokens);
    for (const pair of [tokens, latestTokens]) {
      expect((await auth.getAccount(pair)).status).toBe(401);
      expect((await auth.refreshTokens(pair)).status).toBe(401);
    }
  });

  it("keeps the user's other sessions", async () => {
    const account = await insertTestAccount(server);
    await auth.logOut(await (await auth.logIn(account)).json());
    expect((await auth.getAccount(account.tokens)).status).toBe(200);
  });

  it('is idempotent', async () => {
    const { tokens } = await insertTestAccount(server);
    await auth.logOut(tokens);
    expect((await auth.logOut(tokens)).status).toBe(204);
  });
});
