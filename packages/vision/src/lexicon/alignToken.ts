import { getSimilarity } from '@spinehound/logic';
import { RELIABLE_CONFIDENCE } from '../lines/textLine';
import { collapsePath, normalizeCharacter, type Reading } from '../recognition/reading';

/** A stretch of a reading's time steps that can spell a token. */
export interface TokenAlignment {
  start: number;
  /** The characters that replace those of the reading's path, from `start` on. */
  path: string[];
  /** The natural logarithm of how many times likelier the model finds its own choice. */
  cost: number;
}

interface Hypothesis {
  /** CTC's state: 2i while on the token's letter i, and 2i + 1 in the gap after it. */
  state: number;
  cost: number;
  character: string;
  previous: Hypothesis | null;
}

const START: Hypothesis = { state: -1, cost: 0, character: '', previous: null };
/** No title may spend more than this on one token. */
const MAX_COST_PER_LETTER = 1.4;
/** In a reliable reading, a choice 30 times likelier than the next is not in doubt. */
const MAX_RELIABLE_STEP_COST = 3.4;
/** Between a token and the letters that the model itself chose in its steps. */
const MIN_SIMILARITY = 0.55;
/** An ideograph or a two-letter word has no majority of letters, and has its own limit. */
const SHORT_TOKEN = { maxLength: 2, maxCost: 7 };
/** A token that similar nearly always has a third of its letter pairs in the reading. */
const MIN_SHARED_PAIR_FRACTION = 1 / 3;

/** A spine is reinterpreted whenever one of its lines is read, so most searches recur. */
const alignmentsByReading = new WeakMap<Reading, Map<string, TokenAlignment[]>>();

/** Finds where `token` can be spelled with only the characters that the model found plausible. */
export function alignToken(reading: Reading, token: string): TokenAlignment[] {
  if (!mayContain(reading, token)) return [];
  const alignmentsByToken = alignmentsByReading.get(reading) ?? new Map<string, TokenAlignment[]>();
  const alignments =
    alignmentsByToken.get(token) ??
    searchSteps(reading, token).filter((alignment) => isSupported(alignment, reading, token));
  alignmentsByReading.set(reading, alignmentsByToken.set(token, alignments));
  return alignments;
}

function mayContain({ letters, plausibleLetters }: Reading, token: string): boolean {
  let sharedPairCount = 0;
  for (let index = 0; index < token.length; index++) {
    if (!plausibleLetters.has(token[index]!)) return false;
    if (index > 0 && letters.includes(token.slice(index - 1, index + 1))) sharedPairCount++;
  }
  return sharedPairCount >= Math.floor(MIN_SHARED_PAIR_FRACTION * (token.length - 1));
}

/** A Viterbi search that may start at any step. */
function searchSteps({ steps, path, confidence }: Reading, token: string): TokenAlignment[] {
  const maxStepCost = confidence >= RELIABLE_CONFIDENCE ? MAX_RELIABLE_STEP_COST : Infinity;
  const maxCost =
    token.length <= SHORT_TOKEN.maxLength
      ? SHORT_TOKEN.maxCost
      : MAX_COST_PER_LETTER * token.length;
  const finalState = 2 * (token.length - 1);
  const alignments: TokenAlignment[] = [];
  let hypotheses = [START];

  for (let step = 0; step < steps.length; step++) {
    const candidates = steps[step]!;
    const survivors = new Map<number, Hypothesis>();
    for (const { character, letter, probability } of candidates) {
      if (letter !== token[0] && (hypotheses.length === 1 || !token.includes(letter))) continue;
      const stepCost = Math.log(candidates[0]!.probability / probability);
      if (stepCost > maxStepCost) continue;
      // Case, spaces and punctuation stay as they were read.
      const written = letter === normalizeCharacter(path[step]!) ? path[step]! : character;
      for (const previous of hypotheses) {
        const state = getNextState(previous.state, letter, token);
        const cost = previous.cost + stepCost;
        if (state < 0 || state > finalState || cost > maxCost) continue;
        if (cost < (survivors.get(state)?.cost ?? Infinity))
          survivors.set(state, { state, cost, character: written, previous });
      }
    }
    if (survivors.size + hypotheses.length > 1) hypotheses = [...survivors.values(), START];
    const complete = survivors.get(finalState);
    if (complete) alignments.push(toAlignment(complete, step));
  }
  return alignments;
}

/** Returns −1 if `letter`, which is empty for a gap, cannot follow `state`. */
function getNextState(state: number, letter: string, token: string): number {
  const isInGap = state % 2 !== 0;
  if (letter === '') return isInGap ? state : state + 1;
  const index = state >> 1;
  if (!isInGap && letter === token[index]) return state;
  return letter === token[index + 1] ? 2 * (index + 1) : -1;
}

function toAlignment(complete: Hypothesis, lastStep: number): TokenAlignment {
  const path: string[] = [];
  for (let hypothesis = complete; hypothesis.previous; hypothesis = hypothesis.previous)
    path.unshift(hypothesis.character);
  return { start: lastStep + 1 - path.length, path, cost: complete.cost };
}

/** On an illegible line any letter is plausible, so most must be the model's own choices. */
function isSupported({ start, path }: TokenAlignment, reading: Reading, token: string): boolean {
  if (token.length <= SHORT_TOKEN.maxLength) return true;
  const chosenText = collapsePath(reading.path.slice(start, start + path.length));
  return getSimilarity([...chosenText].map(normalizeCharacter).join(''), token, MIN_SIMILARITY) > 0;
}
