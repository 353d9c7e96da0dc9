import type { OrientedBox, Size } from '../geometry';
import { isLegible, type TextLine } from './textLine';

/** The thickness of a typical title, as a fraction of the frame's long side. */
const TITLE_THICKNESS = 0.03;
/** Type larger than this many typical titles is no likelier to be one. */
const MAX_RELATIVE_SIZE = 1.5;
/** Thin and distant books have small titles, so size counts little beside `dominance`. */
const SIZE_EXPONENT = 0.25;
/** A line that extends a known one by a few letters often completes a word. */
const NOVELTY_EXPONENT = 0.6;
/** Shorter lines, in thicknesses, are mostly logos and shelf marks. */
const WORD_LENGTH = 3.5;
/** What a near miss lacks is often a short or small word. */
const MIN_NEAR_MISS_LIKELIHOOD = 0.2;
/** In a sweep, a line at the frame's border is whole a frame later. */
const CUT_LINE_FACTOR = 0.6;
const MATCH_STATE_FACTORS = { normal: 1, nearMiss: 3, matched: 0.15 };
const UNCONFIRMED_MATCH_FACTOR = 1.3;
/** One misread letter makes another title only of a numeral or a single short word. */
const EXACT_TEXT = /\d|\b[IVX]+\b|^\S{4,6}$/;

/** Returns how likely `line` is to reveal a wanted title: about 1 for a large, new line. */
export function getProminence(line: TextLine, frame: Size): number {
  const { box } = line;
  const wordLikelihood = Math.min(1, box.length / box.thickness / WORD_LENGTH) ** 2;
  const titleLikelihood =
    wordLikelihood *
    line.dominance *
    Math.min(MAX_RELATIVE_SIZE, getRelativeSize(box, frame)) ** SIZE_EXPONENT;
  return (
    line.detectionScore *
    line.novelty ** NOVELTY_EXPONENT *
    Math.max(titleLikelihood, line.matchState === 'nearMiss' ? MIN_NEAR_MISS_LIKELIHOOD : 0) *
    (line.isCut ? CUT_LINE_FACTOR : 1) *
    getMatchStateFactor(line)
  );
}

function getMatchStateFactor(line: TextLine): number {
  // A match that rests on one uncertain reading may be wrong: "RICHARD II" for "RICHARD III".
  const reading = line.readings.length === 1 ? line.readings[0] : undefined;
  const isUnconfirmed =
    line.matchState === 'matched' &&
    !!reading &&
    isLegible(reading) &&
    EXACT_TEXT.test(reading.text);
  return isUnconfirmed ? UNCONFIRMED_MATCH_FACTOR : MATCH_STATE_FACTORS[line.matchState];
}

/** Returns the thickness of `box` in typical titles. */
export function getRelativeSize(box: OrientedBox, { width, height }: Size): number {
  return box.thickness / Math.max(width, height) / TITLE_THICKNESS;
}
