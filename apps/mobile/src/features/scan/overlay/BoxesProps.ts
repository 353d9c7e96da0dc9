import type { DerivedValue } from 'react-native-reanimated';
import type { PreviewBox } from './previewBox';
import type { Rect } from './previewMapping';
import type { AnimatedBoxes } from './useAnimatedBoxes';

export interface BoxesProps {
  /** Which boxes exist. */
  boxes: PreviewBox[];
  /** Where they are on each display frame. */
  animatedBoxes: AnimatedBoxes;
  /** The whole picture, in points of the view. */
  scrimRect: Rect;
  scrimOpacity: DerivedValue<number>;
}
