import type { Frame } from '../frame';
import { isVertical, swapAxes, type OrientedBox } from '../geometry';
import type { Models } from '../models';
import { findEdges, type Edge } from './findEdges';

/** The long edges around one line, among which are the sides of its book. */
export interface BookEdges {
  /** Whether the line is set across its spine, so that the edges are perpendicular to it. */
  isCrosswise: boolean;
  edges: Edge[];
}

/** The area searched around a line along its spine, in line thicknesses. */
const LENGTHWISE_AREA = { width: 7, minLength: 10, overhang: 4 };
/** The area searched around a line across its spine, in line lengths. */
const CROSSWISE_AREA = { width: 2.6, length: 3 };
/** No spine is wider than this many thicknesses of a line across it. */
const MAX_CROSSWISE_LENGTH = 12;
/** The ends of a stack of flat books enclose their titles as the sides of one wide book would. */
const LONG_LINE = { minLength: 5, lengthwiseBias: 1.5 };
/** An edge this strong that runs through a line is the side of a book. */
export const MIN_SIDE_STRENGTH = 0.65;

export async function findBookEdges(
  models: Models,
  frame: Frame,
  box: OrientedBox,
): Promise<BookEdges> {
  const { length, thickness } = box;
  const lengthwise = await findEdges(models, frame, {
    ...box,
    length: Math.max(
      length + LENGTHWISE_AREA.overhang * thickness,
      LENGTHWISE_AREA.minLength * thickness,
    ),
    thickness: LENGTHWISE_AREA.width * thickness,
  });
  if (isVertical(box) || length > MAX_CROSSWISE_LENGTH * thickness) {
    return { isCrosswise: false, edges: lengthwise };
  }
  const crosswise = await findEdges(models, frame, {
    ...swapAxes(box),
    length: Math.max(CROSSWISE_AREA.length * length, LENGTHWISE_AREA.minLength * thickness),
    thickness: CROSSWISE_AREA.width * length,
  });
  const spansBooks = crosswise.some(
    ({ x, strength }) =>
      strength >= MIN_SIDE_STRENGTH && Math.abs(x - box.x) < length / 2 - thickness,
  );
  const isLong = length > LONG_LINE.minLength * thickness;
  const bias = isLong && !spansBooks ? LONG_LINE.lengthwiseBias : 1;
  const isCrosswise = getEnclosure(crosswise, box, 'x') > bias * getEnclosure(lengthwise, box, 'y');
  return { isCrosswise, edges: isCrosswise ? crosswise : lengthwise };
}

/** Adds the strengths of the best edge on either side of `box`. */
function getEnclosure(edges: Edge[], box: OrientedBox, axis: 'x' | 'y'): number {
  const clearance = (axis === 'x' ? box.length - box.thickness : box.thickness) / 2;
  const getBestStrength = (side: number) =>
    Math.max(
      0,
      ...edges
        .filter((edge) => side * (edge[axis] - box[axis]) > clearance)
        .map((edge) => edge.strength),
    );
  return getBestStrength(-1) + getBestStrength(1);
}
