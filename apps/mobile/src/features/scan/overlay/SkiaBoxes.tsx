import {
  Canvas,
  DashPathEffect,
  Group,
  Points,
  Rect,
  RoundedRect,
} from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { BoxesProps } from './BoxesProps';
import {
  MATCH_CORNER_RADIUS,
  MATCH_FILL_COLOR,
  MATCH_STROKES,
  SCRIM_COLOR,
  UNMATCHED_STROKE,
  type Stroke,
} from './boxStyle';
import { fitRectangle, type Rectangle } from './previewBox';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const EMPTY_RECTANGLE = { center: { x: -100, y: -100 }, width: 0, height: 0, angle: 0 };

/** `rectangle`, upright and centred on the origin, enlarged by `outset`. */
function useRoundedRect(rectangle: DerivedValue<Rectangle>, outset: number) {
  return useDerivedValue(() => {
    const width = rectangle.get().width + 2 * outset;
    const height = rectangle.get().height + 2 * outset;
    const radius = MATCH_CORNER_RADIUS + outset;
    return { rect: { x: -width / 2, y: -height / 2, width, height }, rx: radius, ry: radius };
  });
}

function Outline({ rectangle, stroke }: { rectangle: DerivedValue<Rectangle>; stroke: Stroke }) {
  const rect = useRoundedRect(rectangle, stroke.width / 2);
  return (
    <RoundedRect rect={rect} style="stroke" color={stroke.color} strokeWidth={stroke.width}>
      {stroke.dashIntervals && <DashPathEffect intervals={stroke.dashIntervals} />}
    </RoundedRect>
  );
}

interface MatchBoxProps {
  id: number;
  strokes: Stroke[];
  animatedBoxes: AnimatedBoxes;
}

function MatchBox({ id, strokes, animatedBoxes }: MatchBoxProps) {
  const rectangle = useDerivedValue(() => {
    const animatedBox = animatedBoxes.get().find((candidate) => candidate.id === id);
    return animatedBox ? fitRectangle(animatedBox.corners) : EMPTY_RECTANGLE;
  });
  const transform = useDerivedValue(() => {
    const { center, angle } = rectangle.get();
    return [{ translateX: center.x }, { translateY: center.y }, { rotate: angle }];
  });
  return (
    <Group transform={transform}>
      {/* This blend mode replaces the scrim. */}
      <RoundedRect rect={useRoundedRect(rectangle, 0)} color={MATCH_FILL_COLOR} blendMode="src" />
      {strokes.map((stroke) => (
        <Outline key={stroke.width} rectangle={rectangle} stroke={stroke} />
      ))}
    </Group>
  );
}

/** Draws from plain numbers: an SkPath built per frame would leak CanvasKit's memory in a browser. */
export function SkiaBoxes({ boxes, animatedBoxes, scrimRect, scrimOpacity }: BoxesProps) {
  const edgeEndpoints = useDerivedValue(() =>
    animatedBoxes
      .get()
      .filter(({ kind }) => kind === 'unmatched')
      .flatMap(({ corners: [a, b, c, d] }) => [a, b, b, c, c, d, d, a]),
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Rect {...scrimRect} color={SCRIM_COLOR} opacity={scrimOpacity} />
      <Points
        points={edgeEndpoints}
        mode="lines"
        color={UNMATCHED_STROKE.color}
        strokeWidth={UNMATCHED_STROKE.width}
      />
      {boxes.map(
        ({ id, kind }) =>
          kind !== 'unmatched' && (
            <MatchBox
              key={id}
              id={id}
              strokes={MATCH_STROKES[kind]}
              animatedBoxes={animatedBoxes}
            />
          ),
      )}
    </Canvas>
  );
}
