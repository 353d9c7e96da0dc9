import { Platform } from 'react-native';
import appConfig from '../../app.json';
import type { AdsServices } from '../../src/services/Services';
import { gatherConsent, showPrivacyOptions } from './consent';
import { createBanner } from './createBanner';
import { createRewardAds } from './createRewardAds';

/** Ads stay off without a report address too, since the App Store requires a way to report one. */
export function createAdsServices({ adUnits, adReportEmail } = appConfig.spinehound): AdsServices {
  const { banner, rewarded } = Platform.OS === 'ios' ? adUnits.ios : adUnits.android;
  if (!banner || !rewarded || !adReportEmail) return {};
  return {
    ads: {
      ...createRewardAds(rewarded),
      Banner: createBanner(banner),
      gatherConsent,
      showPrivacyOptions,
      reportEmail: adReportEmail,
    },
  };
}
