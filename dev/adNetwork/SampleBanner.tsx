import type { BannerProps } from '@spinehound/mobile/Services';
import { palettes, typeScale } from '@spinehound/tokens';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fetchNextAd } from './fetchNextAd';

export function SampleBanner({ apiUrl, width, onLoad }: BannerProps & { apiUrl: string }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const showBanner = useEffectEvent(() => {
    setIsLoaded(true);
    onLoad();
  });
  useEffect(() => {
    void fetchNextAd(apiUrl).then((ad) => ad && showBanner());
  }, [apiUrl]);

  if (!isLoaded) return null;
  return (
    <View style={[styles.banner, { width }]}>
      <Text style={styles.text}>Sample banner ad</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 50,
    backgroundColor: palettes.dark.fill,
  },
  text: { ...typeScale.caption, color: palettes.dark.muted },
});
