import { getColourOffset, type Frame } from '../frame';
import { clamp, getPointAt, type OrientedBox } from '../geometry';

/** Three channels, in the frame's order. */
export type Colour = ArrayLike<number>;

const SAMPLE_COUNT = 7;
/** From the line's middle, in its thicknesses: in the padding around the letters. */
const SAMPLE_OFFSETS = [-0.47, 0.47];
/** Summed over three channels, and growing with brightness as shading does. */
const COLOUR_TOLERANCE = { absolute: 20, relative: 0.12 };

/** Returns the median colour along both sides of a line. */
export function measureBackground(frame: Frame, box: OrientedBox): Colour {
  const { pixels, width, height } = frame;
  const colourOffset = getColourOffset(frame);
  const indices = SAMPLE_OFFSETS.flatMap((offset) =>
    Array.from({ length: SAMPLE_COUNT }, (_, index) => {
      const along = ((index + 0.5) / SAMPLE_COUNT - 0.5) * box.length;
      const { x, y } = getPointAt(box, along, offset * box.thickness);
      return 4 * (clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1)) + colourOffset;
    }),
  );
  return [0, 1, 2].map(
    (channel) =>
      Uint8Array.from(indices, (index) => pixels[index + channel]!).sort()[SAMPLE_COUNT]!,
  );
}

/** Compares the three channels at `firstIndex` of `first` with those at `secondIndex`. */
export function isSameColour(
  first: Colour,
  second: Colour,
  firstIndex = 0,
  secondIndex = 0,
): boolean {
  let excess = -COLOUR_TOLERANCE.absolute;
  for (let channel = 0; channel < 3; channel++) {
    const value = first[firstIndex + channel]!;
    excess += Math.abs(value - second[secondIndex + channel]!) - COLOUR_TOLERANCE.relative * value;
  }
  return excess <= 0;
}
