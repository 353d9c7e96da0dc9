import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import type { AdConsent, Ads } from '../../services/ads';

/** Consent belongs to the device, so it outlives a session. */
export const useAdConsent = create<AdConsent>(() => ({
  canRequestAds: false,
  requiresPrivacyOptions: false,
}));

const consentFormMutex = new Mutex();

/** Gathers consent unless this launch already has it, and returns whether ads may be requested. */
export function ensureAdConsent(ads: Ads): Promise<boolean> {
  return consentFormMutex.runExclusive(async () => {
    if (!useAdConsent.getState().canRequestAds) useAdConsent.setState(await ads.gatherConsent());
    return useAdConsent.getState().canRequestAds;
  });
}
