import { useIsFocused } from '@react-navigation/native';
import { space } from '@spinehound/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ads } from '../../services/ads';
import { useServices } from '../../services/useServices';
import { useCapacity } from '../../session/useCapacity';
import { useIsOnline } from '../../session/useIsOnline';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAdConsent } from './adConsent';

function BannerSlot({ Banner }: Pick<Ads, 'Banner'>) {
  const styles = useStyles();
  const { t } = useTranslation('capacity');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  // Mounting requests an ad, so a failed load is retried on reconnection and on the next visit.
  const isMounted = isLoaded || (isOnline && isFocused && width > 0);

  return (
    <View
      role="region"
      aria-label={t('banner')}
      aria-hidden={!isLoaded}
      style={isLoaded && styles.loadedSlot}
      // A hidden tab reports a width of 0, and every change of width requests a new ad.
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
    >
      {isMounted && <Banner width={width} onLoad={() => setIsLoaded(true)} />}
    </View>
  );
}

/** A screen footer for free users. It has no height until an ad loads, and moves no content. */
export function AdBanner() {
  const { ads } = useServices();
  const { tier } = useCapacity();
  const canRequestAds = useAdConsent((consent) => consent.canRequestAds);
  if (!ads || tier !== 'free' || !canRequestAds) return null;
  return <BannerSlot Banner={ads.Banner} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The padding separates the ad from the rows and the tab bar, against accidental taps.
  loadedSlot: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
