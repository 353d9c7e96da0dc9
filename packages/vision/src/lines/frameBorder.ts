import { getCorners, getPointAt, type OrientedBox, type Size, type Vector } from '../geometry';

/** The padding of a box, in thicknesses, which may cross the frame's border without harm. */
const PADDING = { length: 0.5, thickness: 0.2 };

export function crossesBorder(box: OrientedBox, frame: Size): boolean {
  const letters = {
    ...box,
    length: box.length - PADDING.length * box.thickness,
    thickness: box.thickness * (1 - PADDING.thickness),
  };
  return getCorners(letters).some((corner) => isOutside(corner, frame));
}

/** Returns −1 if the start of `box` is outside the frame, and 1 if its end is. */
export function findCutEnds(box: OrientedBox, frame: Size): number[] {
  return [-1, 1].filter((sign) => isOutside(getPointAt(box, (sign * box.length) / 2, 0), frame));
}

function isOutside({ x, y }: Vector, { width, height }: Size): boolean {
  return x < 0 || y < 0 || x > width || y > height;
}
