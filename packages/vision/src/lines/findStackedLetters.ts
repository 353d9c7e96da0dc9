import { getColourOffset, type Frame } from '../frame';
import { getMidpoint, isVertical, type Interval, type OrientedBox } from '../geometry';
import { getEvidence, type StackedLetters, type TextLine } from './textLine';

/** A line that reads as more letters than this for each thickness is ordinary text. */
const MAX_LETTER_DENSITY = 1.2;
/** In thicknesses. No spine has room for a longer stack. */
const MAX_LENGTH = 16;
const SAMPLES_PER_THICKNESS = 12;
/** In line thicknesses from its middle. The outer two see the background. */
const SAMPLE_OFFSETS = [-0.5, -0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.5];
/** A position has ink if its contrast is this fraction of the way from lowest to highest. */
const INK_THRESHOLD = 0.3;
/** In line thicknesses. */
const LETTER_HEIGHT = { minimum: 0.4, maximum: 1.7 };
/** Capitals are all one height, whereas their widths vary by more than this fraction. */
const HEIGHT_TOLERANCE = 0.22;
const MIN_REGULAR_FRACTION = 0.7;
const MIN_LETTER_COUNT = 3;

/** Returns the letters of a vertical line if its ink falls into blocks of one height. */
export function findStackedLetters(frame: Frame, line: TextLine): StackedLetters | null {
  const { box } = line;
  const length = box.length / box.thickness;
  if (!isVertical(box) || length > MAX_LENGTH || getEvidence(line) > MAX_LETTER_DENSITY * length)
    return null;

  const blocks = findInkBlocks(measureContrasts(frame, box));
  const heights = blocks.map(({ start, end }) => end - start).sort((left, right) => left - right);
  const height = heights[heights.length >> 1] ?? 0;
  const regularCount = heights.filter(
    (other) => Math.abs(other / height - 1) < HEIGHT_TOLERANCE,
  ).length;
  const aspectRatio = (height * box.length) / box.thickness;
  const isStack =
    regularCount >= Math.max(MIN_LETTER_COUNT, MIN_REGULAR_FRACTION * blocks.length) &&
    aspectRatio >= LETTER_HEIGHT.minimum &&
    aspectRatio <= LETTER_HEIGHT.maximum;
  const letters = blocks.filter(({ start, end }) => end - start > height / 2);
  return isStack ? { centres: letters.map(getMidpoint), height } : null;
}

/** Returns the range of brightness across the line, at evenly spaced positions along it. */
function measureContrasts(frame: Frame, box: OrientedBox): number[] {
  const { pixels, width, height } = frame;
  const positionCount = Math.ceil((SAMPLES_PER_THICKNESS * box.length) / box.thickness);
  const colourOffset = getColourOffset(frame);
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const contrasts: number[] = [];
  for (let position = 0; position < positionCount; position++) {
    const along = ((position + 0.5) / positionCount - 0.5) * box.length;
    let minimum = Infinity;
    let maximum = 0;
    for (const offset of SAMPLE_OFFSETS) {
      const x = (box.x + along * cos - offset * box.thickness * sin) | 0;
      const y = (box.y + along * sin + offset * box.thickness * cos) | 0;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const index = 4 * (y * width + x) + colourOffset;
      const brightness = pixels[index]! + pixels[index + 1]! + pixels[index + 2]!;
      if (brightness < minimum) minimum = brightness;
      if (brightness > maximum) maximum = brightness;
    }
    contrasts.push(Math.max(0, maximum - minimum));
  }
  return contrasts;
}

function findInkBlocks(contrasts: number[]): Interval[] {
  const lowest = Math.min(...contrasts);
  const threshold = lowest + INK_THRESHOLD * (Math.max(...contrasts) - lowest);
  const blocks: Interval[] = [];
  let block: Interval | null = null;
  for (const [position, contrast] of contrasts.entries()) {
    const end = (position + 1) / contrasts.length - 0.5;
    if (contrast <= threshold) block = null;
    else if (block) block.end = end;
    else blocks.push((block = { start: position / contrasts.length - 0.5, end }));
  }
  return blocks;
}
