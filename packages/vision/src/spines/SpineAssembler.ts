import { isMostlyInside, type OrientedBox } from '../geometry';
import { interpretSpine, isSure, type Interpretation } from '../lexicon/interpretSpine';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LineSet } from '../lines/LineSet';
import { joinSplitTitles, type InterpretedGroup } from './joinSplitTitles';
import { groupLines, type LineGroup } from './groupLines';
import { prioritizeLines, resetPriority } from './prioritizeLines';

export interface Spine extends LineGroup, Pick<Interpretation, 'phrases' | 'match'> {
  /** Whether it resembles a wanted title that no spine surely matches. */
  isNearMiss: boolean;
}

/** A spine's box ends with its legible text. The book may go on for this many of its widths. */
const SPINE_OVERHANG = 3;

/** Turns lines into matched spines, and reinterprets only those whose readings have changed. */
export class SpineAssembler {
  private lexicon: Lexicon | undefined;
  private interpretations = new Map<string, Interpretation>();

  assemble(lineSet: LineSet, shelfEdges: OrientedBox[], lexicon: Lexicon): Spine[] {
    const known = lexicon === this.lexicon ? this.interpretations : undefined;
    this.lexicon = lexicon;
    this.interpretations = new Map();

    const selected = lineSet.selectLines();
    const others = lineSet.lines.filter((line) => !selected.includes(line));
    const interpretGroup = ({ lines, box }: LineGroup): InterpretedGroup => {
      const book = extendToBook(box);
      const alternativeLines = others.filter((line) => isMostlyInside(line.box, book));
      const key = [...lines, ...alternativeLines]
        .map(({ id, readings }) => (readings.length > 0 ? `${id}:${readings.length},` : ''))
        .join('');
      const interpretation = known?.get(key) ?? interpretSpine(lines, alternativeLines, lexicon);
      this.interpretations.set(key, interpretation);
      return { lines, alternativeLines, box, ...interpretation };
    };
    const groups = joinSplitTitles(
      groupLines(selected, shelfEdges).map(interpretGroup),
      interpretGroup,
    );

    lineSet.lines.forEach(resetPriority);
    // Resembling a book that is already boxed mostly means sharing its author or a word.
    const foundBookIds = new Set(
      groups.flatMap(({ match }) => (isSure(match) ? match.wantedBookId : [])),
    );
    return groups.map((group) => {
      const { lines, box, phrases, match, nearMissBookIds } = group;
      const isNearMiss = nearMissBookIds.some((bookId) => !foundBookIds.has(bookId));
      prioritizeLines(group, isNearMiss);
      return { lines, box, phrases, match, isNearMiss };
    });
  }
}

export function isOnSpine(line: OrientedBox, spine: OrientedBox): boolean {
  return isMostlyInside(line, extendToBook(spine));
}

function extendToBook(spine: OrientedBox): OrientedBox {
  return { ...spine, length: spine.length + 2 * SPINE_OVERHANG * spine.thickness };
}
