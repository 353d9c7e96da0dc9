import type { Point } from '@spinehound/types';

/** The width and height of a thumbnail in pixels. Shifts below are in these pixels too. */
export const THUMBNAIL_SIZE = 96;

const SEARCH_RADIUS = 16;
/** Profiles that correlate less than this show different scenes, or a blank wall. */
const MIN_CORRELATION = 0.5;
// Measuring against a reference frame, not the previous one, keeps rounding errors from adding up.
const MAX_REFERENCE_SHIFT = 8;
const MAX_REFERENCE_AGE_FRAMES = 15;

/** Differences ignore exposure. Taken two pixels apart, they give a triangular correlation peak. */
function differentiate(sums: number[]): number[] {
  return sums.slice(2).map((sum, index) => sum - sums[index]!);
}

function correlate(reference: number[], profile: number[], shift: number): number {
  let product = 0;
  let referenceEnergy = 0;
  let profileEnergy = 0;
  const endIndex = Math.min(reference.length, profile.length - shift);
  for (let index = Math.max(0, -shift); index < endIndex; index++) {
    const referenceValue = reference[index]!;
    const value = profile[index + shift]!;
    product += referenceValue * value;
    referenceEnergy += referenceValue * referenceValue;
    profileEnergy += value * value;
  }
  return product === 0 ? 0 : product / Math.sqrt(referenceEnergy * profileEnergy);
}

/** Returns the sub-pixel shift near `expectedShift` that aligns the profiles, or null. */
function findShift(reference: number[], profile: number[], expectedShift: number): number | null {
  const firstShift = Math.round(expectedShift) - SEARCH_RADIUS;
  const correlations = Array.from({ length: 2 * SEARCH_RADIUS + 1 }, (_, index) =>
    correlate(reference, profile, firstShift + index),
  );
  const peak = Math.max(...correlations);
  const peakIndex = correlations.indexOf(peak);
  const before = correlations[peakIndex - 1];
  const after = correlations[peakIndex + 1];
  if (peak < MIN_CORRELATION || before === undefined || after === undefined) return null;
  return firstShift + peakIndex + (after - before) / (2 * (peak - Math.min(before, after)));
}

class AxisTracker {
  private reference = { profile: [] as number[], totalShift: 0, ageFrames: 0 };
  private totalShift = 0;

  update(profile: number[]): number {
    const { reference } = this;
    const shift = findShift(reference.profile, profile, this.totalShift - reference.totalShift);
    if (shift !== null) this.totalShift = reference.totalShift + shift;

    reference.ageFrames++;
    const isReferenceStale =
      shift === null ||
      Math.abs(shift) > MAX_REFERENCE_SHIFT ||
      reference.ageFrames > MAX_REFERENCE_AGE_FRAMES;
    if (isReferenceStale) this.reference = { profile, totalShift: this.totalShift, ageFrames: 0 };
    return this.totalShift;
  }
}

/**
 * Measures how far the scene has moved across the frame, by aligning the column sums and the row
 * sums of successive thumbnails. Unlike the scanner, it is cheap enough for every camera frame.
 */
export class ShiftTracker {
  private readonly horizontal = new AxisTracker();
  private readonly vertical = new AxisTracker();

  /** Returns the shift since the first thumbnail, in frame widths and heights. */
  update(thumbnail: Uint8Array): Point {
    const columnSums = new Array<number>(THUMBNAIL_SIZE).fill(0);
    const rowSums = new Array<number>(THUMBNAIL_SIZE).fill(0);
    for (let row = 0; row < THUMBNAIL_SIZE; row++) {
      for (let column = 0; column < THUMBNAIL_SIZE; column++) {
        const value = thumbnail[row * THUMBNAIL_SIZE + column]!;
        columnSums[column]! += value;
        rowSums[row]! += value;
      }
    }
    return {
      x: this.horizontal.update(differentiate(columnSums)) / THUMBNAIL_SIZE,
      y: this.vertical.update(differentiate(rowSums)) / THUMBNAIL_SIZE,
    };
  }
}
