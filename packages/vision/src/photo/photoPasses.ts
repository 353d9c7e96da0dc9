import type { DetectionPass } from '../detection/detectLines';
import { getBandRegion, type Size } from '../geometry';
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

/** Plans a search of the whole image in both directions. */
export function planOverviewPasses(frame: Size): DetectionPass[] {
  return planBothDirections(frame, RESOLUTIONS.standard);
}

/** Plans another search, at a scale that suits the `lines` so far. */
export function planSecondScalePasses(frame: Size, lines: TextLine[]): DetectionPass[] {
  const thickness = getTypicalThickness(lines) * getScale(frame, RESOLUTIONS.standard);
  if (thickness < SUITABLE_THICKNESS.minimum) return planBothDirections(frame, RESOLUTIONS.fine);
  if (thickness > SUITABLE_THICKNESS.maximum) return planBothDirections(frame, RESOLUTIONS.coarse);
  return planTiles(frame, RESOLUTIONS.coarse, true);
}

/** Returns the median by length. With no lines, the type may be too large to have been found. */
function getTypicalThickness(lines: TextLine[]): number {
  const boxes = lines.map(({ box }) => box).sort((left, right) => left.thickness - right.thickness);
  let remainingLength = boxes.reduce((total, { length }) => total + length, 0) / 2;
  for (const { length, thickness } of boxes) {
    remainingLength -= length;
    if (remainingLength <= 0) return thickness;
  }
  return Infinity;
}

function planBothDirections(frame: Size, resolution: number): DetectionPass[] {
  return [...planTiles(frame, resolution, true), ...planTiles(frame, resolution, false)];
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
