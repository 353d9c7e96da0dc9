import type { PreviewBox } from './previewBox';
import type { AnimatedBoxes } from './useAnimatedBoxes';

export interface BoxesProps {
  /** Which boxes exist. */
  boxes: PreviewBox[];
  /** Where they are on each display frame. */
  animatedBoxes: AnimatedBoxes;
}
