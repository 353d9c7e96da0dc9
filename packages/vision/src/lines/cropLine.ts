import { clamp, getPointAt, type OrientedBox, type Size } from '../geometry';
import type { Crop } from '../graphs/samplingGrid';
import { getRelativeSize } from './prominence';
import type { ReadingMethod, StackedLetters, TextLine } from './textLine';

/**
 * Ways to crop a line, cheapest first. `height` is in pixels, `resolution` in pixels along the
 * line for each thickness of it, and the paddings are in thicknesses.
 */
export const CROP_STYLES = [
  { height: 32, resolution: 40, endPadding: 0.15, sidePadding: 0 },
  { height: 48, resolution: 54, endPadding: 0.5, sidePadding: 0.1 },
  { height: 32, resolution: 76, endPadding: 0.3, sidePadding: -0.08 },
  { height: 48, resolution: 40, endPadding: 0.7, sidePadding: 0.25 },
] as const;

type CropStyle = (typeof CROP_STYLES)[number];

/** Large type is often condensed to fit the spine, and gets up to this much more resolution. */
const MAX_STRETCH = 1.35;
/** The recognizer emits one time step for each 8 pixels. */
const STEP_WIDTH = 8;
const STEP_COUNT = { minimum: 4, maximum: 160 };
/** A stacked letter's cell: its height relative to the letter's, and its width to its height. */
const LETTER_CELL = { heightRatio: 1.4, aspectRatio: 0.75 };

export function cropLine(
  line: TextLine,
  { direction, styleIndex }: ReadingMethod,
  frame: Size,
): Crop {
  const { box, stackedLetters } = line;
  const style = CROP_STYLES[styleIndex] ?? CROP_STYLES[0];
  if (direction === 'stacked' && stackedLetters) return cropLetters(box, stackedLetters, style);

  const cell = {
    ...box,
    length: box.length + 2 * style.endPadding * box.thickness,
    thickness: box.thickness * (1 + 2 * style.sidePadding),
    angle: direction === 'backward' ? box.angle + Math.PI : box.angle,
  };
  const resolution = style.resolution * clamp(getRelativeSize(box, frame), 1, MAX_STRETCH);
  const stepCount = Math.round((resolution * cell.length) / box.thickness / STEP_WIDTH);
  const width = clamp(stepCount, STEP_COUNT.minimum, STEP_COUNT.maximum) * STEP_WIDTH;
  return { cells: [cell], cellSize: { width, height: style.height } };
}

/** Lays stacked letters side by side, as an ordinary line. */
function cropLetters(box: OrientedBox, letters: StackedLetters, style: CropStyle): Crop {
  const cells = letters.centres.map((centre) => ({
    ...getPointAt(box, centre * box.length, 0),
    length: box.thickness * (1 + 2 * style.sidePadding),
    thickness: letters.height * box.length * LETTER_CELL.heightRatio,
    angle: box.angle - Math.PI / 2,
  }));
  return {
    cells,
    cellSize: { width: style.height * LETTER_CELL.aspectRatio, height: style.height },
  };
}
