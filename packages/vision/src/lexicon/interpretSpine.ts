import { createTitlePatterns, type TitleMatch } from '@spinehound/logic';
import type { TextLine } from '../lines/textLine';
import { findPhrases } from '../spines/findPhrases';
import type { Lexicon, LexiconEntry } from './Lexicon';
import { settleTitle } from './settleTitle';

export interface Interpretation {
  phrases: string[];
  match: TitleMatch | null;
  /** Whether the spine resembles a wanted title that it does not match. */
  isNearMiss: boolean;
}

const NEAR_MISS_RESEMBLANCE = 0.4;

/**
 * Decides what a spine says. `rivals` are the lines that lost to `lines` as readings of the same
 * pixels, and may still have read a word better.
 */
export function interpretSpine(
  lines: TextLine[],
  rivals: TextLine[],
  lexicon: Lexicon,
): Interpretation {
  const allLines = [...lines, ...rivals];
  const lineGroups = findPhrases(lines);
  const interpret = (texts: Map<TextLine, string>) => {
    const getText = (line: TextLine) => texts.get(line) ?? line.readings[0]?.text;
    const phrases = lineGroups.map((group) => group.map(getText).join(' '));
    phrases.push(...rivals.flatMap((line) => texts.get(line) ?? []));
    return { phrases, match: lexicon.matcher.matchSpine(phrases) };
  };

  let best = interpret(new Map());
  const entries = lexicon.findSimilar(
    allLines.flatMap((line) => line.readings.map(({ letters }) => letters)),
  );
  for (const entry of entries) {
    if (best.match && !best.match.doubtful && !extendsTitle(entry, best.match)) continue;
    // A rival may be a fragment, and a fragment of "Dunedin" must not pass for "Dune".
    const texts = settleTitle(entry, entry.tokens.length > 1 ? allLines : lines);
    const settled = interpret(texts);
    if (settled.match?.wantedBookId !== entry.bookId) continue;
    // Short words can be found here and there on any spine, so thin evidence must be in one line.
    if (!settled.match.doubtful || (!best.match && texts.size === 1)) best = settled;
  }
  const isNearMiss =
    (!best.match || best.match.doubtful) &&
    entries.some(({ resemblance }) => resemblance >= NEAR_MISS_RESEMBLANCE);
  return { ...best, isNearMiss };
}

/** Whether `entry` is another title that contains the matched one, as "Dune Messiah" does "Dune". */
function extendsTitle(entry: LexiconEntry, match: TitleMatch): boolean {
  return (
    entry.bookId !== match.wantedBookId &&
    createTitlePatterns(match.title).some(({ significantTokens }) =>
      significantTokens.every((token) => entry.tokens.includes(token)),
    )
  );
}
