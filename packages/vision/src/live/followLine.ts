import { getPointAt, type OrientedBox } from '../geometry';
import { movePoint, type Motion } from './motion';
import { sampleImage, type GreyImage } from './thumbnail';

const SAMPLE_COUNT = 20;
/** A line that is mostly out of view cannot be followed. */
const MIN_VISIBLE_SAMPLE_COUNT = 6;
/** In grey levels. Small print blurs to a flat band in a thumbnail, which must match itself. */
const NOISE_LEVEL = 4;
/** 0 for identical samples, and about 1 for unrelated ones. */
const MAX_MISMATCH = 0.35;
/** Perspective moves a line a little off the scene's motion. In thumbnail pixels, nearest first. */
const CORRECTIONS = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
  [2, 0],
  [-2, 0],
  [0, 2],
  [0, -2],
] as const;

/**
 * Returns the motion of one line, or null if its pixels have left the view or clearly changed.
 */
export function followLine(
  box: OrientedBox,
  earlier: GreyImage,
  later: GreyImage,
  sceneMotion: Motion,
): { motion: Motion; mismatch: number } | null {
  for (const [columns, rows] of CORRECTIONS) {
    const motion = {
      ...sceneMotion,
      shiftX: sceneMotion.shiftX + columns * later.pixelSize.x,
      shiftY: sceneMotion.shiftY + rows * later.pixelSize.y,
    };
    const mismatch = getMismatch(box, earlier, later, motion);
    if (mismatch <= MAX_MISMATCH) return { motion, mismatch };
    if (mismatch === Infinity) break;
  }
  return null;
}

function getMismatch(
  box: OrientedBox,
  earlier: GreyImage,
  later: GreyImage,
  motion: Motion,
): number {
  const start = getPointAt(box, -box.length / 2, 0);
  const end = getPointAt(box, box.length / 2, 0);
  const movedStart = movePoint(start, motion);
  const movedEnd = movePoint(end, motion);
  let [count, sumBefore, sumAfter, energy, product] = [0, 0, 0, 0, 0];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const fraction = (index + 0.5) / SAMPLE_COUNT;
    const rest = 1 - fraction;
    const before = sampleImage(
      earlier,
      start.x * rest + end.x * fraction,
      start.y * rest + end.y * fraction,
    );
    const after = sampleImage(
      later,
      movedStart.x * rest + movedEnd.x * fraction,
      movedStart.y * rest + movedEnd.y * fraction,
    );
    if (Number.isNaN(before + after)) continue;
    count++;
    sumBefore += before;
    sumAfter += after;
    energy += before * before + after * after;
    product += before * after;
  }
  if (count < MIN_VISIBLE_SAMPLE_COUNT) return Infinity;
  const variance = energy - (sumBefore ** 2 + sumAfter ** 2) / count;
  const covariance = product - (sumBefore * sumAfter) / count;
  return (variance - 2 * covariance) / (variance + 2 * count * NOISE_LEVEL ** 2);
}
