import type { OrientedBox } from '../geometry';
import type { Reading } from '../recognition/reading';
import type { BookEdges } from '../spines/findBookEdges';
import type { Colour } from './colours';

/** Along the line's box, against it, or letter over letter. */
export type ReadingDirection = 'forward' | 'backward' | 'stacked';

export interface ReadingMethod {
  direction: ReadingDirection;
  /** An index of `CROP_STYLES`. */
  styleIndex: number;
}

export type LineReading = Reading & ReadingMethod;

/** Upright letters set one above the other. Lengths are fractions of their line's length. */
export interface StackedLetters {
  /** Offsets from the line's centre. */
  centres: number[];
  height: number;
}

/** A detected line of text, and all that has been read from it. */
export interface TextLine {
  id: number;
  box: OrientedBox;
  detectionScore: number;
  background: Colour;
  /** Whether it was guessed, not detected. Such a line only supplies words that a title lacks. */
  isSpeculative: boolean;
  /** The way that the other lines of its spine read, if that is known. */
  likelyDirection: 'forward' | 'backward' | null;
  /** Most evidence first. */
  readings: LineReading[];
  /** Measured once the line proves to be text. */
  edges: BookEdges | null;
  stackedLetters: StackedLetters | null;
  /** Whether the frame's border cut the line when it was detected. */
  isCut: boolean;
  /** The ends that were then outside the frame: −1 for its start, 1 for its end. */
  cutEnds: number[];
  /** In live frames. */
  age: number;
  /** How much its pixels have changed since it was last verified: Infinity until it has been. */
  drift: number;
  nextVerificationAge: number;
  /** How many high-resolution passes have covered it. */
  inspectionCount: number;
  /** The fraction of it that no other line has read well. */
  novelty: number;
  /** Its thickness relative to the largest type that was read on its spine, at most 1. */
  dominance: number;
  /** The priority of its best task when last computed. Reset whenever that may have risen. */
  maxPriority: number;
  /** How its spine compares with the wanted titles. */
  matchState: 'normal' | 'nearMiss' | 'matched';
}

/** Below these, a reading is an ornament, a logo or text that is upside down. */
const LEGIBLE = { confidence: 0.55, evidence: 0.9 };
/** A line this confident explains its pixels, though a letter may be wrong. */
export const RELIABLE_CONFIDENCE = 0.9;
/** From this confidence on, reading a line again rarely changes it. */
const WELL_READ_CONFIDENCE = 0.95;
/** A sparser reading has skipped most of its line. In letters per line thickness. */
const MIN_LETTER_DENSITY = 0.6;

export function isLegible(reading: Reading | undefined): boolean {
  return (
    !!reading && reading.confidence >= LEGIBLE.confidence && reading.evidence >= LEGIBLE.evidence
  );
}

export function getEvidence(line: TextLine): number {
  return line.readings[0]?.evidence ?? 0;
}

/** Whether the best reading has at least `minConfidence` and accounts for the whole line. */
export function isWellRead(line: TextLine, minConfidence = WELL_READ_CONFIDENCE): boolean {
  const { length, thickness } = line.box;
  return (
    (line.readings[0]?.confidence ?? 0) >= minConfidence &&
    getEvidence(line) >= (MIN_LETTER_DENSITY * length) / thickness
  );
}
