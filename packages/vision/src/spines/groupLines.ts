import {
  createBox,
  getAngleBetween,
  getMidpoint,
  getOffsetAcross,
  getPointAt,
  getSize,
  getUnion,
  isVertical,
  projectBox,
  type Extent,
  type Interval,
  type OrientedBox,
} from '../geometry';
import type { TextLine } from '../lines/textLine';
import { findStrip, type Strip } from './findStrip';

/** The lines of one book, longest first. */
export interface LineGroup {
  lines: TextLine[];
  /** Along the spine, and as wide as the book where its sides were found. */
  box: OrientedBox;
}

/** A group that takes its strip from its first line. */
interface OpenGroup extends Strip {
  lines: TextLine[];
  text: Extent;
}

/** In radians. */
const MAX_ANGLE_DIFFERENCE = 0.2;
/** Gaps between lines side by side, in thicknesses, with and without both sides of the book. */
const MAX_SIDE_GAP = { bounded: 1.5, unbounded: 0.8 };
/** Gaps along the spine, in widths of its text or half widths of the book. */
const MAX_END_GAP = { parallel: 6, perpendicular: 2 };
/** A perpendicular line may be this many times as long as the book, or its text, is wide. */
const MAX_PERPENDICULAR_LENGTH = { book: 1.2, text: 3.6 };
/** In choosing between two books, a gap along the spine counts this much of an offset across it. */
const END_GAP_WEIGHT = 0.1;
/** The box's margin around the text, in line thicknesses. */
const MARGINS = { along: 0.5, across: 0.33 };

/** Gives each line to its book. Long lines go first, because they show a book's lean best. */
export function groupLines(lines: TextLine[], shelfEdges: OrientedBox[]): LineGroup[] {
  const groups: OpenGroup[] = [];
  for (const line of [...lines].sort((left, right) => right.box.length - left.box.length)) {
    const strip = findStrip(line, lines);
    let nearest: OpenGroup | undefined;
    let nearestDistance = Infinity;
    for (const group of groups) {
      if (!contains(group.sides, getOffsetAcross(line.box, group.axis))) continue;
      const extent = projectBox(line.box, group.axis);
      const distance = getDistance(group.text, extent);
      if (
        distance < nearestDistance &&
        canJoin(group, line, strip, extent) &&
        !isAcrossShelf(group, extent, shelfEdges)
      ) {
        nearest = group;
        nearestDistance = distance;
      }
    }
    if (nearest) {
      nearest.lines.push(line);
      nearest.text = getUnion(nearest.text, projectBox(line.box, nearest.axis));
    } else {
      groups.push({ ...strip, lines: [line], text: projectBox(line.box, strip.axis) });
    }
  }
  return groups.map((group) => ({ lines: group.lines, box: getSpineBox(group) }));
}

function canJoin(
  { axis, sides, text }: OpenGroup,
  line: TextLine,
  strip: Strip,
  extent: Extent,
): boolean {
  const maxSideGap = MAX_SIDE_GAP[Number.isFinite(getSize(sides)) ? 'bounded' : 'unbounded'];
  const sideGap = getSize(getGap(extent.across, text.across));
  if (sideGap > maxSideGap * Math.min(line.box.thickness, axis.thickness)) return false;

  const endGap = getSize(getGap(extent.along, text.along));
  const textWidth = getSize(text.across);
  if (getAngleBetween(strip.axis, axis) > MAX_ANGLE_DIFFERENCE) {
    const maxLength = Math.min(
      MAX_PERPENDICULAR_LENGTH.book * getSize(sides),
      MAX_PERPENDICULAR_LENGTH.text * textWidth,
    );
    return getSize(extent.across) <= maxLength && endGap <= MAX_END_GAP.perpendicular * textWidth;
  }
  const bookWidth = Number.isFinite(getSize(sides)) ? getSize(sides) : 0;
  // Either line may have seen a side of the book that the other missed.
  const pointOnAxis = getPointAt(axis, getMidpoint(extent.along), 0);
  return (
    contains(strip.sides, getOffsetAcross(pointOnAxis, strip.axis)) &&
    endGap <=
      Math.max(MAX_END_GAP.parallel * Math.max(textWidth, bookWidth / 2), getSize(text.along))
  );
}

function isAcrossShelf(
  { axis, text }: OpenGroup,
  extent: Extent,
  shelfEdges: OrientedBox[],
): boolean {
  const gap = getGap(extent.along, text.along);
  if (getSize(gap) <= 0 || !isVertical(axis)) return false;
  const start = getPointAt(axis, gap.start, 0);
  const end = getPointAt(axis, gap.end, 0);
  return shelfEdges.some(
    ({ x, y, length }) =>
      (start.y - y) * (end.y - y) < 0 && Math.abs((start.x + end.x) / 2 - x) <= length / 2,
  );
}

function getDistance(first: Extent, second: Extent): number {
  const offset = Math.abs(getMidpoint(first.across) - getMidpoint(second.across));
  return offset + END_GAP_WEIGHT * Math.max(0, getSize(getGap(first.along, second.along)));
}

function getSpineBox({ axis, sides, text: { along, across } }: OpenGroup): OrientedBox {
  const thickness = Math.min(axis.thickness, axis.length);
  const endMargin = MARGINS.along * thickness;
  const sideMargin = MARGINS.across * thickness;
  return createBox(
    {
      along: { start: along.start - endMargin, end: along.end + endMargin },
      across: {
        start: Number.isFinite(sides.start) ? sides.start : across.start - sideMargin,
        end: Number.isFinite(sides.end) ? sides.end : across.end + sideMargin,
      },
    },
    axis,
  );
}

function contains({ start, end }: Interval, value: number): boolean {
  return value > start && value < end;
}

/** Returns the interval between two others. Its size is negative if they overlap. */
function getGap(first: Interval, second: Interval): Interval {
  return { start: Math.min(first.end, second.end), end: Math.max(first.start, second.start) };
}
