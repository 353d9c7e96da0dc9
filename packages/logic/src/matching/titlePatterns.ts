import { splitTokens } from './normalizeTitle';

export interface WantedTitle {
  id: string;
  title: string;
  author?: string | null;
}

/** One form in which a title can appear on a spine. */
export interface TitlePattern {
  /** The leading article, if any, which a spine need not have. */
  article: string;
  /** The tokens of the normalized title, in order. */
  tokens: string[];
  significantTokens: string[];
  /** How many of `significantTokens` a spine must have. */
  requiredCount: number;
  /** Whether the pattern omits a subtitle. */
  isMainTitle: boolean;
  /** Whether the tokens are so short that they count only side by side and in order. */
  mustBeContiguous: boolean;
}

const REQUIRED_TOKEN_PERCENT = 80;
const MIN_SINGLE_TOKEN_LENGTH = 4;
const ARTICLES = new Set(['the', 'a', 'an']);
export const STOPWORDS = new Set([
  ...ARTICLES,
  ...'and or but as at by for from in into of on to with'.split(' '),
  // French, German, Italian and Spanish, except words that are significant in English ("die").
  ...'de del der des du el en et il la las le les los und y'.split(' '),
]);
/** Trailing parentheses with a number. Without one they may be a part of the title. */
const SERIES = /[(（](?=.*\d)[^()（）]*(?:\([^()]*\)[^()]*)*[)）]$/;
const SUBTITLE_SEPARATOR = /[:：](?!\d)|[(（](?=.*[)）]$)/;
/** So few ideographs occur scattered over many spines. */
const SHORT_CHINESE_TITLE = /^[\u3400-\u9fff]{2,3}$/;

/** Returns the patterns of `title`: none when it is too short to ever match. */
export function createTitlePatterns(title: string): TitlePattern[] {
  const fullTitle = removeSeries(title);
  const [mainTitle = fullTitle] = fullTitle.split(SUBTITLE_SEPARATOR);
  const patterns = [createPattern(fullTitle, false)];
  if (mainTitle !== fullTitle) patterns.push(createPattern(mainTitle, true));
  return patterns.filter((pattern) => isDistinctive(pattern.significantTokens));
}

function removeSeries(title: string): string {
  const shortened = title.trim().replace(SERIES, '');
  return shortened === title || shortened === '' ? title : removeSeries(shortened);
}

function createPattern(title: string, isMainTitle: boolean): TitlePattern {
  const words = splitTokens(title);
  const [firstWord = ''] = words;
  const hasArticle = words.length > 1 && ARTICLES.has(firstWord);
  const tokens = hasArticle ? words.slice(1) : words;
  const contentTokens = tokens.filter((token) => !STOPWORDS.has(token));
  // "On War" keeps its stopword, because "war" alone could never match.
  const significantTokens = isDistinctive(contentTokens) ? contentTokens : tokens;
  return {
    article: hasArticle ? firstWord : '',
    tokens,
    significantTokens,
    requiredCount: Math.ceil((significantTokens.length * REQUIRED_TOKEN_PERCENT) / 100),
    isMainTitle,
    mustBeContiguous:
      (contentTokens.length === 1 && significantTokens.length > 1) ||
      SHORT_CHINESE_TITLE.test(tokens.join('')),
  };
}

function isDistinctive(tokens: string[]): boolean {
  return tokens.length > 1 || tokens.some((token) => token.length >= MIN_SINGLE_TOKEN_LENGTH);
}
