import { splitTokens } from './normalizeTitle';

/**
 * A normalized line without its spaces. The text between any two boundaries may be taken as a
 * token, which repairs stray spaces ("GAT SBY").
 */
export interface SpineLine {
  /** The line as it was read. */
  text: string;
  letters: string;
  /** Ascending offsets into `letters`, from 0 to its length. */
  boundaries: number[];
}

/** The letters of `line` from offset `start` up to `end`. */
export interface Span {
  line: SpineLine;
  start: number;
  end: number;
}

/** A lost space, as in "GeorgeWashington" but not "MacBeth". */
const CASE_CHANGE = /([a-z]{3})([A-Z])/g;

export function parseSpineLine(text: string): SpineLine {
  let letters = '';
  const boundaries = [0];
  for (const token of splitTokens(text.replace(CASE_CHANGE, '$1 $2'))) {
    letters += token;
    boundaries.push(letters.length);
  }
  return { text, letters, boundaries };
}

export function addBoundaries(line: SpineLine, offsets: number[]): SpineLine {
  if (offsets.length === 0) return line;
  const splitsNumber = (offset: number) =>
    /^\d\d$/.test(line.letters.slice(offset - 1, offset + 1));
  const boundaries = [
    ...new Set([...line.boundaries, ...offsets.filter((offset) => !splitsNumber(offset))]),
  ];
  return { ...line, boundaries: boundaries.sort((left, right) => left - right) };
}

/** Returns the occurrences of `token` that start and end at a boundary of `line`. */
export function findTokenSpans(line: SpineLine, token: string): Span[] {
  const spans: Span[] = [];
  for (const start of findOffsets(line.letters, token)) {
    const end = start + token.length;
    if (line.boundaries.includes(start) && line.boundaries.includes(end))
      spans.push({ line, start, end });
  }
  return spans;
}

/** Returns every offset at which `token` occurs in `letters`. */
export function findOffsets(letters: string, token: string): number[] {
  const offsets: number[] = [];
  for (let offset = letters.indexOf(token); offset >= 0;) {
    offsets.push(offset);
    offset = letters.indexOf(token, offset + 1);
  }
  return offsets;
}
