import { MINUTE_MS } from '@spinehound/logic';
import { customFetch } from 'openid-client';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { generateCredentials } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import {
  authorizeWithProvider,
  sendCallback,
  startPlatformSignIn,
  submitAccountForm,
} from '../../../../test/support/authorizeWithProvider';
import { createSignInProviders } from '../../src/auth/platform/createSignInProviders';
import { handleCallback } from '../../src/auth/platform/handleCallback';

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

it('lists the configured providers', async () => {
  const response = await fetch(`${server.url}/auth/providers`);
  expect(await response.json()).toEqual({ providers: ['apple', 'google'] });
});

describe.each(['apple', 'google'] as const)('signing in with %s', (provider) => {
  it('creates an account for a new identity', async () => {
    const { email } = generateCredentials();
    const grant = await authorizeWithProvider(server.url, provider, { email });
    const tokens = await (await auth.post('/auth/platform', grant)).json();
    expect(await (await auth.getAccount(tokens)).json()).toMatchObject({ email, tier: 'free' });
  });

  it('reports a cancellation to the app', async () => {
    const { authorizationUrl } = await startPlatformSignIn(server.url, provider);
    const callback = await submitAccountForm(authorizationUrl, { email: '', cancel: 'true' });
    const returnLink = await sendCallback(callback);
    expect(returnLink.href).toBe('spinehound://sign-in/complete?error=cancelled');
  });

  it('refuses an ID token with another nonce', async () => {
    const url = new URL((await startPlatformSignIn(server.url, provider)).authorizationUrl);
    url.searchParams.set('nonce', 'another-nonce');
    const callback = await submitAccountForm(url.href, { email: 'reader@example.com' });
    expect((await sendCallback(callback)).search).toBe('?error=failed');
  });
});

describe('the callback', () => {
  async function createCallback(client = 'phone') {
    const { authorizationUrl } = await startPlatformSignIn(server.url, 'google', client);
    return submitAccountForm(authorizationUrl, { email: 'reader@example.com' });
  }

  it('returns a phone to the app link with only a code', async () => {
    const returnLink = await sendCallback(await createCallback());
    expect(returnLink.href).toMatch(/^spinehound:\/\/sign-in\/complete\?code=[\w-]+$/);
  });

  it('returns a browser to the public URL', async () => {
    const { origin, pathname } = await sendCallback(await createCallback('web'));
    expect(origin + pathname).toBe(`${server.url}/sign-in/complete`);
  });

  it('is accepted once', async () => {
    const callback = await createCallback();
    await sendCallback(callback);
    expect((await sendCallback(callback)).search).toBe('?error=failed');
  });

  it('is refused 30 minutes after the start', async () => {
    const callback = await createCallback();
    await server.clock.advance(30 * MINUTE_MS);
    expect((await sendCallback(callback)).search).toBe('?error=failed');
  });

  it("is refused when the provider's published key did not sign the ID token", async () => {
    const { createOpenIdClient } = server.signInProvider.adapters;
    const provider = createSignInProviders(server.context, createOpenIdClient).get('google');
    provider.openIdClient[customFetch] = async (url, options) => {
      const body = await (await fetch(url, options)).json();
      body.id_token &&= body.id_token.replace(/.{8}$/, 'AAAAAAAA');
      return Response.json(body);
    };
    const { searchParams } = new URL((await createCallback()).url);

    expect(await handleCallback(server.context, provider, searchParams)).toContain('error=failed');
    expect(server.logLines.at(-1)).toContain('OAUTH_INVALID_RESPONSE');
  });

  it("is refused on the other provider's route", async () => {
    const url = (await createCallback()).url.replace('/google/', '/apple/');
    const returnLink = await sendCallback(new Request(url, { redirect: 'manual' }));
    expect(returnLink.search).toBe('?error=failed');
  });
});

describe('POST /auth/platform', () => {
  function createGrant() {
    return authorizeWithProvider(server.url, 'apple', { email: generateCredentials().email });
  }

  it("refuses the code with another attempt's secret", async () => {
    const { code } = await createGrant();
    const { secret } = await startPlatformSignIn(server.url, 'apple');
    await expectApiError(await auth.post('/auth/platform', { code, secret }), 400, 'invalid_grant');
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const grant = await createGrant();
    const responses = await Promise.all([
      auth.post('/auth/platform', grant),
      auth.post('/auth/platform', grant),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 60 seconds', async () => {
    const grant = await createGrant();
    await server.clock.advance(MINUTE_MS);
    await expectApiError(await auth.post('/auth/platform', grant), 400, 'invalid_grant');
  });

  it('refuses a new identity that has no address', async () => {
    const grant = await authorizeWithProvider(server.url, 'apple', { email: '' });
    await expectApiError(await auth.post('/auth/platform', grant), 400, 'email_missing');
  });
});
