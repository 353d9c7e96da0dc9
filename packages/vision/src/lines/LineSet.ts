import type { Detection } from '../detection/textComponents';
import {
  getArea,
  getCorners,
  getIntersectionArea,
  projectBox,
  type OrientedBox,
  type Size,
} from '../geometry';
import { getEvidence, isLegible, isWellRead, type TextLine } from './textLine';

/** Two detections are one line if they overlap this much, and their ends agree. */
const MIN_INTERSECTION_OVER_UNION = 0.6;
/** In line thicknesses: less than a letter. */
const MAX_END_OFFSET = 0.6;
/** A line is a duplicate when better lines cover this share of it. */
const MAX_COVERED_SHARE = 0.55;
/** A line needs no reading when well-read lines leave less than this share of it. */
const MIN_UNEXPLAINED_SHARE = 0.3;

/** The lines of one scene, pooled from detection passes that overlap and disagree. */
export class LineSet {
  lines: TextLine[] = [];

  addDetections(detections: Detection[], frame: Size): void {
    const knownLines = [...this.lines];
    for (const { box, score } of detections) {
      const isCut = crossesBorder(box, frame);
      // What was read of a cut line says little about the whole line.
      const known = knownLines.find((line) => line.isCut === isCut && isSameLine(line.box, box));
      if (known) {
        known.box = box;
        known.detectionScore = Math.max(known.detectionScore, score);
      } else {
        this.lines.push({ box, detectionScore: score, readings: [], edges: null, isCut });
      }
    }
  }

  /** Whether other lines have already read the pixels of `line`. */
  isExplained(line: TextLine): boolean {
    const { box } = line;
    let coveredArea = 0;
    let start = Infinity;
    let end = -Infinity;
    for (const other of this.lines) {
      if (other === line || other.isCut || !isWellRead(other)) continue;
      const area = getIntersectionArea(box, other.box);
      if (area < MAX_COVERED_SHARE * Math.min(getArea(box), getArea(other.box))) continue;
      const { along } = projectBox(other.box, box);
      coveredArea += area;
      start = Math.min(start, along.start);
      end = Math.max(end, along.end);
    }
    const uncoveredEnd = box.length / 2 - Math.min(-start, end);
    return (
      coveredArea > (1 - MIN_UNEXPLAINED_SHARE) * getArea(box) &&
      uncoveredEnd < MAX_END_OFFSET * box.thickness
    );
  }

  /** Returns the legible lines, keeping the best of those that read the same pixels. */
  selectLines(): TextLine[] {
    const selected: TextLine[] = [];
    const legibleLines = this.lines.filter((line) => isLegible(line.readings[0]));
    for (const line of legibleLines.sort((left, right) => getEvidence(right) - getEvidence(left))) {
      let coveredArea = 0;
      for (const { box } of selected) coveredArea += getIntersectionArea(line.box, box);
      if (coveredArea < MAX_COVERED_SHARE * getArea(line.box)) selected.push(line);
    }
    return selected;
  }
}

function isSameLine(first: OrientedBox, second: OrientedBox): boolean {
  const intersection = getIntersectionArea(first, second);
  const union = getArea(first) + getArea(second) - intersection;
  if (intersection < MIN_INTERSECTION_OVER_UNION * union) return false;
  const { along } = projectBox(second, first);
  const endOffsets = [along.start + first.length / 2, along.end - first.length / 2];
  return (
    Math.cos(first.angle - second.angle) > Math.SQRT1_2 &&
    endOffsets.every((offset) => Math.abs(offset) < MAX_END_OFFSET * first.thickness)
  );
}

function crossesBorder(box: OrientedBox, { width, height }: Size): boolean {
  return getCorners(box).some(({ x, y }) => x < 0 || y < 0 || x > width || y > height);
}
