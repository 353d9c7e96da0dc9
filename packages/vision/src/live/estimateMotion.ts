import { composeMotions, NO_MOTION, type Motion } from './motion';
import { sampleImage, type GreyImage, type Thumbnail } from './thumbnail';

/** A textured pixel of the earlier image. Positions and gradients are in frame pixels. */
interface Feature {
  column: number;
  row: number;
  x: number;
  y: number;
  value: number;
  gradientX: number;
  gradientY: number;
}

/** One feature is taken from each cell of a grid with about this many cells. */
const FEATURE_COUNT = 220;
/** The largest shift between frames that is searched for, as a share of the frame's short side. */
const MAX_SHIFT = 0.45;
const REFINEMENT_STEP_COUNT = 4;
/** Differences beyond this many grey levels, as from glare or a passing hand, count for less. */
const OUTLIER_DIFFERENCE = 12;
/** Aligned images that correlate less than this show different scenes. */
const MIN_CORRELATION = 0.5;

/** Returns how the scene moved between two frames, or null if they do not show the same scene. */
export function estimateMotion(earlier: Thumbnail, later: Thumbnail): Motion | null {
  const { width, height } = earlier.frameSize;
  if (width !== later.frameSize.width || height !== later.frameSize.height) return null;

  const coarseFeatures = selectFeatures(earlier.coarse);
  const shift = searchShift(coarseFeatures, later.coarse);
  const coarseMotion = refineMotion(coarseFeatures, later.coarse, shift);
  const motion = refineMotion(selectFeatures(earlier.fine), later.fine, coarseMotion);
  return getCorrelation(coarseFeatures, later.coarse, motion) >= MIN_CORRELATION ? motion : null;
}

/** Takes the pixel with the steepest gradient on the diagonal of each grid cell. */
function selectFeatures({ values, width, height, pixelSize }: GreyImage): Feature[] {
  const cellSize = Math.max(1, Math.round(Math.sqrt((width * height) / FEATURE_COUNT)));
  const features: Feature[] = [];
  for (let top = 1; top + cellSize < height; top += cellSize) {
    for (let left = 1; left + cellSize < width; left += cellSize) {
      let best = { offset: 0, deltaX: 0, deltaY: 0, steepness: -1 };
      for (let offset = 0; offset < cellSize; offset++) {
        const index = (top + offset) * width + left + offset;
        const deltaX = values[index + 1]! - values[index - 1]!;
        const deltaY = values[index + width]! - values[index - width]!;
        const steepness = deltaX * deltaX + deltaY * deltaY;
        if (steepness > best.steepness) best = { offset, deltaX, deltaY, steepness };
      }
      const column = left + best.offset;
      const row = top + best.offset;
      features.push({
        column,
        row,
        x: (column + 0.5) * pixelSize.x,
        y: (row + 0.5) * pixelSize.y,
        value: values[row * width + column]!,
        gradientX: best.deltaX / 2 / pixelSize.x,
        gradientY: best.deltaY / 2 / pixelSize.y,
      });
    }
  }
  return features;
}

/** Tries every whole-pixel shift, and returns the one at which the features agree best. */
function searchShift(
  allFeatures: Feature[],
  { values, width, height, pixelSize }: GreyImage,
): Motion {
  const features = [...allFeatures]
    .sort((left, right) => Math.abs(right.value) - Math.abs(left.value))
    .slice(0, FEATURE_COUNT / 3);
  const radius = Math.floor(MAX_SHIFT * Math.min(width, height));
  const side = 2 * radius + 1;
  // Each feature votes by how much of its own contrast the shifted pixel explains.
  const votes = new Float32Array(side * side);
  for (const { column, row, value } of features) {
    const contrast = Math.abs(value);
    const left = Math.max(0, column - radius);
    const right = Math.min(width - 1, column + radius);
    for (let y = Math.max(0, row - radius); y <= Math.min(height - 1, row + radius); y++) {
      let voteIndex = (y - row + radius) * side + left - column + radius;
      for (let index = y * width + left, last = y * width + right; index <= last; index++) {
        const difference = values[index]! - value;
        votes[voteIndex++]! += difference < 0 ? contrast + difference : contrast - difference;
      }
    }
  }
  const bestIndex = votes.indexOf(Math.max(...votes));
  const shiftX = ((bestIndex % side) - radius) * pixelSize.x;
  return { ...NO_MOTION, shiftX, shiftY: (Math.floor(bestIndex / side) - radius) * pixelSize.y };
}

/** Inverse compositional Lucas–Kanade alignment. */
function refineMotion(features: Feature[], image: GreyImage, initial: Motion): Motion {
  let motion = initial;
  for (let step = 0; step < REFINEMENT_STEP_COUNT; step++) {
    const { a, b, shiftX, shiftY } = motion;
    // The normal equations of the four parameters, with the right-hand side as a fifth column.
    const equations = [0, 1, 2, 3].map(() => [0, 0, 0, 0, 0]);
    for (const { x, y, value, gradientX, gradientY } of features) {
      const difference = value - sampleImage(image, a * x - b * y + shiftX, b * x + a * y + shiftY);
      if (Number.isNaN(difference)) continue;
      const weight = Math.min(1, OUTLIER_DIFFERENCE / Math.abs(difference));
      const terms = [
        gradientX * x + gradientY * y,
        gradientY * x - gradientX * y,
        gradientX,
        gradientY,
        difference,
      ];
      for (let row = 0; row < 4; row++) {
        const equation = equations[row]!;
        const factor = weight * terms[row]!;
        for (let column = 0; column < 5; column++) equation[column]! += factor * terms[column]!;
      }
    }
    const solution = solveEquations(equations);
    if (!solution.every(Number.isFinite)) break;
    const [zoom = 0, turn = 0, deltaX = 0, deltaY = 0] = solution;
    motion = composeMotions({ a: 1 + zoom, b: turn, shiftX: deltaX, shiftY: deltaY }, motion);
  }
  return motion;
}

/** Gauss–Jordan elimination. Normal equations need no pivoting. */
function solveEquations(equations: number[][]): number[] {
  equations.forEach((pivotRow, pivot) => {
    for (const row of equations) {
      if (row === pivotRow) continue;
      const factor = row[pivot]! / pivotRow[pivot]!;
      for (let column = pivot; column < row.length; column++)
        row[column]! -= factor * pivotRow[column]!;
    }
  });
  return equations.map((row, index) => row[equations.length]! / row[index]!);
}

function getCorrelation(features: Feature[], image: GreyImage, motion: Motion): number {
  const { a, b, shiftX, shiftY } = motion;
  let product = 0;
  let earlierEnergy = 0;
  let laterEnergy = 0;
  for (const { x, y, value } of features) {
    const laterValue = sampleImage(image, a * x - b * y + shiftX, b * x + a * y + shiftY);
    if (Number.isNaN(laterValue)) continue;
    product += value * laterValue;
    earlierEnergy += value * value;
    laterEnergy += laterValue * laterValue;
  }
  return product / Math.sqrt(earlierEnergy * laterEnergy);
}
