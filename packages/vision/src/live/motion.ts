import type { OrientedBox, Size, Vector } from '../geometry';

/** A similarity transform: x′ = a·x − b·y + shiftX, y′ = b·x + a·y + shiftY. */
export interface Motion {
  a: number;
  b: number;
  shiftX: number;
  shiftY: number;
}

export const NO_MOTION: Motion = { a: 1, b: 0, shiftX: 0, shiftY: 0 };

export function movePoint({ x, y }: Vector, { a, b, shiftX, shiftY }: Motion): Vector {
  return { x: a * x - b * y + shiftX, y: b * x + a * y + shiftY };
}

export function moveBox(box: OrientedBox, motion: Motion): OrientedBox {
  const { x, y } = movePoint(box, motion);
  const scale = Math.hypot(motion.a, motion.b);
  const angle = box.angle + Math.atan2(motion.b, motion.a);
  return { x, y, length: box.length * scale, thickness: box.thickness * scale, angle };
}

/** Returns how far the frame's centre moves, in frame widths and heights. */
export function getCentreShift(motion: Motion, { width, height }: Size): Vector {
  const { x, y } = movePoint({ x: width / 2, y: height / 2 }, motion);
  return { x: x / width - 0.5, y: y / height - 0.5 };
}

/** Returns about what fraction of the view `motion` replaces, by panning, zooming and turning. */
export function getViewChange(motion: Motion, frame: Size): number {
  const { x, y } = getCentreShift(motion, frame);
  return Math.abs(x) + Math.abs(y) + Math.hypot(motion.a - 1, motion.b);
}

export function composeMotions(first: Motion, second: Motion): Motion {
  const { x, y } = movePoint({ x: first.shiftX, y: first.shiftY }, second);
  return {
    a: first.a * second.a - first.b * second.b,
    b: first.a * second.b + first.b * second.a,
    shiftX: x,
    shiftY: y,
  };
}
