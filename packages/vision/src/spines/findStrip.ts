import {
  getOffsetAcross,
  getOverlap,
  projectBox,
  swapAxes,
  type Interval,
  type OrientedBox,
} from '../geometry';
import type { TextLine } from '../lines/textLine';
import type { Edge } from './findEdges';

/** The band between a book's sides, as seen from one of its lines. */
export interface Strip {
  /** The line's box, pointing along the spine. */
  axis: OrientedBox;
  /** Offsets across `axis`. Infinite where no side was found. */
  sides: Interval;
}

/** The fraction of a line's thickness that is padding around its letters. */
const PADDING_FRACTION = 0.2;
/** The tops or feet of a row of letters make an edge too, but never one this strong. */
const UNBROKEN_EDGE_STRENGTH = 0.75;
/** How far from a line's middle its letters and their halo make edges, in its thicknesses. */
const TEXT_EDGE_REACH = 0.5;
/** The strength that noise adds to any edge. */
const NOISE_STRENGTH = 0.1;

/** Takes the nearest edge on each side of `line` that is not made by any of `lines`. */
export function findStrip(line: TextLine, lines: TextLine[]): Strip {
  const axis = line.edges?.isCrosswise ? swapAxes(line.box) : line.box;
  const clearance = (axis.thickness - PADDING_FRACTION * line.box.thickness) / 2;
  const sides = { start: -Infinity, end: Infinity };
  const angles = { start: axis.angle, end: axis.angle };
  for (const edge of line.edges?.edges ?? []) {
    const offset = getOffsetAcross(edge, axis);
    if (Math.abs(offset) < clearance || offset < sides.start || offset > sides.end) continue;
    if (edge.strength < UNBROKEN_EDGE_STRENGTH && isMadeByText(edge, lines)) continue;
    const side = offset < 0 ? 'start' : 'end';
    sides[side] = offset;
    angles[side] = edge.angle;
  }
  // A short word shows its book's lean less exactly than the book's sides do.
  return { axis: { ...axis, angle: (angles.start + angles.end) / 2 }, sides };
}

/** Whether enough text runs along `edge` to account for its strength. */
function isMadeByText(edge: Edge, lines: TextLine[]): boolean {
  let length = 0;
  for (const { box } of lines) {
    if (Math.abs(getOffsetAcross(box, edge)) < TEXT_EDGE_REACH * box.thickness) {
      length += Math.max(0, getOverlap(projectBox(box, edge).along, edge.length));
    }
  }
  return edge.strength < length / edge.length + NOISE_STRENGTH;
}
