import type { Corners, Point } from '@spinehound/types';
import type { PreviewBox } from './previewBox';
import type { Size } from './previewMapping';

const LABEL_GAP = 6;

export interface LabelBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type LabelSizes = Record<number, Size>;

export interface LabelLayout extends Point, Size {
  id: number;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

function isOverlapping(label: LabelLayout, other: LabelLayout): boolean {
  'worklet';
  return (
    label.x < other.x + other.width &&
    other.x < label.x + label.width &&
    label.y < other.y + other.height &&
    other.y < label.y + label.height
  );
}

function isInView(corners: Corners, bounds: LabelBounds): boolean {
  'worklet';
  return (
    corners.some(({ x }) => x > bounds.left) &&
    corners.some(({ x }) => x < bounds.right) &&
    corners.some(({ y }) => y > 0) &&
    corners.some(({ y }) => y < bounds.bottom)
  );
}

/**
 * Centres a label above each match in view that has an entry in `sizes`, keeps it inside `bounds`,
 * and moves it down past any earlier label that it would cover.
 */
export function layoutLabels(
  boxes: PreviewBox[],
  sizes: LabelSizes,
  bounds: LabelBounds,
): LabelLayout[] {
  'worklet';
  const labels: LabelLayout[] = [];
  for (const { id, kind, corners } of boxes) {
    const size = sizes[id];
    if (!size || kind === 'unmatched' || !isInView(corners, bounds)) continue;
    const [topLeft, topRight] = corners;
    const preferredX = (topLeft.x + topRight.x - size.width) / 2;
    const preferredY = Math.min(topLeft.y, topRight.y) - size.height - LABEL_GAP;
    const label = {
      id,
      ...size,
      x: clamp(preferredX, bounds.left, bounds.right - size.width),
      y: clamp(preferredY, bounds.top, bounds.bottom - size.height),
    };
    for (const other of labels) {
      if (isOverlapping(label, other)) label.y = other.y + other.height + LABEL_GAP;
    }
    labels.push(label);
    // One pass from top to bottom then resolves every overlap.
    labels.sort((first, second) => first.y - second.y);
  }
  return labels;
}
