import { createBox, getMidpoint, projectBox, type OrientedBox } from '../geometry';
import type { LineReading, TextLine } from '../lines/textLine';
import { MIN_SIDE_STRENGTH } from './findBookEdges';

/** How far a space may be from the edge, in line thicknesses. */
const MAX_SPACE_OFFSET = 0.7;

/** Splits a horizontal line where the side of a standing book passes through one of its spaces. */
export function splitAtBookEdges(
  { box, edges }: TextLine,
  { steps, direction }: LineReading,
): OrientedBox[] {
  if (!edges?.isCrosswise || direction !== 'forward') return [box];
  // The model often drops a space, so any plausible one counts.
  const spaceOffsets = steps.flatMap((candidates, step) =>
    candidates.some(({ character }) => character === ' ')
      ? ((step + 0.5) / steps.length - 0.5) * box.length
      : [],
  );
  const across = { start: -box.thickness / 2, end: box.thickness / 2 };
  const parts: OrientedBox[] = [];
  let start = -box.length / 2;
  const offsets = edges.edges
    .filter(({ strength }) => strength >= MIN_SIDE_STRENGTH)
    .map((edge) => getMidpoint(projectBox(edge, box).along))
    .sort((left, right) => left - right);
  for (const end of offsets) {
    const isAtSpace = spaceOffsets.some(
      (offset) => Math.abs(offset - end) < MAX_SPACE_OFFSET * box.thickness,
    );
    if (!isAtSpace || Math.min(end - start, box.length / 2 - end) < 2 * box.thickness) continue;
    parts.push(createBox({ along: { start, end }, across }, box));
    start = end;
  }
  return [...parts, createBox({ along: { start, end: box.length / 2 }, across }, box)];
}
