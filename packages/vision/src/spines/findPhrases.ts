import { DisjointSets } from '../DisjointSets';
import { getMidpoint, getOverlap, projectBox, type OrientedBox } from '../geometry';
import type { TextLine } from '../lines/textLine';

/** Lines of one phrase are set in about one size. */
const MAX_SIZE_RATIO = 1.4;
/** In line thicknesses: a word space along the line, and the leading across it. */
const MAX_GAP = { along: 0.6, across: 0.4 };

/** Groups a spine's lines into phrases, such as a title set in two lines, all in reading order. */
export function findPhrases(lines: TextLine[]): TextLine[][] {
  const ordered = [...lines].sort(compareReadingOrder);
  const boxes = ordered.map(getReadingBox);
  const phrases = new DisjointSets(boxes.length);
  boxes.forEach((box, index) => {
    boxes.slice(0, index).forEach((earlier, earlierIndex) => {
      if (areSetTogether(earlier, box)) phrases.merge(index, earlierIndex);
    });
  });
  return phrases.partition(ordered);
}

function getReadingBox({ box, readings }: TextLine): OrientedBox {
  return readings[0]?.direction === 'backward' ? { ...box, angle: box.angle + Math.PI } : box;
}

function compareReadingOrder(first: TextLine, second: TextLine): number {
  const { along, across } = projectBox(first.box, getReadingBox(second));
  const shorterLength = Math.min(first.box.length, second.box.length);
  const areStacked = getOverlap(along, second.box.length) > shorterLength / 2;
  return getMidpoint(areStacked ? across : along);
}

function areSetTogether(first: OrientedBox, second: OrientedBox): boolean {
  const thickness = Math.min(first.thickness, second.thickness);
  if (Math.max(first.thickness, second.thickness) > MAX_SIZE_RATIO * thickness) return false;
  if (Math.cos(first.angle - second.angle) < Math.SQRT1_2) return false;
  const { along, across } = projectBox(second, first);
  return (
    -getOverlap(along, first.length) < MAX_GAP.along * thickness &&
    -getOverlap(across, first.thickness) < MAX_GAP.across * thickness
  );
}
