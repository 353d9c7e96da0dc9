import type { Frame } from '../frame';
import {
  clipRegion,
  getBoundingRegion,
  getPointAt,
  isVertical,
  type OrientedBox,
  type Region,
  type Size,
  type Vector,
} from '../geometry';
import { getCropInputs } from '../graphs/cropGraph';
import { getFrameInputs } from '../graphs/frameInputs';
import type { Models } from '../models';
import { getFloats, getIntegers, type ModelInputs } from '../onnx/Model';
import { findTextComponents, type Detection } from './textComponents';

/** One run of the detector. */
export interface DetectionPass {
  /** Whole pixels of the frame. */
  region: Region;
  scale: number;
  /** The detector is best at horizontal text, so standing books need a 90° rotation. */
  isRotated: boolean;
}

/** The detector's input sides are multiples of this. */
const SIZE_STEP = 32;
/** Black and white are about this far from zero in the images that the detector was trained on. */
const INPUT_AMPLITUDE = 2;
const MIN_SCORE = 0.5;
/** Lines that stand on end in the detector's view are often several merged into one. */
const PERPENDICULAR_SCORE_FACTOR = 0.25;
/** In the detector's pixels. Anything smaller is noise. */
const MIN_CORE = { length: 5, thickness: 2 };
/** In frame pixels. Thinner text has too few pixels to be read. */
const MIN_THICKNESS = 6;
/** The detector marks a shrunken core of each line. DBNet's unclip ratios grow it back. */
const UNCLIP_RATIOS = { length: 1.6, thickness: 1.25 };

export function fitInputSize(width: number, height: number): Size {
  const fitSide = (side: number) => Math.max(1, Math.round(side / SIZE_STEP)) * SIZE_STEP;
  return { width: fitSide(width), height: fitSide(height) };
}

export function getInputSize({ region, scale }: DetectionPass): Size {
  return fitInputSize((region.right - region.left) * scale, (region.bottom - region.top) * scale);
}

/** Finds lines of text. Boxes are in frame pixels, and point rightwards or downwards. */
export async function detectLines(
  models: Models,
  frame: Frame,
  pass: DetectionPass,
): Promise<Detection[]> {
  const { region, isRotated } = pass;
  const { width, height } = getInputSize(pass);
  const image = await (isRotated ? models.rotatedInput : models.uprightInput).run({
    ...getFrameInputs(frame),
    start: [region.top, region.left],
    end: [region.bottom, region.right],
    size: [1, height, width, 4],
  });
  const toFrame = ({ x, y }: Vector) => ({
    x: region.left + ((isRotated ? width - y : x) * (region.right - region.left)) / width,
    y: region.top + ((isRotated ? x : y) * (region.bottom - region.top)) / height,
  });
  return mapDetections(await runDetector(models, image), toFrame).filter(
    ({ box }) => !touchesInnerBorder(box, region, frame),
  );
}

/** Finds the lines in `area`, which the detector sees straightened and at full contrast. */
export async function detectLinesInArea(
  models: Models,
  frame: Frame,
  area: OrientedBox,
  inputSize: Size,
): Promise<Detection[]> {
  const { width, height } = inputSize;
  const crop = { cells: [area], cellSize: inputSize };
  const image = await models.crop.run(getCropInputs(frame, crop, INPUT_AMPLITUDE));
  const wholeLines = (await runDetector(models, image)).filter(({ box }) => {
    const { left, top, right, bottom } = getBoundingRegion(box);
    return left >= 0 && top >= 0 && right <= width && bottom <= height;
  });
  return mapDetections(wholeLines, ({ x, y }) =>
    getPointAt(area, (x / width - 0.5) * area.length, (y / height - 0.5) * area.thickness),
  );
}

/** Returns the lines in the pixels of `image`. */
async function runDetector(models: Models, image: ModelInputs): Promise<Detection[]> {
  const runs = await models.textRuns.run(await models.detector.run(image));
  return findTextComponents(getIntegers(runs, 'transitions'), getFloats(runs, 'sums'))
    .filter(({ box }) => box.length >= MIN_CORE.length && box.thickness >= MIN_CORE.thickness)
    .filter(({ score }) => score >= MIN_SCORE)
    .map(({ box, score }) => ({
      box: unclipBox(box),
      score: isVertical(box) ? score * PERPENDICULAR_SCORE_FACTOR : score,
    }));
}

function mapDetections(detections: Detection[], toFrame: (point: Vector) => Vector): Detection[] {
  return detections
    .map(({ box, score }) => ({ box: mapBox(box, toFrame), score }))
    .filter(({ box }) => box.thickness >= MIN_THICKNESS);
}

/** A line that the region cuts, and the frame does not, is a fragment. */
function touchesInnerBorder(box: OrientedBox, region: Region, frame: Size): boolean {
  const bounds = clipRegion(getBoundingRegion(box), frame);
  return (
    bounds.left < region.left ||
    bounds.top < region.top ||
    bounds.right > region.right ||
    bounds.bottom > region.bottom
  );
}

function unclipBox(core: OrientedBox): OrientedBox {
  const growth = (core.length * core.thickness) / (core.length + core.thickness);
  return {
    ...core,
    length: core.length + UNCLIP_RATIOS.length * growth,
    thickness: core.thickness + UNCLIP_RATIOS.thickness * growth,
  };
}

function mapBox(box: OrientedBox, mapPoint: (point: Vector) => Vector): OrientedBox {
  const { x, y } = mapPoint(box);
  const end = mapPoint(getPointAt(box, box.length / 2, 0));
  const side = mapPoint(getPointAt(box, 0, box.thickness / 2));
  const sign = end.x - x + (end.y - y) < 0 ? -1 : 1;
  return {
    x,
    y,
    length: 2 * Math.hypot(end.x - x, end.y - y),
    thickness: 2 * Math.hypot(side.x - x, side.y - y),
    angle: Math.atan2(sign * (end.y - y), sign * (end.x - x)),
  };
}
