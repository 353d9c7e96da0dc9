import { normalizeTitle } from '@spinehound/logic';
import { getCoverColors, radius } from '@spinehound/tokens';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { AppText } from './AppText';

const ASPECT_RATIO = 40 / 58;

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

/** A cover whose hue and initial come from the title, so that one book looks the same everywhere. */
export const GeneratedCover = memo(function GeneratedCover({
  title,
  width = 40,
}: {
  title: string;
  width?: number;
}) {
  const gradientId = useId();
  const normalizedTitle = normalizeTitle(title);
  const colors = getCoverColors(hashText(normalizedTitle));
  const [initial] = normalizedTitle.toUpperCase();
  const height = width / ASPECT_RATIO;
  return (
    <View aria-hidden style={[styles.cover, { width, height }]}>
      <Svg viewBox="0 0 40 58" width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors.start} />
            <Stop offset="1" stopColor={colors.end} />
          </LinearGradient>
        </Defs>
        <Rect width="40" height="58" fill={`url(#${gradientId})`} />
        <Path d="M4 0v58M13 12h16M13 46h16" stroke={colors.foreground} strokeOpacity={0.3} />
      </Svg>
      <AppText
        variant="subheading"
        allowFontScaling={false}
        centered
        style={{
          color: colors.foreground,
          fontSize: width / 2,
          lineHeight: height,
          paddingStart: width / 20,
        }}
      >
        {initial}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ cover: { borderRadius: radius.cover, overflow: 'hidden' } });
