import { getSimilarity, MIN_TOKEN_SIMILARITY } from './similarity';
import { addBoundaries, findOffsets, type SpineLine } from './spineLines';

/** A misread word ("oe" for "of") still shows where its neighbours start and end. */
const MIN_ALIGNMENT_SIMILARITY = 0.5;
/** Shorter words occur inside other words by chance. */
const MIN_EVIDENCE_LENGTH = 4;
/** A shorter phrase may be the start of a longer word, as "Fire Star" is of "Firestarter". */
const MIN_EMBEDDED_PHRASE_LENGTH = 11;
/** "Smith" must not be found in "Smithsonian". */
const MIN_EMBEDDED_NAME_LENGTH = 6;

interface AlignedToken {
  /** Where the token ends, in the direction of the alignment. */
  offset: number;
  length: number;
  similarity: number;
}

/**
 * Adds the boundaries that `line` lost between consecutive `tokens`, as in "THEGREATGATSBY".
 * A token alone inside a longer word ("Dune" in "Dunedin") gets none. Up to `maxNoiseLength` other
 * letters may lie between two tokens.
 */
export function restoreSpaces(line: SpineLine, tokens: string[], maxNoiseLength = 0): SpineLine {
  const isBoundary = (offset: number) => line.boundaries.includes(offset);
  const completesWord = (origin: number, aligned: AlignedToken[]) => {
    const last = aligned.find(({ offset, similarity }) => similarity < 1 || isBoundary(offset));
    return isBoundary(origin) || last?.similarity === 1;
  };

  const offsets: number[] = [];
  tokens.forEach((token, index) => {
    for (const start of findOffsets(line.letters, token)) {
      const end = start + token.length;
      if (isBoundary(start) ? isBoundary(end) : token.length < MIN_EVIDENCE_LENGTH) continue;
      const before = alignTokens(line, start, tokens.slice(0, index).reverse(), -1, maxNoiseLength);
      const after = alignTokens(line, end, tokens.slice(index + 1), 1, maxNoiseLength);
      const neighbours = [...before, ...after];
      const chain = [start, end, ...neighbours.map(({ offset }) => offset)].sort(
        (left, right) => left - right,
      );
      const innerOffsets = chain.slice(1, -1);
      const evidenceLength = getEvidenceLength(neighbours);
      const isRunTogether =
        !innerOffsets.every(isBoundary) &&
        Math.min(token.length, evidenceLength) >= MIN_EVIDENCE_LENGTH;
      // Only a phrase that has lost a space inside may also have lost those at its ends.
      if (isRunTogether && token.length + evidenceLength >= MIN_EMBEDDED_PHRASE_LENGTH) {
        offsets.push(...chain);
      } else if (isRunTogether || (completesWord(start, before) && completesWord(end, after))) {
        offsets.push(...innerOffsets);
      }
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

/** Follows `tokens` through `line`, from `origin` in `direction`, until one is not there. */
function alignTokens(
  line: SpineLine,
  origin: number,
  tokens: string[],
  direction: 1 | -1,
  maxNoiseLength: number,
): AlignedToken[] {
  const aligned: AlignedToken[] = [];
  let offset = origin;
  for (const token of tokens) {
    const start = skipNoise(line, offset, token, direction, maxNoiseLength);
    const next = alignToken(line.letters, start, token, direction);
    // A poor fit across a real space shows that the words are not the title's.
    const crossesSpace = line.boundaries.some(
      (boundary) => (boundary - start) * (boundary - next.offset) < 0,
    );
    if (next.similarity < (crossesSpace ? MIN_TOKEN_SIMILARITY : MIN_ALIGNMENT_SIMILARITY)) break;
    if (start !== offset) aligned.push({ offset: start, length: 0, similarity: 0 });
    aligned.push(next);
    offset = next.offset;
  }
  return aligned;
}

/** Returns where an exact `token` starts, if it is in the same word and only a few letters away. */
function skipNoise(
  { letters, boundaries }: SpineLine,
  origin: number,
  token: string,
  direction: 1 | -1,
  maxNoiseLength: number,
): number {
  if (token.length < MIN_EVIDENCE_LENGTH) return origin;
  for (let skipped = 0; skipped <= maxNoiseLength; skipped++) {
    const offset = origin + direction * skipped;
    if (boundaries.includes(offset)) break;
    if (letters.substring(offset, offset + direction * token.length) === token) return offset;
  }
  return origin;
}

function alignToken(
  letters: string,
  origin: number,
  token: string,
  direction: 1 | -1,
): AlignedToken {
  let best = { offset: origin, length: 0, similarity: 0 };
  for (const length of [token.length, token.length - 1, token.length + 1]) {
    const candidate = letters.substring(origin, origin + direction * length);
    const similarity = getSimilarity(candidate, token, MIN_ALIGNMENT_SIMILARITY);
    if (similarity > best.similarity)
      best = { offset: origin + direction * candidate.length, length, similarity };
    if (similarity === 1) break;
  }
  return best;
}

function getEvidenceLength(aligned: AlignedToken[]): number {
  return aligned
    .filter(({ similarity }) => similarity >= MIN_TOKEN_SIMILARITY)
    .reduce((total, { length }) => total + length, 0);
}
