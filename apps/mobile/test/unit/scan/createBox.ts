import type { PreviewBox } from '../../../src/features/scan/overlay/previewBox';

/** An upright match, 40 × 300 points, with its top left corner at `x`, `y`. */
export function createBox(id: number, x: number, y = 100): PreviewBox {
  return {
    id,
    kind: 'match',
    corners: [
      { x, y },
      { x: x + 40, y },
      { x: x + 40, y: y + 300 },
      { x, y: y + 300 },
    ],
  };
}
