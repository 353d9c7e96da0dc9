import type { Corners, Point } from '@spinehound/types';
import type { PreviewBox } from './previewBox';
import type { Rect, Size } from './previewMapping';

const LABEL_GAP = 12;
/** Keeps the pointer clear of the label's rounded corners. */
const POINTER_MARGIN = 14;
/** A label moves aside only to uncover this much of a spine's length, so that it does not flicker. */
const MIN_UNCOVERED_LENGTH = 14;

/** In order of preference. */
const PLACEMENTS = ['above', 'right', 'left'] as const;
type Placement = (typeof PLACEMENTS)[number];

export interface LabelBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type LabelSizes = Record<number, Size>;

export interface LabelLayout extends Rect {
  id: number;
  placement: Placement;
  /** The pointer's centre, on the label's edge, relative to the label's top left corner. */
  pointer: Point;
}

interface LabelTarget {
  id: number;
  size: Size;
  /** The spine's full height, and its width where it is level with a label beside it. */
  spine: Rect;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

function measureOverlapArea(first: Rect, second: Rect): number {
  'worklet';
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** A leaning spine is much narrower at one level than its bounding box. */
function measureSpine(corners: Corners, labelHeight: number, bounds: LabelBounds): Rect {
  'worklet';
  const top = Math.min(...corners.map(({ y }) => y));
  const bottom = Math.max(...corners.map(({ y }) => y));
  const bandTop = clamp(bounds.top, top, bottom - labelHeight);
  const bandBottom = bandTop + labelHeight;

  const edgeXs = corners.flatMap((start, index) => {
    const end = corners[(index + 1) % corners.length]!;
    if (Math.max(start.y, end.y) < bandTop || Math.min(start.y, end.y) > bandBottom) return [];
    if (start.y === end.y) return [start.x, end.x];
    const slope = (end.x - start.x) / (end.y - start.y);
    return [start, end].map(({ x, y }) => x + slope * (clamp(y, bandTop, bandBottom) - y));
  });
  const left = Math.min(...edgeXs);
  return { x: left, y: top, width: Math.max(...edgeXs) - left, height: bottom - top };
}

/** Keeps the label inside `bounds`, and moves it down past `otherLabels`, which are sorted by y. */
function placeLabel(
  { id, size, spine }: LabelTarget,
  placement: Placement,
  bounds: LabelBounds,
  otherLabels: LabelLayout[],
): LabelLayout {
  'worklet';
  const { width, height } = size;
  const spineCenterX = spine.x + spine.width / 2;
  const preferred = {
    above: { x: spineCenterX - width / 2, y: spine.y - LABEL_GAP - height },
    right: { x: spine.x + spine.width + LABEL_GAP, y: spine.y },
    left: { x: spine.x - LABEL_GAP - width, y: spine.y },
  }[placement];

  const x = clamp(preferred.x, bounds.left, bounds.right - width);
  let y = clamp(preferred.y, bounds.top, bounds.bottom - height);
  for (const other of otherLabels) {
    if (measureOverlapArea({ x, y, width, height }, other) > 0) {
      y = other.y + other.height + LABEL_GAP;
    }
  }

  const pointer = {
    above: { x: clamp(spineCenterX - x, POINTER_MARGIN, width - POINTER_MARGIN), y: height },
    right: { x: 0, y: height / 2 },
    left: { x: width, y: height / 2 },
  }[placement];
  return { id, placement, x, y, width, height, pointer };
}

/** `candidates` has a layout for each of `PLACEMENTS`, in that order. */
function chooseLayout(
  candidates: LabelLayout[],
  previousPlacement: Placement,
  minUncoveredArea: number,
  spines: Rect[],
): LabelLayout {
  'worklet';
  const coveredAreas = candidates.map((label) =>
    spines.reduce((area, spine) => area + measureOverlapArea(label, spine), 0),
  );
  if (coveredAreas[0] === 0) return candidates[0]!;
  const previousIndex = PLACEMENTS.indexOf(previousPlacement);
  const bestIndex = coveredAreas.indexOf(Math.min(...coveredAreas));
  const uncoveredArea = coveredAreas[previousIndex]! - coveredAreas[bestIndex]!;
  return candidates[uncoveredArea >= minUncoveredArea ? bestIndex : previousIndex]!;
}

/**
 * Lays out a label for each match that has an entry in `sizes`: above its spine, or beside it where
 * that would cover a match, as it does when the view crops the spine's top.
 */
export function layoutLabels(
  boxes: PreviewBox[],
  sizes: LabelSizes,
  bounds: LabelBounds,
  previousLabels: LabelLayout[],
): LabelLayout[] {
  'worklet';
  const targets = boxes.flatMap(({ id, kind, corners }) => {
    const size = sizes[id];
    if (!size || kind === 'unmatched') return [];
    return { id, size, spine: measureSpine(corners, size.height, bounds) };
  });
  const spines = targets.map(({ spine }) => spine);

  const labels: LabelLayout[] = [];
  for (const target of targets) {
    const candidates = PLACEMENTS.map((placement) => placeLabel(target, placement, bounds, labels));
    const previousPlacement = previousLabels.find(({ id }) => id === target.id)?.placement;
    const minUncoveredArea = MIN_UNCOVERED_LENGTH * Math.min(target.size.width, target.spine.width);
    labels.push(chooseLayout(candidates, previousPlacement ?? 'above', minUncoveredArea, spines));
    labels.sort((first, second) => first.y - second.y);
  }
  return labels;
}
