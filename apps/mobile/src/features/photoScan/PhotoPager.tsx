import { radius } from '@spinehound/tokens';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Size } from '../scan/overlay/previewMapping';
import { PagerControls } from './PagerControls';
import { PhotoPage } from './PhotoPage';
import type { MatchedPhoto } from './useMatchedPhotos';

interface Props {
  photos: readonly MatchedPhoto[];
  onRetry: (index: number) => void;
}

export function PhotoPager({ photos, onRetry }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('photoScan');
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState<Size>({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(0);

  function scrollToPage(index: number, animated = true) {
    scrollViewRef.current?.scrollTo({ x: index * pageSize.width, animated });
  }

  function trackScrollOffset(offsetX: number) {
    if (pageSize.width === 0) return;
    const index = Math.round(offsetX / pageSize.width);
    // iOS bounces past both ends.
    setCurrentIndex(Math.min(Math.max(index, 0), photos.length - 1));
  }

  return (
    <>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView
          ref={scrollViewRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.x)}
          // Keeps the current photo in view when the device rotates.
          onContentSizeChange={() => scrollToPage(currentIndex, false)}
          style={StyleSheet.absoluteFill}
        >
          {photos.map((photo, index) => (
            <View key={index} style={pageSize}>
              {/* A decoded photo takes about 12 MB, so only the pages that a swipe reveals mount. */}
              {Math.abs(index - currentIndex) <= 1 && (
                <PhotoPage
                  {...photo}
                  label={t('position', { number: index + 1, photoCount: photos.length })}
                  onRetry={() => onRetry(index)}
                />
              )}
            </View>
          ))}
        </ScrollView>
      </View>
      <PagerControls photos={photos} currentIndex={currentIndex} onSelect={scrollToPage} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    minHeight: 260,
    borderRadius: radius.medium,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
