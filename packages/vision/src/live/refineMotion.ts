import type { Feature } from './features';
import { composeMotions, type Motion } from './motion';
import { sampleImage, type GreyImage } from './thumbnail';

const MAX_STEP_COUNT = 6;
/** A step that moves the image by less than this many of its pixels is the last. */
const CONVERGED_DISTANCE = 0.15;
/** Differences beyond this many grey levels, as from glare or a passing hand, count for less. */
const OUTLIER_DIFFERENCE = 12;

/** Aligns `features` with `image`, from `initial` on, by inverse compositional Lucas–Kanade. */
export function refineMotion(features: Feature[], image: GreyImage, initial: Motion): Motion {
  let motion = initial;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const solution = solveEquations(buildEquations(features, image, motion));
    if (!solution.every(Number.isFinite)) break;
    const [zoom = 0, turn = 0, shiftX = 0, shiftY = 0] = solution;
    motion = composeMotions({ a: 1 + zoom, b: turn, shiftX, shiftY }, motion);
    const distance =
      Math.hypot(shiftX, shiftY) / image.pixelSize.x + Math.hypot(zoom, turn) * image.width;
    if (distance < CONVERGED_DISTANCE) break;
  }
  return motion;
}

/** Returns the normal equations of zoom, turn, x and y, as an augmented matrix. */
function buildEquations(features: Feature[], image: GreyImage, motion: Motion): number[][] {
  const { a, b, shiftX, shiftY } = motion;
  // Weighted sums of products of the four derivatives and of the difference (d).
  let [zz, zt, zx, zy, zd, tt, tx, ty, td] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  let [xx, xy, xd, yy, yd] = [0, 0, 0, 0, 0];
  for (const { x, y, value, gradientX, gradientY } of features) {
    const difference = value - sampleImage(image, a * x - b * y + shiftX, b * x + a * y + shiftY);
    if (Number.isNaN(difference)) continue;
    const weight = OUTLIER_DIFFERENCE / (OUTLIER_DIFFERENCE + Math.abs(difference));
    const zoom = gradientX * x + gradientY * y;
    const turn = gradientY * x - gradientX * y;
    zz += weight * zoom * zoom;
    zt += weight * zoom * turn;
    zx += weight * zoom * gradientX;
    zy += weight * zoom * gradientY;
    zd += weight * zoom * difference;
    tt += weight * turn * turn;
    tx += weight * turn * gradientX;
    ty += weight * turn * gradientY;
    td += weight * turn * difference;
    xx += weight * gradientX * gradientX;
    xy += weight * gradientX * gradientY;
    xd += weight * gradientX * difference;
    yy += weight * gradientY * gradientY;
    yd += weight * gradientY * difference;
  }
  return [
    [zz, zt, zx, zy, zd],
    [zt, tt, tx, ty, td],
    [zx, tx, xx, xy, xd],
    [zy, ty, xy, yy, yd],
  ];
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
