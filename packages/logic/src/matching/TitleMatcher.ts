import { parseAuthorName, type AuthorName } from './authorNames';
import { matchPattern, type PatternMatch } from './matchPattern';
import { parseSpineLine } from './spineLines';
import { TitleIndex } from './TitleIndex';
import type { WantedTitle } from './titlePatterns';

export interface TitleMatch {
  wantedBookId: string;
  /** The title as listed. */
  title: string;
  confidence: number;
  /** The evidence is thin and no author backs it, so the box is drawn dashed. */
  doubtful: boolean;
}

/** Bounds memory during a long scan. */
const MAX_CACHE_SIZE = 2000;

/** Matches spines against a fixed list of titles. Create a new one when the list changes. */
export class TitleMatcher {
  private readonly index: TitleIndex;
  private readonly authorNames = new Map<WantedTitle, AuthorName>();
  private readonly cache = new Map<string, TitleMatch | null>();

  constructor(books: readonly WantedTitle[]) {
    this.index = new TitleIndex(books);
  }

  /** Returns the title that explains most of the spine with these lines of text. */
  matchSpine(lines: readonly string[]): TitleMatch | null {
    const cacheKey = lines.join('\n');
    let match = this.cache.get(cacheKey);
    if (match === undefined) {
      match = this.findBestMatch(lines);
      if (this.cache.size >= MAX_CACHE_SIZE) this.cache.clear();
      this.cache.set(cacheKey, match);
    }
    return match;
  }

  private getAuthorName(book: WantedTitle): AuthorName {
    const name = this.authorNames.get(book) ?? parseAuthorName(book.author ?? '');
    this.authorNames.set(book, name);
    return name;
  }

  private findBestMatch(texts: readonly string[]): TitleMatch | null {
    const lines = texts.map(parseSpineLine);
    const [best] = [...this.index.findCandidates(lines)]
      .flatMap(({ book, pattern }) => {
        const match = matchPattern(pattern, this.getAuthorName(book), lines);
        return match ? [{ ...match, book }] : [];
      })
      .sort(compareMatches);
    if (!best) return null;
    const { book, confidence, doubtful } = best;
    return { wantedBookId: book.id, title: book.title, confidence, doubtful };
  }
}

function compareMatches(left: PatternMatch, right: PatternMatch): number {
  return (
    right.explainedWeight - left.explainedWeight ||
    Number(left.doubtful) - Number(right.doubtful) ||
    Number(left.isMainTitle) - Number(right.isMainTitle) ||
    Number(right.hasAuthor) - Number(left.hasAuthor)
  );
}
