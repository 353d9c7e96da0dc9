import { Canvas, DashPathEffect, Group, Points, RoundedRect } from '@shopify/react-native-skia';
import { radius } from '@spinehound/tokens';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { BoxesProps } from './BoxesProps';
import { MATCH_BOX_STYLE, UNMATCHED_BOX_STYLE } from './boxStyle';
import { fitRectangle, type PreviewBox } from './previewBox';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const EMPTY_RECTANGLE = { center: { x: -100, y: -100 }, width: 0, height: 0, angle: 0 };

function MatchBox({ box, animatedBoxes }: { box: PreviewBox; animatedBoxes: AnimatedBoxes }) {
  const { id, kind } = box;
  const rectangle = useDerivedValue(() => {
    const animatedBox = animatedBoxes.get().find((candidate) => candidate.id === id);
    return animatedBox ? fitRectangle(animatedBox.corners) : EMPTY_RECTANGLE;
  });
  const transform = useDerivedValue(() => {
    const { center, angle } = rectangle.get();
    return [{ translateX: center.x }, { translateY: center.y }, { rotate: angle }];
  });
  const rect = useDerivedValue(() => {
    const { width, height } = rectangle.get();
    const bounds = { x: -width / 2, y: -height / 2, width, height };
    return { rect: bounds, rx: radius.cover, ry: radius.cover };
  });
  const { fillColor, edgeColor, edgeWidth, strokeColor, strokeWidth, dashIntervals } =
    MATCH_BOX_STYLE;
  return (
    <Group transform={transform}>
      <RoundedRect rect={rect} color={fillColor} />
      <RoundedRect rect={rect} style="stroke" color={edgeColor} strokeWidth={edgeWidth} />
      <RoundedRect rect={rect} style="stroke" color={strokeColor} strokeWidth={strokeWidth}>
        {kind === 'doubtfulMatch' && <DashPathEffect intervals={dashIntervals} />}
      </RoundedRect>
    </Group>
  );
}

/** Draws from plain numbers: an SkPath built per frame would leak CanvasKit's memory in a browser. */
export function SkiaBoxes({ boxes, animatedBoxes }: BoxesProps) {
  const edgeEndpoints = useDerivedValue(() =>
    animatedBoxes
      .get()
      .filter(({ kind }) => kind === 'unmatched')
      .flatMap(({ corners: [a, b, c, d] }) => [a, b, b, c, c, d, d, a]),
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Points
        points={edgeEndpoints}
        mode="lines"
        color={UNMATCHED_BOX_STYLE.strokeColor}
        strokeWidth={UNMATCHED_BOX_STYLE.strokeWidth}
      />
      {boxes
        .filter(({ kind }) => kind !== 'unmatched')
        .map((box) => (
          <MatchBox key={box.id} box={box} animatedBoxes={animatedBoxes} />
        ))}
    </Canvas>
  );
}
