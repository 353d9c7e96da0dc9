import { getColourOffset, type Frame } from '../frame';
import { createBox, type OrientedBox } from '../geometry';
import { isSameColour } from '../lines/colours';

// Distances are in widths of the spine.
const STEP = 0.2;
const MAX_EXTENSION = 5;
/** A band, a label or a logo no longer than this does not end the spine. */
const MAX_INTERRUPTION = 0.7;
/** The cover's colour is taken this far inside the box, whose margin may be off the book. */
const REFERENCE_DEPTH = 0.3;
/** From the middle of the spine: its margins, and its neighbours. */
const INNER_OFFSET = 0.3;
const OUTER_OFFSET = 0.6;

/** Extends a box from a spine's text to the ends of its book, as far as the cover's colour goes. */
export function extendSpine(frame: Frame, box: OrientedBox): OrientedBox {
  const along = { start: findEnd(frame, box, -1), end: findEnd(frame, box, 1) };
  return createBox({ along, across: { start: -box.thickness / 2, end: box.thickness / 2 } }, box);
}

function findEnd(frame: Frame, box: OrientedBox, direction: 1 | -1): number {
  const { pixels, width, height } = frame;
  const colourOffset = getColourOffset(frame);
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const getAlong = (distance: number) => direction * (box.length / 2 + distance * box.thickness);
  /** Returns −1 outside the frame. */
  const getIndex = (distance: number, offset: number) => {
    const along = getAlong(distance);
    const x = Math.floor(box.x + along * cos - offset * box.thickness * sin);
    const y = Math.floor(box.y + along * sin + offset * box.thickness * cos);
    return x >= 0 && y >= 0 && x < width && y < height ? 4 * (y * width + x) + colourOffset : -1;
  };
  const haveSameColour = (first: number, second: number) =>
    first >= 0 && second >= 0 && isSameColour(pixels, pixels, first, second);
  // A dark cover blends into a dark background, so it must also differ from what is beside it.
  const isCover = (distance: number, side: 1 | -1) => {
    const inner = getIndex(distance, side * INNER_OFFSET);
    return (
      haveSameColour(getIndex(-REFERENCE_DEPTH, side * INNER_OFFSET), inner) &&
      haveSameColour(inner, getIndex(distance, (-side * INNER_OFFSET) / 2)) &&
      !haveSameColour(inner, getIndex(distance, side * OUTER_OFFSET))
    );
  };

  let end = 0;
  for (
    let distance = STEP;
    distance <= Math.min(MAX_EXTENSION, end + MAX_INTERRUPTION);
    distance += STEP
  ) {
    if (isCover(distance, -1) || isCover(distance, 1)) end = distance;
  }
  return getAlong(end);
}
