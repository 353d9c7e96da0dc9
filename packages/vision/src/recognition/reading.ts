import { getTokenWeight, normalizeText } from '@spinehound/logic';
import { CANDIDATE_COUNT } from '../networks/buildNetwork';

interface Candidate {
  /** Empty for CTC's blank. */
  character: string;
  /** The character as the matcher sees it: empty unless it is a letter or a digit. */
  letter: string;
  probability: number;
}

/** The recognizer's result for one crop. */
export interface Reading {
  text: string;
  /** The normalized letters and digits of `text`. */
  letters: string;
  /** The letters of all candidates. */
  plausibleLetters: Set<string>;
  /** The mean probability of the letters and digits. */
  confidence: number;
  /** About how many letters were read with certainty. Ranks readings of the same pixels. */
  evidence: number;
  /** The plausible characters of each time step, likeliest first. */
  steps: Candidate[][];
  /** The character chosen at each time step. */
  path: string[];
}

/** The model has ruled out a character below this probability. */
const MIN_PROBABILITY = 0.001;
/** The model under-reports spaces, and a stray one is easier to repair than a lost one. */
const MIN_SPACE_PROBABILITY = 0.15;
/** Discounts doubtful letters steeply, so a long garbled reading loses to a short clear one. */
const EVIDENCE_EXPONENT = 4;

const normalizedCharacters = new Map<string, string>();

/** Returns the character as the matcher sees it: empty unless it is a letter or a digit. */
export function normalizeCharacter(character: string): string {
  let normalized = normalizedCharacters.get(character);
  if (normalized === undefined) {
    normalized = character === '&' ? '' : normalizeText(character);
    normalizedCharacters.set(character, normalized);
  }
  return normalized;
}

export function decodeReading(
  classes: Int32Array,
  scores: Float32Array,
  characters: string[],
): Reading {
  const steps: Candidate[][] = [];
  const plausibleLetters = new Set<string>();
  for (let offset = 0; offset < classes.length; offset += CANDIDATE_COUNT) {
    const candidates: Candidate[] = [];
    for (let index = offset; index < offset + CANDIDATE_COUNT; index++) {
      const probability = scores[index]!;
      if (index > offset && probability < MIN_PROBABILITY) break;
      const character = characters[classes[index]!] ?? '';
      const letter = normalizeCharacter(character);
      candidates.push({ character, letter, probability });
      plausibleLetters.add(letter);
    }
    steps.push(candidates);
  }
  const path = steps.map(chooseCharacter);
  return { text: collapsePath(path), ...scorePath(path, steps), plausibleLetters, steps, path };
}

/** CTC decoding: drops repeats, then blanks. */
export function collapsePath(path: string[]): string {
  const characters = path.filter((character, index) => character !== path[index - 1]);
  return characters.join('').replace(/\s+/g, ' ').trim();
}

function chooseCharacter(candidates: Candidate[]): string {
  const likeliest = candidates[0]?.character ?? '';
  const second = candidates[1];
  const isSpace = second?.character === ' ' && second.probability >= MIN_SPACE_PROBABILITY;
  return likeliest === '' && isSpace ? ' ' : likeliest;
}

function scorePath(
  path: string[],
  steps: Candidate[][],
): Pick<Reading, 'letters' | 'confidence' | 'evidence'> {
  let letters = '';
  let probabilitySum = 0;
  let evidence = 0;
  steps.forEach((candidates, index) => {
    const letter = normalizeCharacter(path[index] ?? '');
    if (!letter || path[index] === path[index - 1]) return;
    // Doubt between "o" and "O" is no doubt about the letter.
    let probability = 0;
    for (const candidate of candidates) {
      if (candidate.letter === letter) probability += candidate.probability;
    }
    letters += letter;
    probabilitySum += probability;
    evidence += getTokenWeight(letter) * probability ** EVIDENCE_EXPONENT;
  });
  return { letters, confidence: letters.length && probabilitySum / letters.length, evidence };
}
