import type { StorePlatform } from '@spinehound/types';

export const SUBSCRIPTION_PAGE_URLS: Record<StorePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};
