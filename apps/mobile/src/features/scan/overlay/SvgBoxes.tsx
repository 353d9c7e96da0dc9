import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { MATCH_CORNER_RADIUS, MATCH_FILL_COLOR, MATCH_STROKES, UNMATCHED_STROKE } from './boxStyle';
import { fitRectangle, type BoxKind } from './previewBox';
import { traceOutline } from './traceOutline';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  animatedBoxes: AnimatedBoxes;
}

interface OutlinesProps extends Props, PathProps {
  kind: BoxKind;
  outset?: number;
}

function Outlines({ animatedBoxes, kind, outset = 0, ...pathProps }: OutlinesProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: animatedBoxes
      .get()
      .filter((box) => box.kind === kind)
      .map(({ corners }) => traceOutline(fitRectangle(corners), MATCH_CORNER_RADIUS, outset))
      .join(''),
  }));
  return <AnimatedPath fill="none" {...pathProps} animatedProps={animatedProps} />;
}

function MatchOutlines(props: Props & { kind: keyof typeof MATCH_STROKES }) {
  return (
    <>
      <Outlines {...props} fill={MATCH_FILL_COLOR} />
      {MATCH_STROKES[props.kind].map(({ color, width, dashIntervals }) => (
        <Outlines
          key={width}
          {...props}
          outset={width / 2}
          stroke={color}
          strokeWidth={width}
          strokeDasharray={dashIntervals}
        />
      ))}
    </>
  );
}

export const SvgBoxes = memo(function SvgBoxes({ animatedBoxes }: Props) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Outlines
        animatedBoxes={animatedBoxes}
        kind="unmatched"
        stroke={UNMATCHED_STROKE.color}
        strokeWidth={UNMATCHED_STROKE.width}
      />
      <MatchOutlines animatedBoxes={animatedBoxes} kind="match" />
      <MatchOutlines animatedBoxes={animatedBoxes} kind="doubtfulMatch" />
    </Svg>
  );
});
