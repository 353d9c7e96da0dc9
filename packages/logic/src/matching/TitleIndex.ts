import type { SpineLine } from './spineLines';
import { createTitlePatterns, type TitlePattern, type WantedTitle } from './titlePatterns';

interface IndexedPattern {
  book: WantedTitle;
  pattern: TitlePattern;
  /** The significant tokens, rarest first. */
  tokens: IndexedToken[];
  allowedMissCount: number;
}

interface IndexedToken {
  text: string;
  useCount: number;
  /** The patterns that have this among their rarest tokens. */
  patterns: IndexedPattern[];
  /** The last lookup whose spine may have this token. Marking is cheaper than filling a Set. */
  lookupId: number;
}

const KEY_LENGTH = 4;
const PREFIX_LENGTH = KEY_LENGTH + 1;
const MAX_SUFFIX_LENGTH = 6;
/** The token lengths from which the match rule allows a second and a third edit. */
const TWO_EDIT_LENGTH = 8;
const THREE_EDIT_LENGTH = 12;

/** Narrows a long list to the few titles whose tokens a spine may have. */
export class TitleIndex {
  private readonly tokensByText = new Map<string, IndexedToken>();
  private readonly tokensByKey = new Map<string, IndexedToken[]>();
  private lookupId = 0;

  constructor(books: readonly WantedTitle[]) {
    const entries = books.flatMap((book) =>
      createTitlePatterns(book.title).map((pattern) => {
        const tokens = pattern.significantTokens.map((text) => this.addToken(text));
        return { book, pattern, tokens, allowedMissCount: tokens.length - pattern.requiredCount };
      }),
    );
    // A short token occurs inside the words of most spines, however rare it is in the list.
    const getFrequency = ({ text, useCount }: IndexedToken) =>
      useCount + Math.max(0, KEY_LENGTH - text.length) * entries.length;
    for (const entry of entries) {
      // A match may lack n tokens, so it has one of any n + 1: the rarest are enough to index.
      entry.tokens.sort((left, right) => getFrequency(left) - getFrequency(right));
      for (const token of entry.tokens.slice(0, entry.allowedMissCount + 1))
        token.patterns.push(entry);
    }
  }

  // The loops below are indexed because iterators and callbacks are slow without a JIT.
  findCandidates(lines: SpineLine[]): Set<IndexedPattern> {
    const tokens = this.markPossibleTokens(lines);
    const letters = lines.map((line) => line.letters).join(' ');
    const candidates = new Set<IndexedPattern>();
    for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex++) {
      const { patterns } = tokens[tokenIndex]!;
      for (let index = 0; index < patterns.length; index++) {
        if (this.mayMatch(patterns[index]!, letters)) candidates.add(patterns[index]!);
      }
    }
    return candidates;
  }

  private addToken(text: string): IndexedToken {
    let token = this.tokensByText.get(text);
    if (!token) {
      token = { text, useCount: 0, patterns: [], lookupId: 0 };
      this.tokensByText.set(text, token);
      for (const key of getTokenKeys(text)) appendValue(this.tokensByKey, key, token);
    }
    token.useCount++;
    return token;
  }

  /** Starts a lookup, and returns the tokens that share a key with `lines`. */
  private markPossibleTokens(lines: SpineLine[]): IndexedToken[] {
    const lookupId = ++this.lookupId;
    const markedTokens: IndexedToken[] = [];
    for (const keys of lines.map(getLineKeys)) {
      for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
        const tokens = this.tokensByKey.get(keys[keyIndex]!);
        if (!tokens) continue;
        for (let index = 0; index < tokens.length; index++) {
          const token = tokens[index]!;
          if (token.lookupId !== lookupId) markedTokens.push(token);
          token.lookupId = lookupId;
        }
      }
    }
    return markedTokens;
  }

  private mayMatch({ tokens, allowedMissCount }: IndexedPattern, letters: string): boolean {
    if (tokens.length === 1) return letters.includes(tokens[0]!.text);
    let missCount = 0;
    for (let index = 0; index < tokens.length && missCount <= allowedMissCount; index++) {
      if (tokens[index]!.lookupId !== this.lookupId) missCount++;
    }
    return missCount <= allowedMissCount;
  }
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
