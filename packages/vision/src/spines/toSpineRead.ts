import type { SpineRead } from '@spinehound/types';
import {
  clamp,
  getBoundingRegion,
  getCorners,
  swapAxes,
  type OrientedBox,
  type Size,
  type Vector,
} from '../geometry';

export interface SpineText {
  box: OrientedBox;
  phrases: string[];
}

/** Converts a spine from frame pixels to fractions of the frame. */
export function toSpineRead(
  { box, phrases }: SpineText,
  { width, height }: Size,
  source: SpineRead['source'],
): SpineRead {
  const toFractions = ({ x, y }: Vector) => ({ x: x / width, y: y / height });
  const [topLeft, topRight, bottomRight, bottomLeft] = getCorners(pointRightwards(box));
  const { left, top, right, bottom } = getBoundingRegion(box);
  const x = clamp(left / width, 0, 1);
  const y = clamp(top / height, 0, 1);
  return {
    text: phrases.join(' '),
    lines: phrases,
    box: { x, y, w: clamp(right / width, 0, 1) - x, h: clamp(bottom / height, 0, 1) - y },
    corners: [
      toFractions(topLeft),
      toFractions(topRight),
      toFractions(bottomRight),
      toFractions(bottomLeft),
    ],
    source,
  };
}

function pointRightwards(box: OrientedBox): OrientedBox {
  const isHorizontal = Math.abs(Math.cos(box.angle)) >= Math.abs(Math.sin(box.angle));
  const horizontal = isHorizontal ? box : swapAxes(box);
  return { ...horizontal, angle: Math.atan(Math.tan(horizontal.angle)) };
}
