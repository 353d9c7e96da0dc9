import { radius, space } from '@spinehound/tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';

/** A pulsing skeleton in the shape of book rows. */
export function LoadingRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulse}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.cover]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  lines: { flex: 1, gap: space.sm },
  block: { borderRadius: radius.cover, backgroundColor: colors.fill },
  cover: { width: 40, height: 58 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 12 },
}));
