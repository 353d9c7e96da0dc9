import { splitTokens } from './normalizeTitle';
import { findTokenSpans, type Span, type SpineLine } from './spineLines';
import { STOPWORDS } from './titlePatterns';

/**
 * How a spine prints a token, from the strongest evidence to the weakest:
 * - `intact`: as one word, or letter by letter ("D U N E").
 * - `fragments`: in pieces of which one cannot be a word ("GAT SBY").
 * - `ambiguous`: in pieces that may all be words ("MIDDLE MARCH", "NIGHT FALL").
 * - `phrase`: in pieces that a stopword or punctuation shows to be words ("THE RAPIST").
 */
const SPACINGS = ['intact', 'fragments', 'ambiguous', 'phrase'] as const;
export type Spacing = (typeof SPACINGS)[number];

const CONSONANTS = /^[b-df-hj-np-tv-z]+$/;
const WORD_PUNCTUATION = /[.,:;!?]$|[$£€¥]/;
const NUMBERS = /\d+/g;
const DIGIT_GROUP_SEPARATORS = /\s+|[.,](?=\d{3}(?!\d))/g;

/** Returns the strongest spacing with which `lines` print `token`. */
export function classifySpacing(lines: SpineLine[], token: string): Spacing | undefined {
  const spacings = lines.flatMap((line) => findTokenSpans(line, token)).map(classifySpan);
  return SPACINGS.find((spacing) => spacings.includes(spacing));
}

/** Whether `span` reads two numbers as one, as "1984" in "$19.84" but not "20000" in "20,000". */
export function joinsNumbers({ line, start, end }: Span): boolean {
  if (!line.boundaries.some((offset) => start < offset && offset < end)) return false;
  const numbers = line.letters.slice(start, end).match(NUMBERS) ?? [];
  const text = line.text.normalize('NFKC').replace(DIGIT_GROUP_SEPARATORS, '');
  return !numbers.every((number) => text.includes(number));
}

function classifySpan(span: Span): Spacing {
  const printedWords = getPrintedWords(span);
  const pieces = printedWords.map(getLetters);
  if (pieces.length === 1 || pieces.every((piece) => piece.length === 1)) return 'intact';
  if (printedWords.slice(0, -1).some((word) => WORD_PUNCTUATION.test(word))) return 'phrase';
  if (pieces.some((piece) => CONSONANTS.test(piece) && !STOPWORDS.has(piece))) return 'fragments';
  return pieces.some((piece) => STOPWORDS.has(piece)) ? 'phrase' : 'ambiguous';
}

/** Returns the space-separated words, with their punctuation, that overlap the span. */
function getPrintedWords({ line, start, end }: Span): string[] {
  const words: string[] = [];
  let wordStart = 0;
  for (const word of line.text.split(/\s+/)) {
    const wordEnd = wordStart + getLetters(word).length;
    if (wordStart < end && start < wordEnd) words.push(word);
    wordStart = wordEnd;
  }
  return words;
}

function getLetters(word: string): string {
  return splitTokens(word).join('');
}
