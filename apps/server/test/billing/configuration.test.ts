import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { expectApiError } from '../../../../test/support/expectApiError';
import { createStores } from '../../src/billing/createStores';
import { billingSettingsShape } from '../../src/billing/settings';
import { STORE_ENDPOINTS } from '../../src/billing/storeEndpoints';
import { parseSettings } from '../../src/settings';
import { PLATFORMS, verifyReceipt } from './billingTest';

const DATABASE_URL = 'postgres://localhost/unused';

describe('without store settings', () => {
  let server;
  let account;
  beforeAll(async () => {
    const unsetVariables = Object.keys(billingSettingsShape).map((name) => [name, '']);
    server = await startTemporaryServer({ environment: Object.fromEntries(unsetVariables) });
    account = await insertTestAccount(server);
  });
  afterAll(() => server.close());

  it.each(PLATFORMS)('answers a receipt from %s with 503', async (platform) => {
    const response = await verifyReceipt(account, platform, 'receipt');
    await expectApiError(response, 503, 'billing_not_configured');
  });

  it('reports that no store is available', async () => {
    const status = await account.requestJson('GET', '/billing');
    expect(status).toEqual({ platforms: [], termsUrl: null, subscription: null });
  });
});

it.each([
  [{ APP_STORE_KEY_ID: 'key' }, 'APP_STORE_PRIVATE_KEY'],
  [{ GOOGLE_PLAY_CLIENT_EMAIL: 'billing@project.example' }, 'GOOGLE_PLAY_PRIVATE_KEY'],
])('refuses the partial configuration %j', (environment, missingName) => {
  const settings = parseSettings({ DATABASE_URL, ...environment });
  expect(() => createStores({ settings, clock: Date }, STORE_ENDPOINTS)).toThrow(missingName);
});

it('refuses a private key that is not PEM', () => {
  const environment = { DATABASE_URL, APP_STORE_PRIVATE_KEY: 'not a key' };
  expect(() => parseSettings(environment)).toThrow('Expected a private key in PEM format');
});
