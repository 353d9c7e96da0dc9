import type { TitleMatch } from '@spinehound/logic';
import { palettes, radius, space } from '@spinehound/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { layoutLabels, type LabelBounds, type LabelLayout, type LabelSizes } from './layoutLabels';
import type { Size } from './previewMapping';
import type { AnimatedBoxes } from './useAnimatedBoxes';

const POINTER_SIZE = 10;
const BORDER_WIDTH = 1;

interface MatchLabelProps {
  id: number;
  match: TitleMatch;
  layouts: SharedValue<LabelLayout[]>;
  onResize: (size: Size) => void;
}

function MatchLabel({ id, match, layouts, onResize }: MatchLabelProps) {
  const { t } = useTranslation('scan');
  const position = useAnimatedStyle(() => {
    const layout = layouts.get().find((candidate) => candidate.id === id);
    return {
      opacity: layout ? 1 : 0,
      transform: [{ translateX: layout?.x ?? 0 }, { translateY: layout?.y ?? 0 }],
    };
  });
  const pointerPosition = useAnimatedStyle(() => {
    const layout = layouts.get().find((candidate) => candidate.id === id);
    const { x, y } = layout?.pointer ?? { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '45deg' }] };
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(match.doubtful ? 'box.doubtful' : 'box.sure', { title: match.title })}
      onLayout={({ nativeEvent: { layout } }) =>
        onResize({ width: layout.width, height: layout.height })
      }
      style={[styles.label, position]}
    >
      <Animated.View style={[styles.pointer, pointerPosition]} />
      <AppText variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
        {match.title}
      </AppText>
    </Animated.View>
  );
}

interface Props {
  spines: readonly { id: number; match: TitleMatch | null }[];
  animatedBoxes: AnimatedBoxes;
  bounds: LabelBounds;
}

/** Labels are native text, which covers every script and follows the user's text size. */
export function MatchLabels({ spines, animatedBoxes, bounds }: Props) {
  const [sizes, setSizes] = useState<LabelSizes>({});
  const layouts = useSharedValue<LabelLayout[]>([]);
  useAnimatedReaction(
    () => animatedBoxes.get(),
    (boxes) => layouts.set(layoutLabels(boxes, sizes, bounds, layouts.get())),
  );

  function recordSize(resizedId: number, newSize: Size) {
    setSizes((previousSizes) => {
      // Rebuilt from `spines`, so that the sizes of labels that have left the view are dropped.
      const nextSizes: LabelSizes = {};
      for (const { id } of spines) {
        const size = id === resizedId ? newSize : previousSizes[id];
        if (size) nextSizes[id] = size;
      }
      return nextSizes;
    });
  }

  return spines.map(
    ({ id, match }) =>
      match && (
        <MatchLabel
          key={id}
          id={id}
          match={match}
          layouts={layouts}
          onResize={(size) => recordSize(id, size)}
        />
      ),
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: 190,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.small,
    borderColor: palettes.dark.onMatch,
    backgroundColor: palettes.dark.match,
  },
  pointer: {
    position: 'absolute',
    left: -POINTER_SIZE / 2 - BORDER_WIDTH,
    top: -POINTER_SIZE / 2 - BORDER_WIDTH,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    backgroundColor: palettes.dark.match,
  },
  title: { color: palettes.dark.onMatch },
});
