import type { DetectionPass } from '../detection/detectLines';
import { getBandRegion, isVertical, type Size } from '../geometry';
import type { TextLine } from '../lines/textLine';

/** The most pixels that the detector gets at once, which sets the reader's peak memory. */
const MAX_PASS_PIXEL_COUNT = 1280 * 960;
/** Enlarging a picture further shows the detector nothing new. */
const MAX_SCALE = 2.2;
/** In the detector's pixels. Where such lines are common, it has merged or missed thinner ones. */
const SMALL_THICKNESS = 15;
const MIN_SMALL_SHARE = 0.5;
/** The second scale, relative to the overview's, for small and for large type. */
const SCALE_FACTORS = { small: 1.6, large: 0.6 };
/** The share of the picture by which tiles overlap: more than a line's thickness. */
const TILE_OVERLAP = 0.03;

/** Plans a search of the whole picture in both directions. */
export function planOverviewPasses(frame: Size): DetectionPass[] {
  return [true, false].flatMap((isRotated) => planTiles(frame, getOverviewScale(frame), isRotated));
}

/** Plans another search in the main direction of the `lines` found, at a scale that suits them. */
export function planSecondScalePasses(frame: Size, lines: TextLine[]): DetectionPass[] {
  const getLength = (subset: TextLine[]) =>
    subset.reduce((total, { box }) => total + box.length, 0);
  const overviewScale = getOverviewScale(frame);
  const smallLines = lines.filter(({ box }) => box.thickness * overviewScale < SMALL_THICKNESS);
  const typeSize = getLength(smallLines) > MIN_SMALL_SHARE * getLength(lines) ? 'small' : 'large';
  const isRotated = getLength(lines.filter(({ box }) => isVertical(box))) >= getLength(lines) / 2;
  return planTiles(frame, Math.min(MAX_SCALE, overviewScale * SCALE_FACTORS[typeSize]), isRotated);
}

function getOverviewScale({ width, height }: Size): number {
  return Math.min(MAX_SCALE, Math.sqrt(MAX_PASS_PIXEL_COUNT / (width * height)));
}

/** Tiles run the way the text does, so that they cut no line in two. */
function planTiles(frame: Size, scale: number, isRotated: boolean): DetectionPass[] {
  const count = Math.ceil(
    Math.round(frame.width * frame.height * scale ** 2) / MAX_PASS_PIXEL_COUNT,
  );
  return Array.from({ length: count }, (_, index) => {
    const band = {
      start: index / count - TILE_OVERLAP / 2,
      end: (index + 1) / count + TILE_OVERLAP / 2,
    };
    return { region: getBandRegion(frame, isRotated ? 'x' : 'y', band), scale, isRotated };
  });
}
