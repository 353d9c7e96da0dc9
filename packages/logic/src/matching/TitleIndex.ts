import type { SpineLine } from './spineLines';
import { createTitlePatterns, type TitlePattern, type WantedTitle } from './titlePatterns';

interface IndexedPattern {
  book: WantedTitle;
  pattern: TitlePattern;
}

const KEY_LENGTH = 4;
const PREFIX_LENGTH = KEY_LENGTH + 1;
const MAX_SUFFIX_LENGTH = 6;
/** The token lengths from which the match rule allows a second and a third edit. */
const TWO_EDIT_LENGTH = 8;
const THREE_EDIT_LENGTH = 12;

/** Narrows a long list to the few titles whose tokens a spine may have. */
export class TitleIndex {
  private readonly tokensByKey = new Map<string, string[]>();
  private readonly patternsByToken = new Map<string, IndexedPattern[]>();

  constructor(books: readonly WantedTitle[]) {
    const entries = books.flatMap((book) =>
      createTitlePatterns(book.title).map((pattern) => ({ book, pattern })),
    );
    const frequencies = new Map<string, number>();
    // A short token occurs inside the words of most spines, however rare it is in the list.
    const getFrequency = (token: string) =>
      frequencies.get(token) ?? Math.max(0, KEY_LENGTH - token.length) * entries.length;
    for (const { pattern } of entries) {
      for (const token of pattern.significantTokens) {
        frequencies.set(token, getFrequency(token) + 1);
      }
    }
    for (const token of frequencies.keys()) {
      for (const key of getTokenKeys(token)) appendValue(this.tokensByKey, key, token);
    }
    for (const entry of entries) {
      // A match may lack n tokens, so it has one of any n + 1: the rarest are enough to index.
      const { significantTokens, requiredCount } = entry.pattern;
      const rarestTokens = [...significantTokens]
        .sort((left, right) => getFrequency(left) - getFrequency(right))
        .slice(0, significantTokens.length - requiredCount + 1);
      for (const token of rarestTokens) appendValue(this.patternsByToken, token, entry);
    }
  }

  findCandidates(lines: SpineLine[]): Set<IndexedPattern> {
    const tokens = new Set<string>();
    for (const line of lines) {
      for (const key of getLineKeys(line)) {
        this.tokensByKey.get(key)?.forEach((token) => tokens.add(token));
      }
    }

    const letters = lines.map((line) => line.letters).join(' ');
    const candidates = new Set<IndexedPattern>();
    const addIfPossible = (entry: IndexedPattern) => {
      if (mayMatch(entry.pattern, tokens, letters)) candidates.add(entry);
    };
    tokens.forEach((token) => this.patternsByToken.get(token)?.forEach(addIfPossible));
    return candidates;
  }
}

function mayMatch(
  { significantTokens, requiredCount }: TitlePattern,
  spineTokens: Set<string>,
  letters: string,
): boolean {
  let allowedMissCount = significantTokens.length - requiredCount;
  for (let index = 0; index < significantTokens.length && allowedMissCount >= 0; index++) {
    const token = significantTokens[index]!;
    const isPossible = requiredCount === 1 ? letters.includes(token) : spineTokens.has(token);
    if (!isPossible) allowedMissCount--;
  }
  return allowedMissCount >= 0;
}

/** The keys cover separate parts of `token`, so one of them survives the allowed edits. */
function getTokenKeys(token: string): string[] {
  if (token.length < KEY_LENGTH) return [token];
  if (token.length === KEY_LENGTH) return [token, `^${token}`];
  const keys = [token.slice(0, KEY_LENGTH), ...getPrefixKeys(token.slice(0, PREFIX_LENGTH))];
  if (token.length >= TWO_EDIT_LENGTH) {
    const suffixLength = Math.max(KEY_LENGTH, token.length - PREFIX_LENGTH);
    keys.push(token.slice(-Math.min(suffixLength, MAX_SUFFIX_LENGTH)));
  }
  if (token.length >= THREE_EDIT_LENGTH) {
    keys.push(token.slice(PREFIX_LENGTH, PREFIX_LENGTH + KEY_LENGTH));
  }
  return keys;
}

function getLineKeys({ letters, boundaries }: SpineLine): string[] {
  const keys: string[] = [];
  // Spaces may be lost, so a token can start at any offset.
  for (let start = 0; start < letters.length; start++) {
    for (let length = 1; length <= KEY_LENGTH; length++) {
      keys.push(letters.slice(start, start + length));
    }
  }
  for (const boundary of boundaries) {
    const prefix = letters.slice(boundary, boundary + PREFIX_LENGTH);
    if (prefix.length === PREFIX_LENGTH) keys.push(...getPrefixKeys(prefix));
    else keys.push(`^${prefix}`);
    for (let length = KEY_LENGTH + 1; length <= Math.min(boundary, MAX_SUFFIX_LENGTH); length++) {
      keys.push(letters.slice(boundary - length, boundary));
    }
  }
  return keys;
}

/** Two prefixes that are one edit apart share a deletion. "^" confines the key to word starts. */
function getPrefixKeys(prefix: string): string[] {
  const keys: string[] = [];
  for (let index = 0; index < prefix.length; index++) {
    keys.push(`^${prefix.slice(0, index)}${prefix.slice(index + 1)}`);
  }
  return keys;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
