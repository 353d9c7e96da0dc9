import {
  createBox,
  encloseBoxes,
  getAngleBetween,
  getMidpoint,
  getOverlap,
  projectBox,
  swapAxes,
  type Extent,
  type Interval,
  type OrientedBox,
} from '../geometry';
import type { TextLine } from '../lines/textLine';

/** The lines of one book. */
export interface LineGroup {
  lines: TextLine[];
  /** Along the spine, and as wide as the book where its sides were found. */
  box: OrientedBox;
}

/** The band between a book's sides, as seen from one of its lines. */
interface Strip {
  /** The line's box, pointing along the spine. */
  axis: OrientedBox;
  /** Offsets across `axis`. Infinite where no side was found. */
  sides: Interval;
}

interface OpenGroup extends Strip {
  lines: TextLine[];
  textExtent: Extent;
}

/** The share of a line's thickness that its letters fill. */
const LETTER_SHARE = 0.8;
/** The tops or feet of a row of letters make an edge too, but never one this strong. */
const UNBROKEN_EDGE_STRENGTH = 0.88;
const MAX_ANGLE_DIFFERENCE = 0.2;
/** Gaps between lines side by side, in thicknesses, when no side of the book is visible. */
const MAX_SIDE_GAP = 0.5;
/** Gaps along the spine, in widths of its text, or lengths of its text if that is more. */
const MAX_END_GAP = { widths: 6, lengths: 1 };

/** Gives each line to its book. Long lines go first, because they show a book's lean best. */
export function groupLines(lines: TextLine[]): LineGroup[] {
  const groups: OpenGroup[] = [];
  for (const line of [...lines].sort((left, right) => right.box.length - left.box.length)) {
    const strip = findStrip(line, lines);
    let nearest: OpenGroup | undefined;
    let nearestDistance = Infinity;
    for (const group of groups) {
      const distance = getJoinDistance(group, line, strip);
      if (distance < nearestDistance) [nearest, nearestDistance] = [group, distance];
    }
    if (nearest) {
      nearest.lines.push(line);
      const boxes = nearest.lines.map(({ box }) => box);
      nearest.textExtent = projectBox(encloseBoxes(boxes, nearest.axis), nearest.axis);
    } else {
      groups.push({ ...strip, lines: [line], textExtent: projectBox(line.box, strip.axis) });
    }
  }
  return groups.map((group) => ({ lines: group.lines, box: getSpineBox(group) }));
}

function findStrip(line: TextLine, lines: TextLine[]): Strip {
  const axis = line.edges?.isCrosswise ? swapAxes(line.box) : line.box;
  const clearance = (axis.thickness - (1 - LETTER_SHARE) * line.box.thickness) / 2;
  const sides = { start: -Infinity, end: Infinity };
  for (const edge of line.edges?.edges ?? []) {
    const offset = getMidpoint(projectBox(edge, axis).across);
    if (Math.abs(offset) < clearance || offset < sides.start || offset > sides.end) continue;
    if (edge.strength < UNBROKEN_EDGE_STRENGTH && runsAlongText(edge, lines)) continue;
    sides[offset < 0 ? 'start' : 'end'] = offset;
  }
  return { axis, sides };
}

function runsAlongText(edge: OrientedBox, lines: TextLine[]): boolean {
  let length = 0;
  for (const { box } of lines) {
    const { along, across } = projectBox(box, edge);
    if (Math.abs(getMidpoint(across)) < (LETTER_SHARE * box.thickness) / 2) {
      length += Math.max(0, getOverlap(along, edge.length));
    }
  }
  return length > edge.length / 3;
}

/** Returns how far `line` is from the group's text, or Infinity if it is on another book. */
function getJoinDistance(group: OpenGroup, line: TextLine, strip: Strip): number {
  const { sides, textExtent, axis } = group;
  const { along, across } = projectBox(line.box, axis);
  if (!contains(sides, getMidpoint(across))) return Infinity;

  const isParallel = getAngleBetween(strip.axis, axis) < MAX_ANGLE_DIFFERENCE;
  const textWidth = textExtent.across.end - textExtent.across.start;
  if (isParallel) {
    const nearestPoint = createBox({ along, across: { start: 0, end: 0 } }, axis);
    if (!contains(strip.sides, getMidpoint(projectBox(nearestPoint, strip.axis).across))) {
      return Infinity;
    }
  } else if (across.end - across.start > 1.2 * Math.min(sides.end - sides.start, 3 * textWidth)) {
    return Infinity;
  }

  const sideGap = getGap(across, textExtent.across);
  const hasSides = Number.isFinite(sides.end - sides.start);
  const thickness = Math.min(line.box.thickness, axis.thickness);
  if (sideGap > MAX_SIDE_GAP * thickness * (hasSides ? 2 : 1)) return Infinity;

  const endGap = getGap(along, textExtent.along);
  const textLength = textExtent.along.end - textExtent.along.start;
  if (endGap > Math.max(MAX_END_GAP.widths * textWidth, MAX_END_GAP.lengths * textLength)) {
    return Infinity;
  }
  return Math.abs(getMidpoint(across) - getMidpoint(textExtent.across)) + Math.max(0, endGap) / 10;
}

function getSpineBox({ axis, sides, textExtent: { along, across } }: OpenGroup): OrientedBox {
  const margin = Math.min(axis.thickness, axis.length) / 3;
  const getSide = (side: number, fallback: number) => (Number.isFinite(side) ? side : fallback);
  return createBox(
    {
      along: { start: along.start - 2 * margin, end: along.end + 2 * margin },
      across: {
        start: Math.min(across.start, getSide(sides.start, across.start - margin)),
        end: Math.max(across.end, getSide(sides.end, across.end + margin)),
      },
    },
    axis,
  );
}

function contains({ start, end }: Interval, value: number): boolean {
  return value > start && value < end;
}

function getGap(first: Interval, second: Interval): number {
  return Math.max(first.start, second.start) - Math.min(first.end, second.end);
}
