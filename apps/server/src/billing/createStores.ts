import type { StorePlatform } from '@spinehound/types';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { AppStore } from './apple/AppStore';
import { GooglePlay } from './google/GooglePlay';
import type { StoreEndpoints } from './storeEndpoints';

export const GOOGLE_NOTIFICATION_PATH = '/billing/notifications/google';

const REQUIRED_SETTINGS: Record<StorePlatform, string> = {
  ios: 'APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, APP_STORE_PRIVATE_KEY and TERMS_URL',
  android:
    'GOOGLE_PLAY_CLIENT_EMAIL, GOOGLE_PLAY_PRIVATE_KEY, GOOGLE_PLAY_PUSH_EMAIL and TERMS_URL',
};

/** A store that is not configured is absent. */
export interface Stores {
  ios?: AppStore;
  android?: GooglePlay;
}

function describeRequiredSettings(platform: StorePlatform): string {
  return `Billing on ${platform} requires ${REQUIRED_SETTINGS[platform]}.`;
}

function createAppStore({ settings, clock }: ServerContext, { apple }: StoreEndpoints) {
  const issuerId = settings.APP_STORE_ISSUER_ID;
  const keyId = settings.APP_STORE_KEY_ID;
  const privateKey = settings.APP_STORE_PRIVATE_KEY;
  if (issuerId && keyId && privateKey && settings.TERMS_URL) {
    return new AppStore({ issuerId, keyId, privateKey }, apple, clock);
  }
  if (issuerId || keyId || privateKey) throw new Error(describeRequiredSettings('ios'));
  return undefined;
}

function createGooglePlay({ settings, clock }: ServerContext, { google }: StoreEndpoints) {
  const clientEmail = settings.GOOGLE_PLAY_CLIENT_EMAIL;
  const privateKey = settings.GOOGLE_PLAY_PRIVATE_KEY;
  const pushEmail = settings.GOOGLE_PLAY_PUSH_EMAIL;
  if (clientEmail && privateKey && pushEmail && settings.TERMS_URL) {
    const pushAudience = settings.PUBLIC_URL + GOOGLE_NOTIFICATION_PATH;
    return new GooglePlay({ clientEmail, privateKey, pushEmail, pushAudience }, google, clock);
  }
  if (clientEmail || privateKey || pushEmail) throw new Error(describeRequiredSettings('android'));
  return undefined;
}

/** Throws when a store is only partly configured. */
export function createStores(context: ServerContext, endpoints: StoreEndpoints): Stores {
  return { ios: createAppStore(context, endpoints), android: createGooglePlay(context, endpoints) };
}

export function requireStore<Platform extends StorePlatform>(stores: Stores, platform: Platform) {
  const store = stores[platform];
  if (!store) throw new ApiError(503, 'billing_not_configured', describeRequiredSettings(platform));
  return store;
}
