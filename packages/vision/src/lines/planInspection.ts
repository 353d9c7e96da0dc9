import type { DetectionPass } from '../detection/detectLines';
import { clipRegion, getBoundingRegion, type OrientedBox, type Size } from '../geometry';

/** The margins around the inspected box, in its thicknesses. */
const MARGINS = { along: 1.5, across: 0.4 };
/** About the cost of reading one line. */
const PIXEL_COUNT = 128 * 640;
const MAX_SCALE = 2.5;

/** Plans a close look at one spine, which separates lines that merge at the scale of a shelf. */
export function planInspection(box: OrientedBox, isRotated: boolean, frame: Size): DetectionPass {
  const length = box.length + 2 * MARGINS.along * box.thickness;
  const thickness = box.thickness * (1 + 2 * MARGINS.across);
  const region = clipRegion(getBoundingRegion({ ...box, length, thickness }), frame);
  const area = (region.right - region.left) * (region.bottom - region.top);
  const scale = Math.min(MAX_SCALE, Math.sqrt(PIXEL_COUNT / area));
  return { region, scale, isRotated };
}
