import { normalizeCharacter, type Reading } from '../recognition/reading';

/** A stretch of a reading's time steps that can spell a token. */
export interface TokenAlignment {
  start: number;
  /** The characters that replace those of the reading's path, from `start` on. */
  path: string[];
  /** The natural logarithm of how many times likelier the model finds its own choice. */
  cost: number;
}

interface Hypothesis extends TokenAlignment {
  /** CTC's state: 2i while on the token's letter i, and 2i + 1 in the gap after it. */
  state: number;
}

/** No title may spend more than this on one token. */
const MAX_COST = 11;

/** A spine is reinterpreted whenever one of its lines is read, so most searches recur. */
const alignmentsByReading = new WeakMap<Reading, Map<string, TokenAlignment[]>>();

/** Finds where `token` can be spelled with only the characters that the model found plausible. */
export function alignToken(reading: Reading, token: string): TokenAlignment[] {
  for (const letter of token) if (!reading.plausibleLetters.has(letter)) return [];
  const alignmentsByToken = alignmentsByReading.get(reading) ?? new Map<string, TokenAlignment[]>();
  const alignments = alignmentsByToken.get(token) ?? searchSteps(reading, token);
  alignmentsByReading.set(reading, alignmentsByToken.set(token, alignments));
  return alignments;
}

/** A Viterbi search that may start at any step. */
function searchSteps({ steps, path }: Reading, token: string): TokenAlignment[] {
  const finalState = 2 * (token.length - 1);
  const alignments: TokenAlignment[] = [];
  let hypotheses: Hypothesis[] = [];

  steps.forEach((candidates, step) => {
    if (candidates.some(({ letter }) => letter === token[0])) {
      hypotheses.push({ start: step, path: [], cost: 0, state: -1 });
    }
    if (hypotheses.length === 0) return;
    const chosen = path[step] ?? '';
    const chosenLetter = normalizeCharacter(chosen);
    const bestProbability = candidates[0]?.probability ?? 1;
    const survivors = new Map<number, Hypothesis>();
    for (const hypothesis of hypotheses) {
      for (const { character, letter, probability } of candidates) {
        const state = getNextState(hypothesis.state, letter, token);
        if (state < 0 || state > finalState) continue;
        const cost = hypothesis.cost + Math.log(bestProbability / probability);
        if (cost > MAX_COST || cost >= (survivors.get(state)?.cost ?? Infinity)) continue;
        // Case, spaces and punctuation stay as they were read.
        const characters = [...hypothesis.path, letter === chosenLetter ? chosen : character];
        survivors.set(state, { start: hypothesis.start, path: characters, cost, state });
      }
    }
    hypotheses = [...survivors.values()];
    const complete = survivors.get(finalState);
    if (complete) alignments.push(complete);
  });
  return alignments;
}

/** Returns −1 if `letter`, which is empty for a gap, cannot follow `state`. */
function getNextState(state: number, letter: string, token: string): number {
  const isInGap = state % 2 !== 0;
  if (letter === '') return isInGap ? state : state + 1;
  const index = Math.floor(state / 2);
  if (!isInGap && letter === token[index]) return state;
  return letter === token[index + 1] ? 2 * (index + 1) : -1;
}
