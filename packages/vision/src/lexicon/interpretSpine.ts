import { createTitlePatterns, type TitleMatch } from '@spinehound/logic';
import { isWellRead, RELIABLE_CONFIDENCE, type TextLine } from '../lines/textLine';
import { findPhrases } from '../spines/findPhrases';
import type { Lexicon, LexiconEntry } from './Lexicon';
import { resolveAmbiguousLetters } from './resolveAmbiguousLetters';

export interface Interpretation {
  phrases: string[];
  match: TitleMatch | null;
  /** The wanted books that the spine resembles, unless it has a sure match. */
  nearMissBookIds: string[];
}

/** About half of a title or its author, and less where wrong letters may hide the rest. */
const NEAR_MISS_RESEMBLANCE = { reliable: 0.4, garbled: 0.25 };

/**
 * Decides what a spine says. `alternativeLines` cover the same pixels as `lines` with less
 * evidence, and may still have read a word better.
 */
export function interpretSpine(
  lines: TextLine[],
  alternativeLines: TextLine[],
  lexicon: Lexicon,
): Interpretation {
  const allLines = [...lines, ...alternativeLines];
  const lineGroups = findPhrases(lines);
  const plainTexts = lines.map((line) => [line, line.readings[0]?.text ?? ''] as const);
  const interpret = (overrides: Iterable<readonly [TextLine, string]>) => {
    const texts = new Map([...plainTexts, ...overrides]);
    const phrases = [...lineGroups, ...alternativeLines.map((line) => [line])]
      .map((group) =>
        group
          .map((line) => texts.get(line))
          .join(' ')
          .trim(),
      )
      .filter(Boolean);
    return { texts, phrases, match: lexicon.matcher.matchSpine(phrases) };
  };

  let best = interpret([]);
  const entries = lexicon.findSimilar(
    allLines.flatMap((line) => line.readings.map(({ letters }) => letters)),
  );
  for (const entry of entries) {
    if (isSure(best.match) && !extendsTitle(entry, best.match)) continue;
    // An alternative may be a fragment, and a fragment of "Dunedin" must not match "Dune".
    const texts = resolveAmbiguousLetters(entry, entry.tokens.length > 1 ? allLines : lines);
    const resolved = interpret(texts);
    if (resolved.match?.wantedBookId !== entry.bookId) continue;
    // Short words can be found by chance on any spine, so weak evidence must be in one line.
    if (!resolved.match.doubtful || (!best.match && texts.size === 1)) best = resolved;
  }
  // A word that the frame cuts may be longer than it appears, and one-word titles must be exact.
  if (best.match && getTokenLists(best.match).every((tokens) => tokens.length === 1)) {
    best = interpret([...best.texts].map(([line, text]) => [line, removeCutWords(line, text)]));
  }

  const { phrases, match } = best;
  const isReliable = !!lines[0] && isWellRead(lines[0], RELIABLE_CONFIDENCE);
  const minResemblance = NEAR_MISS_RESEMBLANCE[isReliable ? 'reliable' : 'garbled'];
  const nearMissBookIds = isSure(match)
    ? []
    : entries.flatMap(({ bookId, resemblance }) => (resemblance >= minResemblance ? bookId : []));
  return { phrases, match, nearMissBookIds };
}

export function isSure(match: TitleMatch | null): match is TitleMatch & { doubtful: false } {
  return match?.doubtful === false;
}

/** Whether `entry` is a title that contains the matched one, as "Dune Messiah" does "Dune". */
function extendsTitle(entry: LexiconEntry, match: TitleMatch): boolean {
  return (
    entry.bookId !== match.wantedBookId &&
    getTokenLists(match).some((tokens) => tokens.every((token) => entry.tokens.includes(token)))
  );
}

export function getTokenLists({ title }: TitleMatch): string[][] {
  return createTitlePatterns(title).map(({ significantTokens }) => significantTokens);
}

function removeCutWords({ cutEnds, readings }: TextLine, text: string): string {
  const sign = readings[0]?.direction === 'backward' ? -1 : 1;
  const words = text.split(' ');
  if (cutEnds.includes(-sign)) words.shift();
  if (cutEnds.includes(sign)) words.pop();
  return words.join(' ');
}
