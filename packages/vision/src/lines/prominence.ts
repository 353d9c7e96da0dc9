import type { OrientedBox, Size } from '../geometry';
import type { TextLine } from './textLine';

/** The thickness of a typical title, as a share of the frame's long side. */
const TITLE_THICKNESS = 0.03;
/** Type larger than this many typical titles is no likelier to be one. */
const MAX_RELATIVE_SIZE = 1.5;
/** Shorter lines, in thicknesses, are mostly logos and shelf marks. */
const WORD_LENGTH = 3.5;
/** In a sweep, a line at the frame's border is whole a frame later. */
const CUT_LINE_FACTOR = 0.6;
const INTEREST_FACTORS = { normal: 1, nearMiss: 4, matched: 0.15 };

/** Returns how likely `line` is to reveal a wanted title: about 1 for a large, new line. */
export function getProminence(line: TextLine, frame: Size): number {
  const { box } = line;
  const wordLikelihood = Math.min(1, box.length / box.thickness / WORD_LENGTH) ** 2;
  return (
    line.detectionScore *
    line.novelty *
    wordLikelihood *
    Math.sqrt(Math.min(MAX_RELATIVE_SIZE, getRelativeSize(box, frame))) *
    (line.isCut ? CUT_LINE_FACTOR : 1) *
    INTEREST_FACTORS[line.interest]
  );
}

/** Returns the thickness of `box` in typical titles. */
export function getRelativeSize(box: OrientedBox, { width, height }: Size): number {
  return box.thickness / Math.max(width, height) / TITLE_THICKNESS;
}
