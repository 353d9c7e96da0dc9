import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type { AdConsent } from '../../src/services/Services';

/** Initialises the SDK only when `info` allows ads, because initialising can preload them. */
async function applyConsent(info: AdsConsentInfo): Promise<AdConsent> {
  if (info.canRequestAds) await mobileAds().initialize();
  return {
    canRequestAds: info.canRequestAds,
    requiresPrivacyOptions:
      info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

export async function gatherConsent(): Promise<AdConsent> {
  try {
    // When the consent service is unreachable, the answer from an earlier launch still applies.
    const info = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
    return await applyConsent(info);
  } catch {
    return { canRequestAds: false, requiresPrivacyOptions: false };
  }
}

export async function showPrivacyOptions(): Promise<AdConsent> {
  return applyConsent(await AdsConsent.showPrivacyOptionsForm());
}
