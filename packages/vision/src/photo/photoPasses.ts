import type { DetectionPass } from '../detection/detectLines';
import { getBandRegion, isVertical, type Size } from '../geometry';
import type { TextLine } from '../lines/textLine';

/** The detector's resolutions, as pixel counts of the whole image. */
const RESOLUTIONS = { coarse: 640 * 480, standard: 1152 * 864, fine: 1856 * 1392 };
/** The most pixels that the detector gets at once, which sets the reader's peak memory. */
const MAX_TILE_PIXEL_COUNT = 1_000_000;
/** The fraction of the image by which tiles overlap: more than a leaning line is wide. */
const TILE_OVERLAP = 0.06;
/** Enlarging an image further shows the detector nothing new. */
const MAX_SCALE = 2.2;
/** In pixels at the standard resolution. Beyond these, the detector misses or breaks up lines. */
const SUITABLE_THICKNESS = { minimum: 14.5, maximum: 34 };
/** A direction with less of the text than this is not searched at a second scale. */
const MIN_DIRECTION_FRACTION = 0.25;

/** Plans a search of the whole image in both directions. */
export function planOverviewPasses(frame: Size): DetectionPass[] {
  return [true, false].flatMap((isRotated) => planTiles(frame, RESOLUTIONS.standard, isRotated));
}

/** Plans another search if the `lines` so far are too small or too large for the first. */
export function planSecondScalePasses(frame: Size, lines: TextLine[]): DetectionPass[] {
  const thickness = getTypicalThickness(lines) * getScale(frame, RESOLUTIONS.standard);
  const { minimum, maximum } = SUITABLE_THICKNESS;
  if (thickness >= minimum && thickness <= maximum) return [];

  const resolution = thickness < minimum ? RESOLUTIONS.fine : RESOLUTIONS.coarse;
  return [true, false]
    .filter((isRotated) => {
      const parallelLines = lines.filter(({ box }) => isVertical(box) === isRotated);
      return sumLengths(parallelLines) >= MIN_DIRECTION_FRACTION * sumLengths(lines);
    })
    .flatMap((isRotated) => planTiles(frame, resolution, isRotated));
}

function sumLengths(lines: TextLine[]): number {
  return lines.reduce((total, { box }) => total + box.length, 0);
}

/** Returns the median by length. With no lines, the type may be too large to have been found. */
function getTypicalThickness(lines: TextLine[]): number {
  const boxes = lines.map(({ box }) => box).sort((left, right) => left.thickness - right.thickness);
  let remainingLength = sumLengths(lines) / 2;
  for (const { length, thickness } of boxes) {
    remainingLength -= length;
    if (remainingLength <= 0) return thickness;
  }
  return Infinity;
}

function getScale({ width, height }: Size, resolution: number): number {
  return Math.min(MAX_SCALE, Math.sqrt(resolution / (width * height)));
}

/** Tiles run the way the text does, so that they cut no line in two. */
function planTiles(frame: Size, resolution: number, isRotated: boolean): DetectionPass[] {
  const scale = getScale(frame, resolution);
  const count = Math.ceil((frame.width * frame.height * scale ** 2) / MAX_TILE_PIXEL_COUNT);
  return Array.from({ length: count }, (_, index) => {
    const band = {
      start: index / count - TILE_OVERLAP / 2,
      end: (index + 1) / count + TILE_OVERLAP / 2,
    };
    return { region: getBandRegion(frame, isRotated ? 'x' : 'y', band), scale, isRotated };
  });
}
