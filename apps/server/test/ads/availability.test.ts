import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CallbackSigner } from '../../../../dev/adNetwork/CallbackSigner';
import { createAdViewer } from '../../../../dev/adNetwork/createAdViewer';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { parseSettings } from '../../src/settings';
import { startKeyServer } from './startKeyServer';

const signer = new CallbackSigner();

describe.each([
  ['without ad units', { ADMOB_REWARD_UNITS: '' }, 'ads_not_configured'],
  ['while the keys cannot be fetched', {}, 'ad_keys_unavailable'],
])('%s', (_name, environment, expectedCode) => {
  let server, keyServer;

  beforeAll(async () => {
    keyServer = await startKeyServer([signer]);
    keyServer.status = 500;
    server = await startTemporaryServer({
      environment: { ...environment, ADMOB_KEYS_URL: keyServer.url },
    });
  });
  afterAll(() => Promise.all([server.close(), keyServer.close()]));

  it('answers a ticket request with 503', async () => {
    const { account } = await createAdViewer(server);
    const response = await account.request('POST', '/ads/tickets', {});
    expect(response.status).toBe(503);
    expect((await response.json()).error.code).toBe(expectedCode);
  });

  it('answers a callback with 503', async () => {
    const response = await fetch(`${server.url}/ads/callback?${signer.signCallback({})}`);
    expect(response.status).toBe(503);
    expect((await response.json()).error.code).toBe(expectedCode);
  });
});

describe('ADMOB_REWARD_UNITS', () => {
  function parseUnits(ADMOB_REWARD_UNITS: string) {
    return parseSettings({ DATABASE_URL: 'postgres://', ADMOB_REWARD_UNITS }).ADMOB_REWARD_UNITS;
  }

  it('is a comma-separated list', () => {
    expect(parseUnits('ca-app-pub-1/2, ca-app-pub-1/3')).toEqual([
      'ca-app-pub-1/2',
      'ca-app-pub-1/3',
    ]);
  });

  it('rejects an app id', () => {
    expect(() => parseUnits('ca-app-pub-1~2')).toThrow('ADMOB_REWARD_UNITS');
  });
});
