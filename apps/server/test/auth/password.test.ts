import { MINUTE_MS } from '@spinehound/logic';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestAccount,
  generateCredentials,
  insertTestAccount,
} from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import { dumpDatabase } from '../../../../test/support/dumpDatabase';

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

async function failLogins(email: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await auth.logIn({ email, password: 'incorrect' });
  }
}

describe('POST /auth/signup', () => {
  it('creates a free account and returns working tokens', async () => {
    const credentials = generateCredentials();
    const tokens = await (await auth.signUp(credentials)).json();
    const account = await (await auth.getAccount(tokens)).json();
    expect(account).toMatchObject({ email: credentials.email, tier: 'free', bonuses: [] });
  });

  it('refuses an address that has an account, in any letter case', async () => {
    const { email, password } = await insertTestAccount(server);
    const response = await auth.signUp({ email: ` ${email.toUpperCase()} `, password });
    await expectApiError(response, 409, 'email_taken');
  });

  it('creates one account from concurrent requests for one address', async () => {
    const credentials = generateCredentials();
    const responses = await Promise.all([auth.signUp(credentials), auth.signUp(credentials)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('accepts 20 concurrent sign-ups from one client address', async () => {
    const credentialsList = Array.from({ length: 20 }, generateCredentials);
    const responses = await Promise.all(credentialsList.map(auth.signUp));
    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
  });

  it.each(['r&d@example.com', 'reader@example.xn--p1ai'])('accepts %s', async (email) => {
    const response = await auth.signUp({ ...generateCredentials(), email });
    expect(response.status).toBe(200);
  });

  it.each([
    ['a malformed address', { email: 'reader' }],
    ['a domain without a dot', { email: 'reader@example' }],
    ['two addresses', { email: 'a@example.com,b@example.com' }],
    ['a line break in the address', { email: 'a@example.com\r\nBcc: b@example.com' }],
    ['a NUL in the address', { email: 'a\0@example.com' }],
    ['a 7-character password', { password: '1234567' }],
    ['a 257-character password', { password: 'x'.repeat(257) }],
  ])('refuses %s', async (_description, fields) => {
    const response = await auth.signUp({ ...generateCredentials(), ...fields });
    await expectApiError(response, 400, 'invalid_request');
  });

  it('stores the password and the tokens only as hashes', async () => {
    const { password, tokens } = await createTestAccount(server);
    const dump = await dumpDatabase(server.databaseUrl);
    expect(dump).toContain('$argon2id$');
    for (const secret of [password, tokens.accessToken, tokens.refreshToken]) {
      expect(dump).not.toContain(secret);
    }
  });
});

describe('POST /auth/login', () => {
  it('returns tokens for the same account', async () => {
    const account = await insertTestAccount(server);
    const tokens = await (await auth.logIn(account)).json();
    expect(await (await auth.getAccount(tokens)).json()).toMatchObject({ id: account.id });
  });

  it('accepts a password typed in another Unicode normalization form', async () => {
    const { email, password } = await createTestAccount(server, { password: 'crème brûlée' });
    const response = await auth.logIn({ email, password: password.normalize('NFD') });
    expect(response.status).toBe(200);
  });

  it('refuses an incorrect password', async () => {
    const { email } = await insertTestAccount(server);
    const response = await auth.logIn({ email, password: 'incorrect' });
    await expectApiError(response, 401, 'invalid_credentials');
  });

  it('refuses an unknown address with the same error as an incorrect password', async () => {
    await expectApiError(await auth.logIn(generateCredentials()), 401, 'invalid_credentials');
  });

  it('refuses the correct password for 15 minutes after 10 failures', async () => {
    const account = await insertTestAccount(server);
    await failLogins(account.email, 10);
    await expectApiError(await auth.logIn(account), 429, 'rate_limited');

    await server.clock.advance(15 * MINUTE_MS);
    expect((await auth.logIn(account)).status).toBe(200);
  });

  it('resets the failure count on success', async () => {
    const account = await insertTestAccount(server);
    await failLogins(account.email, 9);
    await auth.logIn(account);
    expect((await auth.logIn(account)).status).toBe(200);
  });
});
