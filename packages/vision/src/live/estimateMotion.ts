import { SHIFT_RADIUS } from '../graphs/shiftGraph';
import type { Models } from '../models';
import { getIntegers } from '../onnx/Model';
import { selectFeatures, type Feature } from './features';
import { NO_MOTION, type Motion } from './motion';
import { refineMotion } from './refineMotion';
import { sampleImage, type GreyImage, type Thumbnail } from './thumbnail';

interface Alignment {
  motion: Motion;
  /** The fraction of the view that differs even after alignment, as when a book is pulled out. */
  changedFraction: number;
}

/** Aligned images that correlate less than this show different scenes. */
const MIN_CORRELATION = 0.5;
/** In grey levels. A feature that differs by more than this plus its own contrast has changed. */
const CHANGE_DIFFERENCE = 14;

/** Returns how the scene moved between two frames, or null if they do not show the same scene. */
export async function estimateMotion(
  models: Models,
  earlier: Thumbnail,
  later: Thumbnail,
): Promise<Alignment | null> {
  const { width, height } = earlier.frameSize;
  if (width !== later.frameSize.width || height !== later.frameSize.height) return null;
  if (earlier.isBlank && later.isBlank) return { motion: NO_MOTION, changedFraction: 0 };

  const coarseFeatures = selectFeatures(earlier.coarse);
  const shift = await findShift(models, earlier.coarse, later.coarse);
  const coarseMotion = refineMotion(coarseFeatures, later.coarse, shift);
  if (compareFeatures(coarseFeatures, later.coarse, coarseMotion).correlation < MIN_CORRELATION)
    return null;

  const fineFeatures = selectFeatures(earlier.fine);
  const motion = refineMotion(fineFeatures, later.fine, coarseMotion);
  return {
    motion,
    changedFraction: compareFeatures(fineFeatures, later.fine, motion).changedFraction,
  };
}

async function findShift(models: Models, earlier: GreyImage, later: GreyImage): Promise<Motion> {
  const shape = [1, 1, later.height, later.width];
  const outputs = await models.shift.run({
    earlier: { values: earlier.values, shape },
    later: { values: later.values, shape },
  });
  const [index = 0] = getIntegers(outputs, 'index');
  const side = 2 * SHIFT_RADIUS + 1;
  return {
    ...NO_MOTION,
    shiftX: ((index % side) - SHIFT_RADIUS) * later.pixelSize.x,
    shiftY: (Math.floor(index / side) - SHIFT_RADIUS) * later.pixelSize.y,
  };
}

function compareFeatures(features: Feature[], image: GreyImage, { a, b, shiftX, shiftY }: Motion) {
  let product = 0;
  let earlierEnergy = 0;
  let laterEnergy = 0;
  let changedCount = 0;
  for (const { x, y, value, gradientX, gradientY } of features) {
    const laterValue = sampleImage(image, a * x - b * y + shiftX, b * x + a * y + shiftY);
    if (Number.isNaN(laterValue)) continue;
    product += value * laterValue;
    earlierEnergy += value * value;
    laterEnergy += laterValue * laterValue;
    const contrast = (Math.abs(gradientX) + Math.abs(gradientY)) * image.pixelSize.x;
    if (Math.abs(value - laterValue) > CHANGE_DIFFERENCE + contrast) changedCount++;
  }
  return {
    correlation: product / Math.sqrt(earlierEnergy * laterEnergy) || 0,
    changedFraction: changedCount / features.length,
  };
}
