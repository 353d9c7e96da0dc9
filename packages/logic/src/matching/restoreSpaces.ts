import { getSimilarity, MIN_TOKEN_SIMILARITY } from './similarity';
import { addBoundaries, findOffsets, type SpineLine } from './spineLines';

/** A misread word ("oe" for "of") still shows where its neighbours start and end. */
const MIN_ALIGNMENT_SIMILARITY = 0.5;
/** Shorter words occur inside other words by chance. */
const MIN_EVIDENCE_LENGTH = 4;
/** "King" must not be found in "Thinking". */
const MIN_EMBEDDED_NAME_LENGTH = 5;

interface AlignedToken {
  /** Where the token ends, in the direction of the alignment. */
  offset: number;
  length: number;
  similarity: number;
}

/**
 * Adds the boundaries that `line` lost between consecutive `tokens`, as in "THEGREATGATSBY".
 * A token alone inside a longer word ("Dune" in "Dunedin") gets none.
 */
export function restoreSpaces(line: SpineLine, tokens: string[]): SpineLine {
  const isBoundary = (offset: number) => line.boundaries.includes(offset);
  const completesWord = (origin: number, aligned: AlignedToken[]) => {
    const last = aligned.find(({ offset, similarity }) => similarity < 1 || isBoundary(offset));
    return isBoundary(origin) || last?.similarity === 1;
  };

  const offsets: number[] = [];
  tokens.forEach((token, index) => {
    for (const start of findOffsets(line.letters, token)) {
      const end = start + token.length;
      if (isBoundary(start) && isBoundary(end)) continue;
      const before = alignTokens(line.letters, start, tokens.slice(0, index).reverse(), -1);
      const after = alignTokens(line.letters, end, tokens.slice(index + 1), 1);
      const neighbours = [...before, ...after];
      const chain = [start, end, ...neighbours.map(({ offset }) => offset)].sort(
        (left, right) => left - right,
      );
      // Only a phrase that has lost a space inside may also have lost those at its ends.
      const isRunTogether =
        !chain.slice(1, -1).every(isBoundary) &&
        Math.min(token.length, getEvidenceLength(neighbours)) >= MIN_EVIDENCE_LENGTH;
      if (isRunTogether) offsets.push(...chain);
      else if (completesWord(start, before) && completesWord(end, after))
        offsets.push(...chain.slice(1, -1));
    }
  });
  return addBoundaries(line, offsets);
}

/** Adds boundaries around a name, which initials and titles often run into ("JKROWLING"). */
export function isolateName(line: SpineLine, name: string): SpineLine {
  if (name.length < MIN_EMBEDDED_NAME_LENGTH) return line;
  const starts = findOffsets(line.letters, name);
  return addBoundaries(line, [...starts, ...starts.map((start) => start + name.length)]);
}

/** Follows `tokens` through `letters`, from `origin` in `direction`, until one is not there. */
function alignTokens(
  letters: string,
  origin: number,
  tokens: string[],
  direction: 1 | -1,
): AlignedToken[] {
  const aligned: AlignedToken[] = [];
  let offset = origin;
  for (const token of tokens) {
    let best = { offset, length: token.length, similarity: 0 };
    for (const length of [token.length, token.length - 1, token.length + 1]) {
      const next = offset + direction * length;
      if (next < 0 || next > letters.length || best.similarity === 1) continue;
      const similarity = getSimilarity(
        letters.substring(offset, next),
        token,
        MIN_ALIGNMENT_SIMILARITY,
      );
      if (similarity > best.similarity) best = { offset: next, length, similarity };
    }
    if (best.similarity === 0) break;
    aligned.push(best);
    offset = best.offset;
  }
  return aligned;
}

function getEvidenceLength(aligned: AlignedToken[]): number {
  return aligned
    .filter(({ similarity }) => similarity >= MIN_TOKEN_SIMILARITY)
    .reduce((total, { length }) => total + length, 0);
}
