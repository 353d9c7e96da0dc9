import type { Point } from '@spinehound/types';

/** The width and height of a thumbnail in pixels. Shifts below are in these pixels too. */
export const THUMBNAIL_SIZE = 96;

const SEARCH_RADIUS = 16;
/** Profiles that correlate less than this show different scenes, or a blank wall. */
const MIN_CORRELATION = 0.5;
// Measuring against a reference frame, not the previous one, keeps rounding errors from adding up.
const MAX_REFERENCE_SHIFT = 8;
const MAX_REFERENCE_AGE_FRAMES = 15;

interface AxisTracking {
  totalShift: number;
  reference: { profile: number[]; totalShift: number; ageFrames: number };
}

/** Plain data, so that it can pass between a phone's threads. */
export interface ShiftTracking {
  horizontal: AxisTracking;
  vertical: AxisTracking;
}

const INITIAL_AXIS = { totalShift: 0, reference: { profile: [], totalShift: 0, ageFrames: 0 } };
export const INITIAL_TRACKING: ShiftTracking = { horizontal: INITIAL_AXIS, vertical: INITIAL_AXIS };

/** Differences ignore exposure. Taken two pixels apart, they give a triangular correlation peak. */
function differentiate(sums: number[]): number[] {
  'worklet';
  return sums.slice(2).map((sum, index) => sum - sums[index]!);
}

function correlate(reference: number[], profile: number[], shift: number): number {
  'worklet';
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
  'worklet';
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

function trackAxis(axis: AxisTracking, profile: number[]): AxisTracking {
  'worklet';
  const { reference } = axis;
  const shift = findShift(reference.profile, profile, axis.totalShift - reference.totalShift);
  const totalShift = shift === null ? axis.totalShift : reference.totalShift + shift;

  const ageFrames = reference.ageFrames + 1;
  const isReferenceStale =
    shift === null || Math.abs(shift) > MAX_REFERENCE_SHIFT || ageFrames > MAX_REFERENCE_AGE_FRAMES;
  return {
    totalShift,
    reference: isReferenceStale
      ? { profile, totalShift, ageFrames: 0 }
      : { ...reference, ageFrames },
  };
}

/**
 * Measures how far the scene has moved across the frame, by aligning the column sums and the row
 * sums of successive thumbnails. Unlike the scanner, it is cheap enough for every camera frame.
 * `thumbnail` is the upright frame's brightness, stretched to a square, row by row.
 */
export function trackShift(tracking: ShiftTracking, thumbnail: Uint8Array): ShiftTracking {
  'worklet';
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
    horizontal: trackAxis(tracking.horizontal, differentiate(columnSums)),
    vertical: trackAxis(tracking.vertical, differentiate(rowSums)),
  };
}

/** Returns the shift since the first thumbnail, in frame widths and heights. */
export function getShift({ horizontal, vertical }: ShiftTracking): Point {
  'worklet';
  return { x: horizontal.totalShift / THUMBNAIL_SIZE, y: vertical.totalShift / THUMBNAIL_SIZE };
}
