import { getSimilarity, MIN_TOKEN_SIMILARITY } from './similarity';
import { addBoundaries, findOffsets, type SpineLine } from './spineLines';

/** A misread word ("oe" for "of") still shows where its neighbours start and end. */
const MIN_ALIGNMENT_SIMILARITY = 0.5;
/** Shorter words occur inside other words by chance. */
const MIN_EVIDENCE_LENGTH = 4;
/** "King" must not be found in "Thinking". */
const MIN_EMBEDDED_SURNAME_LENGTH = 5;

interface Alignment {
  offsets: number[];
  /** Whether the tokens spell the rest of the spine's word exactly. */
  isComplete: boolean;
  /** The length of the tokens that were similar enough to count. */
  evidenceLength: number;
}

/**
 * Adds the boundaries that `line` lost between consecutive `tokens`, as in "THEGREATGATSBY".
 * A token alone inside a longer word ("Dune" in "Dunedin") gets none.
 */
export function restoreSpaces(line: SpineLine, tokens: string[]): SpineLine {
  const offsets: number[] = [];
  tokens.forEach((token, index) => {
    for (const start of findOffsets(line.letters, token)) {
      const end = start + token.length;
      if (line.boundaries.includes(start) && line.boundaries.includes(end)) continue;
      const before = alignTokens(line, start, tokens.slice(0, index).reverse(), -1);
      const after = alignTokens(line, end, tokens.slice(index + 1), 1);
      const evidenceLength = Math.min(token.length, before.evidenceLength + after.evidenceLength);
      if ((before.isComplete && after.isComplete) || evidenceLength >= MIN_EVIDENCE_LENGTH) {
        offsets.push(...before.offsets, ...after.offsets);
      }
    }
  });
  return addBoundaries(line, offsets);
}

/** Adds boundaries around `surname`, which initials and titles often run into ("JKROWLING"). */
export function isolateSurname(line: SpineLine, surname: string): SpineLine {
  if (surname.length < MIN_EMBEDDED_SURNAME_LENGTH) return line;
  const starts = findOffsets(line.letters, surname);
  return addBoundaries(line, [...starts, ...starts.map((start) => start + surname.length)]);
}

/** Follows `tokens` from `origin`, in `direction`, as far as the spine's next boundary. */
function alignTokens(
  { letters, boundaries }: SpineLine,
  origin: number,
  tokens: string[],
  direction: 1 | -1,
): Alignment {
  const offsets = [origin];
  let offset = origin;
  let isExact = true;
  let evidenceLength = 0;
  for (const token of tokens) {
    if (boundaries.includes(offset)) break;
    let best = { similarity: 0, offset };
    for (const length of [token.length, token.length - 1, token.length + 1]) {
      const next = offset + direction * length;
      if (next < 0 || next > letters.length || best.similarity === 1) continue;
      const candidate = letters.substring(offset, next);
      const similarity = getSimilarity(candidate, token, MIN_ALIGNMENT_SIMILARITY);
      if (similarity > best.similarity) best = { similarity, offset: next };
    }
    if (best.similarity === 0) break;
    if (best.similarity >= MIN_TOKEN_SIMILARITY) evidenceLength += token.length;
    isExact &&= best.similarity === 1;
    offset = best.offset;
    offsets.push(offset);
  }
  return { offsets, isComplete: isExact && boundaries.includes(offset), evidenceLength };
}
