import type { Detection } from '../detection/textComponents';
import type { Frame } from '../frame';
import {
  getArea,
  getIntersectionArea,
  isVertical,
  projectBox,
  type OrientedBox,
} from '../geometry';
import { getGrams } from '../lexicon/Lexicon';
import { measureBackground } from './colours';
import { crossesBorder, findCutEnds } from './frameBorder';
import {
  getEvidence,
  isLegible,
  isWellRead,
  RELIABLE_CONFIDENCE,
  type LineReading,
  type TextLine,
} from './textLine';

/** Two detections are one line if they overlap this much, and their ends agree. */
const MIN_INTERSECTION_OVER_UNION = 0.6;
/** In line thicknesses: less than a letter. */
const MAX_END_OFFSET = 0.6;
/** A line is a duplicate when better lines cover this fraction of it. */
const MAX_COVERED_FRACTION = 0.55;
/** Two crops of one line never read quite alike, so some novelty always remains. */
const MIN_NOVELTY = 0.03;
/** A box this much thicker than a line may hold two, of which the recognizer reads only one. */
const TWO_LINE_THICKNESS_RATIO = 1.6;
/** The weight that earlier lines keep, after each new one, in the choice of reading direction. */
const DIRECTION_HISTORY_WEIGHT = 0.9;
/** Ordinary capitals can be read one by one too, so a stacked reading must be clearly better. */
const STACKED_EVIDENCE_WEIGHT = 0.8;
/** A line adds words if less than this fraction of its trigrams is in the lines that cover it. */
const MAX_KNOWN_GRAM_FRACTION = 1 / 3;

/** The lines of one scene, pooled from detection passes that overlap and disagree. */
export class LineSet {
  lines: TextLine[] = [];
  /** Increases whenever lines or readings are added or removed. */
  revision = 0;
  private nextId = 1;
  /** The evidence for upward text less that for downward text, with older readings fading. */
  private upwardBalance = 0;

  /** Whether the latest standing books mostly read upwards, as French and Spanish ones do. */
  readsUpwards(): boolean {
    return this.upwardBalance > 0;
  }

  /** Returns the line of each detection. */
  addDetections(detections: Detection[], frame: Frame, isSpeculative = false): TextLine[] {
    this.revision++;
    const knownLines = [...this.lines];
    const reliableLines = knownLines.filter(isReliable);
    return detections.map(({ box, score }) => {
      const isCut = crossesBorder(box, frame);
      // What was read of a cut line says little about the whole line.
      const known = knownLines.find((line) => (isCut || !line.isCut) && isSameLine(line.box, box));
      if (known) {
        if (!isWellRead(known)) known.box = box;
        known.detectionScore = Math.max(known.detectionScore, score);
        known.isSpeculative &&= isSpeculative;
        known.maxPriority = Infinity;
        return known;
      }
      const line: TextLine = {
        id: this.nextId++,
        box,
        detectionScore: score,
        isSpeculative,
        likelyDirection: null,
        readings: [],
        edges: null,
        background: measureBackground(frame, box),
        stackedLetters: null,
        isCut,
        cutEnds: findCutEnds(box, frame),
        age: 0,
        drift: Infinity,
        nextVerificationAge: 0,
        inspectionCount: 0,
        novelty: 1,
        dominance: 1,
        maxPriority: Infinity,
        matchState: 'normal',
      };
      line.novelty = measureNovelty(line, reliableLines);
      this.lines.push(line);
      return line;
    });
  }

  addReading(line: TextLine, reading: LineReading): void {
    this.revision++;
    line.maxPriority = Infinity;
    const wasReliable = isReliable(line);
    const weight = reading.direction === 'stacked' ? STACKED_EVIDENCE_WEIGHT : 1;
    line.readings.push({ ...reading, evidence: weight * reading.evidence });
    line.readings.sort((left, right) => right.evidence - left.evidence);
    if (wasReliable || !isReliable(line)) return;
    if (isVertical(line.box)) {
      const sign = reading.direction === 'backward' ? 1 : -1;
      this.upwardBalance = this.upwardBalance * DIRECTION_HISTORY_WEIGHT + sign * reading.evidence;
    }
    const reliableLines = this.lines.filter(isReliable);
    for (const other of this.lines) {
      if (other === line || getIntersectionArea(other.box, line.box) === 0) continue;
      other.novelty = Math.min(other.novelty, measureNovelty(other, reliableLines));
    }
  }

  replaceReadings(line: TextLine, reading: LineReading): void {
    // Interpretations are cached by the line's id.
    line.id = this.nextId++;
    line.readings = [];
    this.addReading(line, reading);
  }

  retainLines(shouldRetain: (line: TextLine) => boolean): void {
    const retained = this.lines.filter(shouldRetain);
    if (retained.length < this.lines.length) this.revision++;
    this.lines = retained;
  }

  /** Returns the legible lines, keeping the best of those that read the same pixels. */
  selectLines(): TextLine[] {
    const selected: TextLine[] = [];
    const legibleLines = this.lines.filter(
      (line) => !line.isSpeculative && isLegible(line.readings[0]),
    );
    for (const line of legibleLines.sort((left, right) => getEvidence(right) - getEvidence(left))) {
      let coveredArea = 0;
      let coveringLetters = '';
      for (const { box, readings } of selected) {
        const area = getIntersectionArea(line.box, box);
        coveredArea += area;
        if (area > 0) coveringLetters += readings[0]?.letters;
      }
      const isCovered = coveredArea >= MAX_COVERED_FRACTION * getArea(line.box);
      if (!isCovered || addsWords(line, coveringLetters)) selected.push(line);
    }
    return selected;
  }
}

function isReliable(line: TextLine): boolean {
  return !line.isCut && !line.isSpeculative && isWellRead(line, RELIABLE_CONFIDENCE);
}

/** Returns the fraction of the length of `line` that none of `reliableLines` covers. */
function measureNovelty(line: TextLine, reliableLines: TextLine[]): number {
  const { box } = line;
  const intervals = reliableLines
    .filter(
      (other) =>
        other !== line &&
        other.box.thickness <= TWO_LINE_THICKNESS_RATIO * box.thickness &&
        box.thickness <= TWO_LINE_THICKNESS_RATIO * other.box.thickness &&
        getIntersectionArea(box, other.box) >=
          MAX_COVERED_FRACTION * Math.min(getArea(box), getArea(other.box)),
    )
    .map((other) => projectBox(other.box, box).along)
    .sort((left, right) => left.start - right.start);
  let uncoveredLength = 0;
  let position = -box.length / 2;
  for (const { start, end } of intervals) {
    uncoveredLength += Math.max(0, start - position);
    position = Math.max(position, end);
  }
  uncoveredLength += Math.max(0, box.length / 2 - position);
  return Math.max(MIN_NOVELTY, uncoveredLength / box.length);
}

function addsWords(line: TextLine, knownLetters: string): boolean {
  if (!isReliable(line)) return false;
  const grams = getGrams(line.readings[0]?.letters ?? '');
  return (
    grams.filter((gram) => knownLetters.includes(gram)).length <
    MAX_KNOWN_GRAM_FRACTION * grams.length
  );
}

function isSameLine(first: OrientedBox, second: OrientedBox): boolean {
  // Most pairs are far apart, and this runs for all of them.
  const reach = 2 * first.thickness;
  const offsetX = first.x - second.x;
  const offsetY = first.y - second.y;
  if (offsetX * offsetX + offsetY * offsetY > reach * reach) return false;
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
