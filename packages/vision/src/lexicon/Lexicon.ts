import {
  createTitlePatterns,
  getSurnames,
  getTokenWeight,
  TitleMatcher,
  type WantedTitle,
} from '@spinehound/logic';

export interface LexiconEntry {
  bookId: string;
  tokens: string[];
  surnames: string[];
}

interface SimilarEntry extends LexiconEntry {
  /** About 1 when the text has the whole title, or half of it and the author. */
  resemblance: number;
}

interface Posting {
  entry: LexiconEntry;
  weight: number;
}

const GRAM_LENGTH = 3;
/** A gram in more entries than this says little, and would make long lists slow. */
const MAX_POSTING_COUNT = 80;
/** Short titles and names share a gram with any text by chance, so they count as this long. */
const MIN_GRAM_COUNT = 4;
const AUTHOR_WEIGHT = 0.6;
const MIN_RESEMBLANCE = 0.2;
const MAX_RESULT_COUNT = 4;

/** The wanted titles, indexed by trigram so that garbled text still finds them. */
export class Lexicon {
  readonly matcher: TitleMatcher;
  readonly bookIds: Set<string>;
  private readonly postingsByGram = new Map<string, Posting[]>();

  constructor(books: readonly WantedTitle[]) {
    this.matcher = new TitleMatcher(books);
    this.bookIds = new Set(books.map(({ id }) => id));
    for (const { id, title, author } of books) {
      const surnames = getSurnames(author ?? '');
      for (const { significantTokens, tokens } of createTitlePatterns(title)) {
        const entry = { bookId: id, tokens: significantTokens, surnames };
        this.addGrams(entry, tokens.join(''), 1);
        this.addGrams(entry, surnames[0] ?? '', AUTHOR_WEIGHT);
      }
    }
  }

  /** Returns the entries that most resemble the normalized `letters` of some readings. */
  findSimilar(letters: string[]): SimilarEntry[] {
    const resemblances = new Map<LexiconEntry, number>();
    for (const gram of new Set(letters.flatMap(getGrams))) {
      const postings = this.postingsByGram.get(gram);
      if (!postings || postings.length > MAX_POSTING_COUNT) continue;
      for (const { entry, weight } of postings) {
        resemblances.set(entry, (resemblances.get(entry) ?? 0) + weight);
      }
    }
    const results: SimilarEntry[] = [];
    resemblances.forEach((resemblance, entry) => {
      if (resemblance >= MIN_RESEMBLANCE) results.push({ ...entry, resemblance });
    });
    return results
      .sort((left, right) => right.resemblance - left.resemblance)
      .slice(0, MAX_RESULT_COUNT);
  }

  private addGrams(entry: LexiconEntry, letters: string, totalWeight: number): void {
    const grams = new Set(getGrams(letters));
    const posting = { entry, weight: totalWeight / Math.max(grams.size, MIN_GRAM_COUNT) };
    for (const gram of grams) {
      const postings = this.postingsByGram.get(gram);
      if (postings) postings.push(posting);
      else this.postingsByGram.set(gram, [posting]);
    }
  }
}

/** Returns each run of three letters, and each ideograph. */
export function getGrams(letters: string): string[] {
  const grams: string[] = [];
  for (let index = 0; index < letters.length; index++) {
    const letter = letters.charAt(index);
    if (getTokenWeight(letter) >= GRAM_LENGTH) grams.push(letter);
    else if (index + GRAM_LENGTH <= letters.length)
      grams.push(letters.slice(index, index + GRAM_LENGTH));
  }
  return grams;
}
