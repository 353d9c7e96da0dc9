import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { BoxesProps } from './BoxesProps';
import {
  MATCH_CORNER_RADIUS,
  MATCH_FILL_COLOR,
  MATCH_STROKES,
  SCRIM_COLOR,
  UNMATCHED_STROKE,
} from './boxStyle';
import { fitRectangle, type BoxKind, type PreviewBox } from './previewBox';
import { traceOutline } from './traceOutline';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = Omit<BoxesProps, 'boxes'>;

function traceBoxes(boxes: PreviewBox[], outset: number): string {
  'worklet';
  return boxes
    .map(({ corners }) => traceOutline(fitRectangle(corners), MATCH_CORNER_RADIUS, outset))
    .join('');
}

function Scrim({ animatedBoxes, scrimRect, scrimOpacity }: Props) {
  const { x, y, width, height } = scrimRect;
  const outerPath = `M${x} ${y}h${width}v${height}H${x}Z`;
  const animatedProps = useAnimatedProps(() => {
    const matches = animatedBoxes.get().filter(({ kind }) => kind !== 'unmatched');
    return { d: outerPath + traceBoxes(matches, 0), opacity: scrimOpacity.get() };
  });
  return <AnimatedPath fill={SCRIM_COLOR} fillRule="evenodd" animatedProps={animatedProps} />;
}

interface OutlinesProps extends PathProps {
  animatedBoxes: AnimatedBoxes;
  kind: BoxKind;
  outset?: number;
}

function Outlines({ animatedBoxes, kind, outset = 0, ...pathProps }: OutlinesProps) {
  const animatedProps = useAnimatedProps(() => {
    const boxes = animatedBoxes.get().filter((box) => box.kind === kind);
    return { d: traceBoxes(boxes, outset) };
  });
  return <AnimatedPath fill="none" {...pathProps} animatedProps={animatedProps} />;
}

function MatchOutlines(props: { animatedBoxes: AnimatedBoxes; kind: keyof typeof MATCH_STROKES }) {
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

export const SvgBoxes = memo(function SvgBoxes(props: Props) {
  const { animatedBoxes } = props;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Scrim {...props} />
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
