import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { BoxesProps } from './BoxesProps';
import { MATCH_BOX_STYLE, UNMATCHED_BOX_STYLE } from './boxStyle';
import type { BoxKind } from './previewBox';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface OutlinesProps extends PathProps {
  animatedBoxes: AnimatedBoxes;
  kind: BoxKind;
}

function Outlines({ animatedBoxes, kind, ...pathProps }: OutlinesProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: animatedBoxes
      .get()
      .filter((box) => box.kind === kind)
      .map(({ corners }) => `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
      .join(''),
  }));
  return (
    <AnimatedPath fill="none" strokeLinejoin="round" {...pathProps} animatedProps={animatedProps} />
  );
}

function MatchOutlines({ strokeDasharray, ...props }: OutlinesProps) {
  const { fillColor, edgeColor, edgeWidth, strokeColor, strokeWidth } = MATCH_BOX_STYLE;
  return (
    <>
      <Outlines {...props} fill={fillColor} stroke={edgeColor} strokeWidth={edgeWidth} />
      <Outlines
        {...props}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeDasharray={strokeDasharray}
      />
    </>
  );
}

export function SvgBoxes({ animatedBoxes }: BoxesProps) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Outlines
        animatedBoxes={animatedBoxes}
        kind="unmatched"
        stroke={UNMATCHED_BOX_STYLE.strokeColor}
        strokeWidth={UNMATCHED_BOX_STYLE.strokeWidth}
      />
      <MatchOutlines animatedBoxes={animatedBoxes} kind="match" />
      <MatchOutlines
        animatedBoxes={animatedBoxes}
        kind="doubtfulMatch"
        strokeDasharray={MATCH_BOX_STYLE.dashIntervals}
      />
    </Svg>
  );
}
