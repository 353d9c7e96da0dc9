import { STORE_APP_ID } from '@spinehound/types';
import { ApiError } from '../http/ApiError';
import { createRouter, type Router } from '../http/router';
import type { Settings } from '../settings';
import { SHARE_PAGE_PREFIX } from './shareTokens';

function createNotConfiguredError(settingName: keyof Settings): ApiError {
  return new ApiError(503, 'not_configured', `App links are off: ${settingName} is not set.`);
}

/** Serves the association files that let iOS and Android open share links in the app. */
export function createAppLinkRoutes(settings: Settings): Router {
  const routes = createRouter();

  routes.get('/.well-known/apple-app-site-association', (c) => {
    const teamId = settings.APPLE_TEAM_ID;
    if (!teamId) throw createNotConfiguredError('APPLE_TEAM_ID');
    const components = [{ '/': `${SHARE_PAGE_PREFIX}*` }];
    return c.json({
      applinks: { details: [{ appIDs: [`${teamId}.${STORE_APP_ID}`], components }] },
    });
  });

  routes.get('/.well-known/assetlinks.json', (c) => {
    const fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS;
    if (!fingerprints) throw createNotConfiguredError('ANDROID_CERTIFICATE_FINGERPRINTS');
    const target = {
      namespace: 'android_app',
      package_name: STORE_APP_ID,
      sha256_cert_fingerprints: fingerprints,
    };
    return c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  return routes;
}
