import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestAccount,
  generateCredentials,
  insertTestAccount,
} from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import { readJson } from '../../../../dev/logins/TestAccount';
import { authorizeWithProvider } from '../../../../test/support/authorizeWithProvider';
import { getIncorrectCode, takeEmailCode } from '../../../../test/support/takeEmailCode';

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

async function signInWith(provider, form) {
  const grant = await authorizeWithProvider(server.url, provider, form);
  return readJson(await auth.post('/auth/platform', grant));
}

async function getUserId(tokens) {
  return (await readJson(await auth.getAccount(tokens))).id;
}

async function resetPassword({ email, password }) {
  await auth.post('/auth/reset', { email });
  const code = await takeEmailCode(server.mailbox, email);
  return readJson(await auth.post('/auth/reset', { email, code, password }));
}

it('finds the account by subject after the address changes at the provider', async () => {
  const firstTokens = await signInWith('apple', { subject: '1', email: 'old@example.com' });
  const secondTokens = await signInWith('apple', { subject: '1', email: 'new@example.com' });
  expect(await getUserId(secondTokens)).toBe(await getUserId(firstTokens));
});

it('treats one subject at two providers as two identities', async () => {
  const appleTokens = await signInWith('apple', { subject: '2', email: 'apple@example.com' });
  const googleTokens = await signInWith('google', { subject: '2', email: 'google@example.com' });
  expect(await getUserId(googleTokens)).not.toBe(await getUserId(appleTokens));
});

describe('when the provider is authoritative for the address', () => {
  it.each([
    ['apple', { email: 'verified@example.com' }],
    ['google', { email: 'spinehound-test@gmail.com' }],
    ['google', { email: 'workspace@example.com', hostedDomain: 'example.com' }],
  ])('joins the existing account: %s, %o', async (provider, form) => {
    const { id } = await createTestAccount(server, { email: form.email });
    expect(await getUserId(await signInWith(provider, form))).toBe(id);
  });

  it('removes the password and sessions of an account with an unverified address', async () => {
    const account = await insertTestAccount(server);
    const { isPasswordRemoved } = await signInWith('apple', { email: account.email });
    expect(isPasswordRemoved).toBe(true);
    expect((await auth.logIn(account)).status).toBe(401);
    expect((await auth.refreshTokens(account.tokens)).status).toBe(401);
  });

  it('keeps the password and sessions of an account with a verified address', async () => {
    const account = await insertTestAccount(server);
    const tokens = await resetPassword(account);
    const { isPasswordRemoved } = await signInWith('apple', { email: account.email });
    expect(isPasswordRemoved).toBe(false);
    expect((await auth.logIn(account)).status).toBe(200);
    expect((await auth.refreshTokens(tokens)).status).toBe(200);
  });
});

describe('when the provider is not authoritative for the address', () => {
  async function startChallenge(email: string) {
    const grant = await authorizeWithProvider(server.url, 'google', { email });
    await auth.post('/auth/platform', grant);
    const submitCode = (emailCode: string) => auth.post('/auth/platform', { ...grant, emailCode });
    return { code: await takeEmailCode(server.mailbox, email), submitCode };
  }

  it.each([
    ['apple', { email: 'unverified@example.com', verified: 'false' }],
    ['google', { email: 'spinehound-test-unverified@gmail.com', verified: 'false' }],
    ['google', { email: 'third-party@example.com' }],
  ])('asks for a mailed code before joining: %s, %o', async (provider, form) => {
    const account = await createTestAccount(server, { email: form.email });
    expect(await signInWith(provider, form)).toEqual({ codeSentTo: form.email });
    expect((await auth.logIn(account)).status).toBe(200);
  });

  it('joins the account with the mailed code, and needs none afterwards', async () => {
    const { id, email } = await insertTestAccount(server);
    const { code, submitCode } = await startChallenge(email);
    expect(await getUserId(await readJson(await submitCode(code)))).toBe(id);
    expect(await getUserId(await signInWith('google', { email }))).toBe(id);
  });

  it('refuses a code before one has been mailed', async () => {
    const { email } = await insertTestAccount(server);
    const grant = await authorizeWithProvider(server.url, 'google', { email });
    const response = await auth.post('/auth/platform', { ...grant, emailCode: '12345678' });
    await expectApiError(response, 400, 'invalid_code');
  });

  it('refuses the correct code after 5 incorrect ones', async () => {
    const { code, submitCode } = await startChallenge((await insertTestAccount(server)).email);
    await Promise.all(Array.from({ length: 5 }, () => submitCode(getIncorrectCode(code))));
    await expectApiError(await submitCode(code), 400, 'invalid_code');
  });

  it("unlinks the identity that registered the address when the address's owner resets", async () => {
    const { email, password } = generateCredentials();
    await signInWith('google', { email });
    await resetPassword({ email, password });
    expect(await signInWith('google', { email })).toEqual({ codeSentTo: email });
  });
});
