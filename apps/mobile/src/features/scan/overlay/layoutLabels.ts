import type { Point } from '@spinehound/types';
import type { PreviewBox } from './previewBox';
import type { Size } from './previewMapping';

const LABEL_GAP = 12;
/** Keeps the pointer clear of the label's rounded corners. */
const POINTER_MARGIN = 14;

export interface LabelBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type LabelSizes = Record<number, Size>;

export interface LabelLayout extends Point, Size {
  id: number;
  /** The distance from the label's left edge to the tip of its pointer. */
  pointerX: number;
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

/**
 * Centres a label above each match that has an entry in `sizes`, keeps it inside `bounds`, and moves
 * it down past any earlier label that it would cover.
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
    if (!size || kind === 'unmatched') continue;
    const [topLeft, topRight] = corners;
    const spineX = (topLeft.x + topRight.x) / 2;
    const x = clamp(spineX - size.width / 2, bounds.left, bounds.right - size.width);
    const preferredY = Math.min(topLeft.y, topRight.y) - size.height - LABEL_GAP;
    const label = {
      id,
      ...size,
      x,
      y: clamp(preferredY, bounds.top, bounds.bottom - size.height),
      pointerX: clamp(spineX - x, POINTER_MARGIN, size.width - POINTER_MARGIN),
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
