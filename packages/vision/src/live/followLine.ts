import { clamp, getPointAt, type OrientedBox, type Vector } from '../geometry';
import { movePoint, type Motion } from './motion';
import { sampleImage, type GreyImage } from './thumbnail';

/** A line is sampled at about every second thumbnail pixel, within these limits. */
const SAMPLE_COUNT = { minimum: 8, maximum: 20 };
/** A line that is mostly out of view cannot be followed. */
const MIN_VISIBLE_FRACTION = 0.3;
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
  const start = getPointAt(box, -box.length / 2, 0);
  const end = getPointAt(box, box.length / 2, 0);
  const sampleCount = clamp(
    Math.round(box.length / later.pixelSize.x / 2),
    SAMPLE_COUNT.minimum,
    SAMPLE_COUNT.maximum,
  );
  const before = sampleSegment(earlier, start, end, sampleCount);
  for (const [columns, rows] of CORRECTIONS) {
    const motion = {
      a: sceneMotion.a,
      b: sceneMotion.b,
      shiftX: sceneMotion.shiftX + columns * later.pixelSize.x,
      shiftY: sceneMotion.shiftY + rows * later.pixelSize.y,
    };
    const after = sampleSegment(
      later,
      movePoint(start, motion),
      movePoint(end, motion),
      sampleCount,
    );
    const mismatch = getMismatch(before, after);
    if (mismatch <= MAX_MISMATCH) return { motion, mismatch };
    if (mismatch === Infinity) break;
  }
  return null;
}

function sampleSegment(image: GreyImage, start: Vector, end: Vector, count: number): number[] {
  const stepX = (end.x - start.x) / count;
  const stepY = (end.y - start.y) / count;
  const samples: number[] = [];
  for (let position = 0.5; position < count; position++)
    samples.push(sampleImage(image, start.x + position * stepX, start.y + position * stepY));
  return samples;
}

function getMismatch(earlierSamples: number[], laterSamples: number[]): number {
  let count = 0;
  let sumBefore = 0;
  let sumAfter = 0;
  let energy = 0;
  let product = 0;
  for (let index = 0; index < earlierSamples.length; index++) {
    const before = earlierSamples[index]!;
    const after = laterSamples[index]!;
    if (Number.isNaN(before + after)) continue;
    count++;
    sumBefore += before;
    sumAfter += after;
    energy += before * before + after * after;
    product += before * after;
  }
  if (count < MIN_VISIBLE_FRACTION * earlierSamples.length) return Infinity;
  const variance = energy - (sumBefore ** 2 + sumAfter ** 2) / count;
  const covariance = product - (sumBefore * sumAfter) / count;
  return (variance - 2 * covariance) / (variance + 2 * count * NOISE_LEVEL ** 2);
}
