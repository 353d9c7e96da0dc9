import { getCoverColors, palettes, radius } from '@spinehound/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { textStyles } from '../../theme/textStyles';

// It depicts the camera view, which is dark in both schemes.
const colors = palettes.dark;
const { fontFamily } = textStyles.heading;

const WIDTH = 320;
const HEIGHT = 164;
const SHELF_Y = 148;

const MATCHED_BOOK = { title: 'Dune', x: 165, width: 30, height: 100, colorSeed: 2 };
const OTHER_BOOKS = [
  { title: 'Ulysses', x: 25, width: 27, height: 102, colorSeed: 4 },
  { title: 'Emma', x: 54, width: 18, height: 84, colorSeed: 9 },
  { title: 'Middlemarch', x: 74, width: 30, height: 118, colorSeed: 6 },
  { title: 'Beloved', x: 106, width: 21, height: 94, colorSeed: 0 },
  { title: 'Moby-Dick', x: 129, width: 31, height: 104, colorSeed: 3 },
  { title: 'Rebecca', x: 200, width: 20, height: 90, colorSeed: 8 },
  { title: 'Frankenstein', x: 222, width: 26, height: 116, colorSeed: 5 },
];
const LEANING_BOOK = { title: 'Dracula', x: 272, width: 22, height: 98, colorSeed: 1 };

const VIEWFINDER_CORNERS = 'M12 30V18q0-6 6-6h12M308 30V18q0-6-6-6h-12';

function BookSpine({ title, x, width, height, colorSeed }: typeof MATCHED_BOOK) {
  const { start, foreground } = getCoverColors(colorSeed);
  const bands = [7, 10, height - 8].map((y) => `M0 ${y}h${width}`).join('');
  return (
    <G transform={`translate(${x} ${SHELF_Y - height})`}>
      <Rect width={width} height={height} rx={2} fill={start} />
      <Rect x={width - 3} width={3} height={height} fill={colors.background} opacity={0.22} />
      <Path d={bands} stroke={foreground} strokeOpacity={0.4} strokeWidth={0.75} />
      <Text
        transform={`translate(${width / 2 - 4} ${height / 2 + 1}) rotate(90)`}
        fill={foreground}
        fontFamily={fontFamily}
        fontSize={10}
        fontWeight="600"
        letterSpacing={0.6}
        textAnchor="middle"
      >
        {title.toUpperCase()}
      </Text>
    </G>
  );
}

function MatchBox({ title, x, width, height }: typeof MATCHED_BOOK) {
  const box = { x: -width / 2 - 2, y: -3, width: width + 4, height: height + 4, rx: 4 };
  return (
    <G transform={`translate(${x + width / 2} ${SHELF_Y - height})`}>
      <Rect {...box} fill="none" stroke={colors.match} strokeOpacity={0.22} strokeWidth={8} />
      <Rect {...box} fill="none" stroke={colors.match} strokeWidth={2.5} />
      <Rect x={-30} y={-32} width={60} height={21} rx={10.5} fill={colors.match} />
      <Path
        d="M-21-21.5l3 3 5.5-6"
        fill="none"
        stroke={colors.onMatch}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Text
        x={-8}
        y={-17.25}
        fill={colors.onMatch}
        fontFamily={fontFamily}
        fontSize={12}
        fontWeight="600"
      >
        {title}
      </Text>
    </G>
  );
}

export const ShelfIllustration = memo(function ShelfIllustration() {
  const { t } = useTranslation('auth');
  return (
    <View accessible role="img" aria-label={t('pitch.illustration')} style={styles.frame}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Rect y={SHELF_Y} width={WIDTH} height={5} fill={colors.accent} opacity={0.55} />
        <G opacity={0.72}>
          {OTHER_BOOKS.map((book) => (
            <BookSpine key={book.title} {...book} />
          ))}
          <G transform={`rotate(-14 ${LEANING_BOOK.x} ${SHELF_Y})`}>
            <BookSpine {...LEANING_BOOK} />
          </G>
        </G>
        <BookSpine {...MATCHED_BOOK} />
        <MatchBox {...MATCHED_BOOK} />
        <Path
          d={VIEWFINDER_CORNERS}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radius.medium,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
});
