import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createErrorHandler } from '../../src/http/errorHandler';
import { parseSettings } from '../../src/settings';
import { createAppLinkRoutes } from '../../src/sharing/appLinkRoutes';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINTS = ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':'));

function createRoutes(environment) {
  const settings = parseSettings({ DATABASE_URL: 'postgres://unused', ...environment });
  return createAppLinkRoutes(settings).onError(createErrorHandler(pino({ level: 'silent' })));
}

it('associates share links with the iOS app', async () => {
  const response = await createRoutes({ APPLE_TEAM_ID: 'ABCDE12345' }).request(APPLE_PATH);
  expect(await response.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.spinehound'], components: [{ '/': '/s/*' }] }],
    },
  });
});

it('associates the site with every Android signing certificate', async () => {
  const routes = createRoutes({ ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ') });
  expect(await (await routes.request(ANDROID_PATH)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.spinehound',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

it.each([
  [APPLE_PATH, 'APPLE_TEAM_ID'],
  [ANDROID_PATH, 'ANDROID_CERTIFICATE_FINGERPRINTS'],
])('answers %s with 503 while %s is unset', async (path, settingName) => {
  const response = await createRoutes({}).request(path);
  expect(response.status).toBe(503);
  expect((await response.json()).error.message).toContain(settingName);
});

it('refuses to start with a malformed fingerprint', () => {
  expect(() => createRoutes({ ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' })).toThrow(/SHA-256/);
});
