import { getSimilarity, MIN_TOKEN_SIMILARITY } from './similarity';
import { findTokenSpans, type Span, type SpineLine } from './spineLines';
import { joinsNumbers } from './straySpaces';
import { STOPWORDS } from './titlePatterns';

/** The tokens of one spine, each of which can be consumed once. */
export class SpineTokens {
  private readonly consumed: Span[] = [];

  constructor(private readonly lines: SpineLine[]) {}

  consumeExact(token: string): boolean {
    // A word that recurs on the spine is taken from the line that holds the title's other words.
    for (const line of [...this.getConsumedLines(), ...this.lines]) {
      for (const span of findTokenSpans(line, token)) {
        if (this.isAvailable(span) && !joinsNumbers(span)) {
          this.consumed.push(span);
          return true;
        }
      }
    }
    return false;
  }

  /** Consumes the token most similar to `token`, and returns its similarity, or 0 if none is. */
  consumeSimilar(token: string): number {
    const minLength = token.length * MIN_TOKEN_SIMILARITY;
    const maxLength = token.length / MIN_TOKEN_SIMILARITY;
    let bestSpan: Span | undefined;
    let bestSimilarity = 0;
    for (const line of this.lines) {
      const { letters, boundaries } = line;
      for (let startIndex = 0; startIndex < boundaries.length; startIndex++) {
        const start = boundaries[startIndex]!;
        for (let endIndex = startIndex + 1; endIndex < boundaries.length; endIndex++) {
          const end = boundaries[endIndex]!;
          if (end - start > maxLength) break;
          if (end - start < minLength) continue;
          const similarity = getSimilarity(letters.slice(start, end), token, MIN_TOKEN_SIMILARITY);
          if (similarity <= bestSimilarity || joinsStopword(line, startIndex, endIndex)) continue;
          const span = { line, start, end };
          if (this.isAvailable(span) && !joinsNumbers(span)) {
            bestSpan = span;
            bestSimilarity = similarity;
          }
        }
      }
    }
    if (bestSpan) this.consumed.push(bestSpan);
    return bestSimilarity;
  }

  /** Counts the letters that share a line with a consumed token and are not consumed. */
  countAdjacentLetters(): number {
    let count = 0;
    for (const line of this.getConsumedLines()) count += line.letters.length;
    for (const { start, end } of this.consumed) count -= end - start;
    return count;
  }

  private getConsumedLines(): Set<SpineLine> {
    return new Set(this.consumed.map((span) => span.line));
  }

  private isAvailable({ line, start, end }: Span): boolean {
    return !this.consumed.some(
      (span) => span.line === line && span.start < end && start < span.end,
    );
  }
}

/** The space beside a stopword is not a stray one: "Bach: an" is no misspelling of "Bachman". */
function joinsStopword(
  { letters, boundaries }: SpineLine,
  startIndex: number,
  endIndex: number,
): boolean {
  const isStopword = (index: number) =>
    STOPWORDS.has(letters.slice(boundaries[index], boundaries[index + 1]));
  return endIndex > startIndex + 1 && (isStopword(startIndex) || isStopword(endIndex - 1));
}
