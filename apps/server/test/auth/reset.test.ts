import { MINUTE_MS } from '@spinehound/logic';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { generateCredentials, insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import { getIncorrectCode, takeEmailCode } from '../../../../test/support/takeEmailCode';

const NEW_PASSWORD = 'a new password';

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

async function requestCode(email: string) {
  const response = await auth.post('/auth/reset', { email });
  expect(response.status).toBe(202);
  return takeEmailCode(server.mailbox, email);
}

function submitCode(email: string, code: string) {
  return auth.post('/auth/reset', { email, code, password: NEW_PASSWORD });
}

it('returns working tokens for the mailed code', async () => {
  const { id, email } = await insertTestAccount(server);
  const tokens = await (await submitCode(email, await requestCode(email))).json();
  expect(await (await auth.getAccount(tokens)).json()).toMatchObject({ id });
});

it('replaces the password', async () => {
  const { email, password } = await insertTestAccount(server);
  await submitCode(email, await requestCode(email));
  expect((await auth.logIn({ email, password })).status).toBe(401);
  expect((await auth.logIn({ email, password: NEW_PASSWORD })).status).toBe(200);
});

it('ends the other sessions on every reset', async () => {
  const { email, tokens: signUpTokens } = await insertTestAccount(server);
  const firstResetTokens = await (await submitCode(email, await requestCode(email))).json();
  await submitCode(email, await requestCode(email));
  for (const tokens of [signUpTokens, firstResetTokens]) {
    await expectApiError(await auth.getAccount(tokens), 401, 'unauthorized');
    await expectApiError(await auth.refreshTokens(tokens), 401, 'invalid_refresh_token');
  }
});

it('keeps the sessions when a code is only requested', async () => {
  const { email, tokens } = await insertTestAccount(server);
  await requestCode(email);
  expect((await auth.getAccount(tokens)).status).toBe(200);
});

it('answers 202 for an unknown address and mails nothing', async () => {
  const response = await auth.post('/auth/reset', { email: generateCredentials().email });
  // A later message has arrived, so an earlier one would have too.
  await requestCode((await insertTestAccount(server)).email);
  expect(response.status).toBe(202);
  expect(server.mailbox.messages).toEqual([]);
});

it('accepts a code once, even from concurrent requests', async () => {
  const { email } = await insertTestAccount(server);
  const code = await requestCode(email);
  const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it('refuses a code after 15 minutes', async () => {
  const { email } = await insertTestAccount(server);
  const code = await requestCode(email);
  await server.clock.advance(15 * MINUTE_MS);
  await expectApiError(await submitCode(email, code), 400, 'invalid_code');
});

it('refuses a code that a newer one has replaced', async () => {
  const { email } = await insertTestAccount(server);
  const oldCode = await requestCode(email);
  await requestCode(email);
  await expectApiError(await submitCode(email, oldCode), 400, 'invalid_code');
});

it("refuses another account's code", async () => {
  const { email } = await insertTestAccount(server);
  await requestCode(email);
  const otherCode = await requestCode((await insertTestAccount(server)).email);
  await expectApiError(await submitCode(email, otherCode), 400, 'invalid_code');
});

it.each([
  [200, 4],
  [400, 5],
])('answers the correct code with %i after %i incorrect ones', async (status, attemptCount) => {
  const { email } = await insertTestAccount(server);
  const code = await requestCode(email);
  await Promise.all(
    Array.from({ length: attemptCount }, () => submitCode(email, getIncorrectCode(code))),
  );
  expect((await submitCode(email, code)).status).toBe(status);
});

it('mails one address at most 5 codes in an hour', async () => {
  const { email } = await insertTestAccount(server);
  for (let count = 0; count < 5; count++) await requestCode(email);
  await expectApiError(await auth.post('/auth/reset', { email }), 429, 'rate_limited');
});

it('refuses a code without a password', async () => {
  const { email } = await insertTestAccount(server);
  const response = await auth.post('/auth/reset', { email, code: await requestCode(email) });
  await expectApiError(response, 400, 'invalid_request');
});
