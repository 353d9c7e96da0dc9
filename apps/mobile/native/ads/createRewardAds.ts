import { AdEventType, RewardedAd, RewardedAdEventType } from 'react-native-google-mobile-ads';
import type { AdOutcome, Ads } from '../../src/services/Services';

const LOAD_TIMEOUT_MS = 20_000;
/** Mediated networks can emit the reward event after the close event. */
const LATE_REWARD_TIMEOUT_MS = 750;

function loadAd(ad: RewardedAd): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
    function finishLoading(isLoaded: boolean) {
      clearTimeout(timer);
      resolve(isLoaded);
    }
    ad.addAdEventListener(RewardedAdEventType.LOADED, () => finishLoading(true));
    ad.addAdEventListener(AdEventType.ERROR, () => finishLoading(false));
    ad.load();
  });
}

function showAd(ad: RewardedAd): Promise<AdOutcome> {
  return new Promise((resolve) => {
    let isRewarded = false;
    let isClosed = false;
    ad.addAdEventListener(RewardedAdEventType.EARNED_REWARD, () => {
      isRewarded = true;
      if (isClosed) resolve('rewarded');
    });
    ad.addAdEventListener(AdEventType.CLOSED, () => {
      isClosed = true;
      if (isRewarded) resolve('rewarded');
      else setTimeout(() => resolve('closedEarly'), LATE_REWARD_TIMEOUT_MS);
    });
    ad.addAdEventListener(AdEventType.ERROR, () => resolve(isRewarded ? 'rewarded' : 'failed'));
    ad.show().catch(() => resolve('failed'));
  });
}

export function createRewardAds(adUnitId: string): Pick<Ads, 'load' | 'show'> {
  let latestAd: RewardedAd | undefined;

  return {
    async load(ticket) {
      latestAd?.destroy();
      // The SDK fixes the verification options at creation, so each ticket needs a new ad.
      const ad = RewardedAd.createForAdRequest(adUnitId, {
        serverSideVerificationOptions: { customData: ticket },
      });
      latestAd = ad;
      const isLoaded = await loadAd(ad);
      if (!isLoaded) ad.destroy();
      return isLoaded;
    },

    async show() {
      const ad = latestAd;
      latestAd = undefined;
      if (!ad?.loaded) return 'failed';
      const outcome = await showAd(ad);
      ad.destroy();
      return outcome;
    },
  };
}
