import { DisjointSets } from '../DisjointSets';
import { createBox, FRAME_AXES, type OrientedBox } from '../geometry';

/** Consecutive text pixels of one row, from `start` to just before `end`. */
interface Run {
  row: number;
  start: number;
  end: number;
  probabilitySum: number;
}

export interface Detection {
  box: OrientedBox;
  /** The mean probability of the line's pixels. */
  score: number;
}

/** A rounder component has no reliable direction, and is taken as horizontal. */
const MIN_ELONGATION = 1.8;
/** Keeps a bump on a component from thickening the whole line. Relative to the mean thickness. */
const MAX_THICKNESS_RATIO = 1.25;

/** Fits a box to each connected component in the outputs of the text runs graph. */
export function findTextComponents(transitions: Int32Array, sums: Float32Array): Detection[] {
  const runs: Run[] = [];
  for (let index = 0; index < sums.length; index += 2) {
    runs.push({
      row: transitions[index]!,
      start: transitions[sums.length + index]!,
      end: transitions[sums.length + index + 1]!,
      probabilitySum: sums[index + 1]! - sums[index]!,
    });
  }
  return connectRuns(runs).map(fitBox);
}

function connectRuns(runs: Run[]): Run[][] {
  const components = new DisjointSets(runs.length);
  let upperIndex = 0;
  let lowerIndex = 0;
  while (lowerIndex < runs.length) {
    const upper = runs[upperIndex]!;
    const lower = runs[lowerIndex]!;
    const rowDistance = lower.row - upper.row;
    if (rowDistance === 1 && upper.start < lower.end && lower.start < upper.end) {
      components.merge(lowerIndex, upperIndex);
    }
    if (rowDistance > 1 || (rowDistance === 1 && upper.end < lower.end)) upperIndex++;
    else lowerIndex++;
  }
  return components.partition(runs);
}

function fitBox(runs: Run[]): Detection {
  const angle = getPrincipalAngle(runs);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const absoluteCos = Math.abs(cos);
  const absoluteSin = Math.abs(sin);
  const along = { start: Infinity, end: -Infinity };
  const across = { start: Infinity, end: -Infinity };
  let area = 0;
  let probabilitySum = 0;
  let acrossSum = 0;
  // Without a JIT, each Math.min and Math.max would be a function call.
  for (const run of runs) {
    const length = run.end - run.start;
    const x = (run.start + run.end) / 2;
    const y = run.row + 0.5;
    const alongCentre = x * cos + y * sin;
    const acrossCentre = y * cos - x * sin;
    const alongRadius = ((length - 1) * absoluteCos + 1) / 2;
    const acrossRadius = ((length - 1) * absoluteSin + 1) / 2;
    if (alongCentre - alongRadius < along.start) along.start = alongCentre - alongRadius;
    if (alongCentre + alongRadius > along.end) along.end = alongCentre + alongRadius;
    if (acrossCentre - acrossRadius < across.start) across.start = acrossCentre - acrossRadius;
    if (acrossCentre + acrossRadius > across.end) across.end = acrossCentre + acrossRadius;
    area += length;
    acrossSum += acrossCentre * length;
    probabilitySum += run.probabilitySum;
  }
  const maxRadius = (MAX_THICKNESS_RATIO * area) / (along.end - along.start) / 2;
  across.start = Math.max(across.start, acrossSum / area - maxRadius);
  across.end = Math.min(across.end, acrossSum / area + maxRadius);
  return {
    box: createBox({ along, across }, { ...FRAME_AXES, angle }),
    score: probabilitySum / area,
  };
}

/** Returns the direction of the component's long axis, from its second moments. */
function getPrincipalAngle(runs: Run[]): number {
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { row, start, end } of runs) {
    const length = end - start;
    const x = (start + end) / 2;
    area += length;
    sumX += length * x;
    sumY += length * row;
    sumXX += length * (x * x + (length * length) / 12);
    sumXY += length * x * row;
    sumYY += length * (row * row + 1 / 12);
  }
  const varianceX = sumXX / area - (sumX / area) ** 2;
  const varianceY = sumYY / area - (sumY / area) ** 2;
  const covariance = sumXY / area - (sumX * sumY) / area ** 2;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
  return elongation < MIN_ELONGATION ? 0 : Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}
