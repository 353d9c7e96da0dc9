import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/logins/createTestAccount';
import { DATABASE_URL } from '../../../../dev/server/databases';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { providerEnvironment } from '../../../../dev/signInProvider/credentials';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { expectApiError } from '../../../../test/support/expectApiError';
import { createSignInProviders } from '../../src/auth/platform/createSignInProviders';
import { parseSettings } from '../../src/settings';

describe('without mail or providers', () => {
  let server;
  let auth;
  beforeAll(async () => {
    server = await startTemporaryServer({
      environment: { SMTP_HOST: '', APPLE_SIGN_IN_CLIENT_ID: '', GOOGLE_SIGN_IN_CLIENT_ID: '' },
    });
    auth = createAuthRequests(server.url);
  });
  afterAll(() => server.close());

  it('signs up and signs in with a password', async () => {
    expect((await auth.logIn(await createTestAccount(server))).status).toBe(200);
  });

  it('lists no providers', async () => {
    const response = await fetch(`${server.url}/auth/providers`);
    expect(await response.json()).toEqual({ providers: [] });
  });

  it.each([
    ['/auth/reset', { email: 'reader@example.com' }, 'mail_unavailable'],
    ['/auth/platform/start', { provider: 'apple', client: 'web' }, 'provider_not_configured'],
    ['/auth/platform', {}, 'provider_not_configured'],
  ])('answers %s with 503 and the reason', async (path, body, code) => {
    await expectApiError(await auth.post(path, body), 503, code);
  });
});

it.each(['GOOGLE_SIGN_IN_CLIENT_SECRET', 'APPLE_TEAM_ID', 'APPLE_SIGN_IN_ENCRYPTION_KEY'])(
  'fails at startup, naming %s, when a configured provider lacks it',
  (name) => {
    const settings = parseSettings({ DATABASE_URL, ...providerEnvironment, [name]: '' });
    expect(() => createSignInProviders({ settings, clock: Date })).toThrow(`${name} is required`);
  },
);
