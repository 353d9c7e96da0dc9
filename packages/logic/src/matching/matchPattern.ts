import type { AuthorName } from './authorNames';
import { getTokenWeight } from './normalizeTitle';
import { isolateName, restoreSpaces } from './restoreSpaces';
import type { SpineLine } from './spineLines';
import { SpineTokens } from './SpineTokens';
import { classifySpacing } from './straySpaces';
import type { TitlePattern } from './titlePatterns';

const MIN_CONFIDENCE = 0.75;
const AUTHOR_BONUS = 0.1;
/** A title is short with at most this many significant tokens, or this many letters in them. */
const SHORT_TITLE = { tokenCount: 2, weight: 10 };
/** A logo or an ornament is often read as one more letter. */
const MAX_STRAY_LETTERS = 1;
/** This many letters beyond the title's could be another author's name. */
const MIN_NAME_LENGTH = 4;
/** A small "of the" between large words is often read as up to this many other letters. */
const MAX_NOISE_LENGTH = 3;

export interface PatternMatch {
  confidence: number;
  doubtful: boolean;
  /** How many of the spine's letters the title explains, less those of its own that are missing. */
  explainedWeight: number;
  isMainTitle: boolean;
  hasAuthor: boolean;
}

/** Applies the match rule to one title and one spine. */
export function matchPattern(
  pattern: TitlePattern,
  author: AuthorName,
  lines: SpineLine[],
): PatternMatch | null {
  const { article, tokens, significantTokens, isMainTitle } = pattern;
  const titleLetters = tokens.join('');
  if (pattern.mustBeContiguous && !lines.some(({ letters }) => letters.includes(titleLetters)))
    return null;

  const repairedLines = lines.map((line) => repairLine(line, pattern, author));
  const spine = new SpineTokens(repairedLines);
  const similarities = consumeTokens(spine, significantTokens);
  if (similarities.filter(Boolean).length < pattern.requiredCount) return null;

  const stopwords = tokens.filter((token) => !significantTokens.includes(token));
  const foundStopwords = stopwords.filter((token) => spine.consumeExact(token));
  spine.consumeExact(article || 'the');
  const isWholeLine =
    foundStopwords.length === stopwords.length && spine.countAdjacentLetters() <= MAX_STRAY_LETTERS;
  const hasAuthor = author.surnames.some((surname) => spine.consumeSimilar(surname) > 0);

  // A one-word title has no other word to show that a space inside it is a stray one.
  const spacing =
    significantTokens.length === 1 && !hasAuthor
      ? classifySpacing(repairedLines, significantTokens.join(''))
      : 'intact';
  if (spacing === 'phrase' || (spacing === 'ambiguous' && !isWholeLine)) return null;

  const meanSimilarity = sum(similarities) / similarities.length;
  const confidence = Math.min(1, meanSimilarity + (hasAuthor ? AUTHOR_BONUS : 0));
  if (confidence < MIN_CONFIDENCE) return null;

  const weights = significantTokens.map(getTokenWeight);
  const isShort = weights.length <= SHORT_TITLE.tokenCount || sum(weights) <= SHORT_TITLE.weight;
  // A publisher's name is also one word on a line of its own, beside another author's name.
  const otherLength =
    sum(lines.map(({ letters }) => letters.length)) - article.length - titleLetters.length;
  const mayBeImprint =
    weights.length === 1 && author.surnames.length > 0 && otherLength >= MIN_NAME_LENGTH;
  return {
    confidence,
    doubtful:
      !hasAuthor &&
      (isMainTitle || (isShort && !isWholeLine) || mayBeImprint || spacing === 'ambiguous'),
    explainedWeight:
      sum(weights.map((weight, index) => weight * (similarities[index] || -1))) +
      foundStopwords.join('').length,
    isMainTitle,
    hasAuthor,
  };
}

function repairLine(line: SpineLine, pattern: TitlePattern, author: AuthorName): SpineLine {
  const { article, tokens, significantTokens } = pattern;
  let repaired = restoreSpaces(line, author.tokens);
  if (author.tokens.length > 1) repaired = isolateName(repaired, author.tokens.join(''));
  // "Greenhouse" is not "House" by Green, and "Awake" is not "A Wake".
  const hasOneWordTitle =
    significantTokens.length === 1 && line.letters.includes(significantTokens.join());
  if (!hasOneWordTitle) repaired = author.surnames.reduce(isolateName, repaired);
  repaired = restoreSpaces(repaired, article === 'the' ? [article, ...tokens] : tokens);
  // Stopwords are often set too small to be read, so the title is also sought without them.
  const hasStopwords = significantTokens.length < tokens.length;
  return hasStopwords ? restoreSpaces(repaired, significantTokens, MAX_NOISE_LENGTH) : repaired;
}

/** Returns each token's similarity. Exact tokens go first, so that no similar one takes theirs. */
function consumeTokens(spine: SpineTokens, tokens: string[]): number[] {
  const isExact = tokens.map((token) => spine.consumeExact(token));
  return tokens.map((token, index) => {
    if (isExact[index]) return 1;
    return tokens.length > 1 ? spine.consumeSimilar(token) : 0;
  });
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
