import { getTokenWeight } from '@spinehound/logic';
import { createBox, getArea, getIntersectionArea, type OrientedBox } from '../geometry';
import { isWellRead, type LineReading, type TextLine } from '../lines/textLine';
import { collapsePath, normalizeCharacter, type Reading } from '../recognition/reading';
import type { LexiconEntry } from './Lexicon';
import { alignToken, type TokenAlignment } from './alignToken';

interface Placement extends TokenAlignment {
  token: string;
  line: TextLine;
  reading: LineReading;
  /** The steps beside the token at which the model found a space plausible. */
  spaceSteps: number[];
  /** Ranks the positions of one token: its cost, plus penalties. */
  rank: number;
}

interface WordEnd {
  step: number;
  cost: number;
}

/**
 * The cost that a title may spend on overruling the model's first choices. Each letter makes a
 * chance resemblance less likely, so long titles, and titles with their author, may spend more.
 */
const COST_ALLOWANCE = { perLetter: 1.6, freeLetterCount: 5 };
/** One letter tells two one-word titles apart, so their cost has a limit that no author raises. */
const MAX_ONE_WORD_COST_PER_LETTER = 0.6;
/** Numerals tell the volumes of a series apart, and are never resolved. */
const NUMERAL = /^(?:\d+|[ivx]+)$/;
/** Tokens from different readings that overlap more than this are the same printed word. */
const MAX_TOKEN_OVERLAP = 0.7;
/** The least probability at which a space may be added beside a token. */
const MIN_SPACE_PROBABILITY = 0.01;
/** Whole words are preferred, and so are readings that already hold another token. */
const RANK_PENALTIES = { insideWord: 2, otherReading: 0.5 };

/**
 * Resolves the letters that the model found doubtful in favour of a wanted title. Returns the new
 * text of each line that holds a part of the title. The matcher still has to accept the result.
 */
export function resolveAmbiguousLetters(
  { tokens, surnames }: LexiconEntry,
  lines: TextLine[],
): Map<TextLine, string> {
  const placements: Placement[] = [];
  // Long tokens go first, because short ones also fit inside them.
  for (const token of [...tokens, ...surnames].sort((left, right) => right.length - left.length)) {
    if (NUMERAL.test(token)) continue;
    const placement = findPlacements(token, lines, placements).find(
      (candidate) =>
        candidate.cost <= getMaxCost(token, tokens) &&
        !placements.some((other) => areOverlapping(candidate, other)),
    );
    if (placement) placements.push(placement);
  }

  placements.sort((left, right) => getSurplus(right) - getSurplus(left));
  let allowance = -COST_ALLOWANCE.perLetter * COST_ALLOWANCE.freeLetterCount;
  const affordable = placements.filter((placement) => {
    allowance += getSurplus(placement);
    return allowance >= 0 || placement.cost === 0;
  });
  return rewriteLines(affordable);
}

function getMaxCost(token: string, titleTokens: string[]): number {
  const isWholeTitle = titleTokens.length === 1 && titleTokens[0] === token;
  return isWholeTitle ? MAX_ONE_WORD_COST_PER_LETTER * token.length : Infinity;
}

function getSurplus({ token, cost }: Placement): number {
  return COST_ALLOWANCE.perLetter * getTokenWeight(token) - cost;
}

function findPlacements(token: string, lines: TextLine[], earlier: Placement[]): Placement[] {
  const placements = lines.flatMap((line) =>
    // A confident reading disproves the others.
    line.readings.slice(0, isWellRead(line) ? 1 : undefined).flatMap((reading) =>
      alignToken(reading, token).map((alignment) => {
        const wordEnds = [
          ...findWordEnd(reading, alignment.start, -1),
          ...findWordEnd(reading, alignment.start + alignment.path.length - 1, 1),
        ];
        const spaceSteps = wordEnds.map(({ step }) => step);
        const cost = wordEnds.reduce((total, wordEnd) => total + wordEnd.cost, alignment.cost);
        const rank =
          cost +
          RANK_PENALTIES.insideWord * (2 - spaceSteps.length) +
          (earlier.some((other) => other.reading === reading) ? 0 : RANK_PENALTIES.otherReading);
        return { ...alignment, cost, token, line, reading, spaceSteps, rank };
      }),
    ),
  );
  return placements.sort((left, right) => left.rank - right.rank);
}

/** Returns the step at which a word can end before the next letter: one step, or none. */
function findWordEnd({ path, steps }: Reading, lastStep: number, direction: 1 | -1): WordEnd[] {
  let best = { step: lastStep, probability: 0 };
  for (let step = lastStep + direction; ; step += direction) {
    const character = path[step];
    if (character && character === path[step - direction]) continue;
    if (character && normalizeCharacter(character)) break;
    // A space, punctuation or the end of the line.
    if (character !== '') return [{ step, cost: 0 }];
    const probability =
      steps[step]?.find((candidate) => candidate.character === ' ')?.probability ?? 0;
    if (probability > best.probability) best = { step, probability };
  }
  return best.probability >= MIN_SPACE_PROBABILITY
    ? [{ step: best.step, cost: -Math.log(best.probability) }]
    : [];
}

function areOverlapping(first: Placement, second: Placement): boolean {
  if (first.reading === second.reading) {
    return (
      first.start < second.start + second.path.length &&
      second.start < first.start + first.path.length
    );
  }
  const [firstBox, secondBox] = [getBox(first), getBox(second)];
  return (
    getIntersectionArea(firstBox, secondBox) >
    MAX_TOKEN_OVERLAP * Math.min(getArea(firstBox), getArea(secondBox))
  );
}

function getBox({ line: { box }, reading, start, path }: Placement): OrientedBox {
  const offsets = [start, start + path.length].map(
    (step) =>
      (step / reading.path.length - 0.5) * box.length * (reading.direction === 'backward' ? -1 : 1),
  );
  const along = { start: Math.min(...offsets), end: Math.max(...offsets) };
  return createBox({ along, across: { start: -box.thickness / 2, end: box.thickness / 2 } }, box);
}

function rewriteLines(placements: Placement[]): Map<TextLine, string> {
  const paths = new Map<Reading, string[]>();
  for (const { reading, start, path, spaceSteps } of placements) {
    const fullPath = paths.get(reading) ?? [...reading.path];
    fullPath.splice(start, path.length, ...path);
    for (const step of spaceSteps) if (fullPath[step] === '') fullPath[step] = ' ';
    paths.set(reading, fullPath);
  }
  const getText = (line: TextLine) =>
    collapsePath(line.readings.flatMap((reading) => [...(paths.get(reading) ?? []), ' ']));
  return new Map(placements.map(({ line }) => [line, getText(line)]));
}
