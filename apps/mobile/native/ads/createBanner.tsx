import { BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';
import type { BannerProps } from '../../src/services/Services';

export function createBanner(adUnitId: string) {
  return function AdMobBanner({ width, onLoad }: BannerProps) {
    return (
      <BannerAd
        unitId={adUnitId}
        size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
        width={width}
        onAdLoaded={onLoad}
      />
    );
  };
}
