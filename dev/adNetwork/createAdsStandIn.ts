import type { Ads, Services } from '@spinehound/mobile/Services';
import { createElement } from 'react';
import type { AppStandIn } from '../app/renderDevApp';
import { AdOverlay, playSampleAd } from './AdOverlay';
import { fetchNextAd } from './fetchNextAd';
import { SampleBanner } from './SampleBanner';

const CONSENT = { canRequestAds: true, requiresPrivacyOptions: false };

/** The device side of the dev ad network, for the web and phone dev entry points. */
export function createAdsStandIn({ apiUrl }: Services): AppStandIn {
  let loadedAd: { ticket: string; durationSeconds: number } | null = null;

  const ads: Ads = {
    reportEmail: 'ads@spinehound.example',
    gatherConsent: () => Promise.resolve(CONSENT),
    showPrivacyOptions: () => Promise.resolve(CONSENT),
    Banner: (props) => createElement(SampleBanner, { ...props, apiUrl }),

    async load(ticket) {
      const ad = await fetchNextAd(apiUrl);
      loadedAd = ad && { ...ad, ticket };
      return loadedAd !== null;
    },

    async show() {
      if (!loadedAd) return 'failed';
      const { ticket, durationSeconds } = loadedAd;
      loadedAd = null;
      if (!(await playSampleAd(durationSeconds))) return 'closedEarly';
      // A real SDK also reports the reward to the app when it cannot reach its network.
      await fetch(`${apiUrl}/dev/ads/views/${ticket}`, { method: 'POST' }).catch(console.warn);
      return 'rewarded';
    },
  };

  return { services: { ads }, Overlay: AdOverlay };
}
