import { getSurnames } from './authorNames';
import { getTokenWeight, splitTokens } from './normalizeTitle';
import { isolateName, restoreSpaces } from './restoreSpaces';
import type { SpineLine } from './spineLines';
import { SpineTokens } from './SpineTokens';
import type { TitlePattern } from './titlePatterns';

const MIN_CONFIDENCE = 0.75;
const AUTHOR_BONUS = 0.1;
/** A title is short with at most this many significant tokens, or this many letters in them. */
const SHORT_TITLE = { tokenCount: 2, weight: 10 };
/** A logo or an ornament is often read as one more letter. */
const MAX_STRAY_LETTERS = 1;
/** A spine with more letters than this many times the title's is expected to name the author. */
const MAX_SPINE_TO_TITLE_RATIO = 2;

export interface PatternMatch {
  confidence: number;
  doubtful: boolean;
  /** How many of the spine's letters the title and its author explain, less those it lacks. */
  explainedWeight: number;
}

/** Applies the match rule to one title and one spine. */
export function matchPattern(
  pattern: TitlePattern,
  author: string,
  lines: SpineLine[],
): PatternMatch | null {
  const { significantTokens } = pattern;
  const surnames = getSurnames(author);
  const authorTokens = splitTokens(author);
  const names = [authorTokens.join(''), ...surnames];
  // Stopwords are often set too small to be read, so the title is also sought without them.
  const phrases = [authorTokens, [pattern.article, ...pattern.tokens], significantTokens];
  const spine = new SpineTokens(
    lines.map((line) => phrases.reduce(restoreSpaces, names.reduce(isolateName, line))),
  );

  const similarities = consumeTokens(spine, significantTokens);
  if (similarities.filter(Boolean).length < pattern.requiredCount) return null;

  const stopwords = pattern.tokens.filter((token) => !significantTokens.includes(token));
  const foundStopwords = stopwords.filter((token) => spine.consumeExact(token));
  spine.consumeExact(pattern.article);
  const isWholeLine =
    foundStopwords.length === stopwords.length && spine.countAdjacentLetters() <= MAX_STRAY_LETTERS;
  const surname = surnames.find((candidate) => spine.consumeSimilar(candidate) > 0);

  const meanSimilarity = sum(similarities) / similarities.length;
  const confidence = Math.min(1, meanSimilarity + (surname ? AUTHOR_BONUS : 0));
  if (confidence < MIN_CONFIDENCE) return null;

  const weights = significantTokens.map(getTokenWeight);
  const isShort = weights.length <= SHORT_TITLE.tokenCount || sum(weights) <= SHORT_TITLE.weight;
  // A publisher's name is a line of its own too, so the listed author's absence counts as doubt.
  const spineLength = sum(lines.map(({ letters }) => letters.length));
  const lacksAuthor = surnames.length > 0 && spineLength > MAX_SPINE_TO_TITLE_RATIO * sum(weights);
  return {
    confidence,
    doubtful: !surname && (pattern.isMainTitle || (isShort && (!isWholeLine || lacksAuthor))),
    explainedWeight:
      sum(weights.map((weight, index) => weight * (similarities[index] || -1))) +
      foundStopwords.join('').length +
      getTokenWeight(surname ?? ''),
  };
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
