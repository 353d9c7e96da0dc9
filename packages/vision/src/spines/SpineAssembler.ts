import { getArea, getIntersectionArea, type OrientedBox } from '../geometry';
import { interpretSpine, isSure, type Interpretation } from '../lexicon/interpretSpine';
import type { Lexicon } from '../lexicon/Lexicon';
import { isSameColour } from '../lines/colours';
import type { LineSet } from '../lines/LineSet';
import { getEvidence, isWellRead, RELIABLE_CONFIDENCE } from '../lines/textLine';
import { joinSplitTitles, type InterpretedGroup } from './joinSplitTitles';
import { groupLines, type LineGroup } from './groupLines';

export interface Spine extends LineGroup, Pick<Interpretation, 'phrases' | 'match'> {
  /** Whether it resembles a wanted title that no spine surely matches. */
  isNearMiss: boolean;
}

/** A spine's box ends with its legible text. The book may go on for this many of its widths. */
const SPINE_OVERHANG = 3;
/** In line thicknesses. A shorter line is a logo or a volume number, which may dwarf the title. */
const MIN_WORD_LENGTH = 2;
/** In letters. Upside down, a shorter word can pass for another ("SOWY" for "AMOS"). */
const MIN_DIRECTION_EVIDENCE = 6;
/** In letters. */
const MIN_WHOLE_TITLE_EVIDENCE = 10;
const MIN_PARALLEL_COSINE = 0.99;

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

    for (const line of lineSet.lines) {
      line.matchState = 'normal';
      line.maxPriority = Infinity;
      line.dominance = 1;
    }
    // Resembling a book that is already boxed mostly means sharing its author or a word.
    const foundBookIds = new Set(
      groups.flatMap(({ match }) => (isSure(match) ? match.wantedBookId : [])),
    );
    return groups.map((group) => {
      const { lines, alternativeLines, box, phrases, match, nearMissBookIds } = group;
      const isNearMiss = nearMissBookIds.some((bookId) => !foundBookIds.has(bookId));
      shareDirection(group);
      if (isNearMiss) {
        for (const line of [...lines, ...alternativeLines]) {
          line.matchState = 'nearMiss';
          line.dominance = 1;
        }
      } else {
        demoteLines(group);
      }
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

function isMostlyInside(inner: OrientedBox, outer: OrientedBox): boolean {
  return getIntersectionArea(inner, outer) > getArea(inner) / 2;
}

/** The parallel lines of one spine all read the same way. */
function shareDirection({ lines, alternativeLines }: InterpretedGroup): void {
  const reference = lines.find(
    (line) => getEvidence(line) >= MIN_DIRECTION_EVIDENCE && isWellRead(line, RELIABLE_CONFIDENCE),
  );
  const direction = reference?.readings[0]?.direction;
  if (!reference || !direction || direction === 'stacked') return;
  for (const line of [...lines, ...alternativeLines]) {
    if (Math.cos(line.box.angle - reference.box.angle) > MIN_PARALLEL_COSINE)
      line.likelyDirection = direction;
  }
}

/** Lowers the priority of a spine's small print, and of all its lines once it has matched. */
function demoteLines({ lines, alternativeLines, box, match }: InterpretedGroup): void {
  let maxThickness = 0;
  for (const line of lines) {
    const { length, thickness } = line.box;
    if (length > MIN_WORD_LENGTH * thickness && isWellRead(line, RELIABLE_CONFIDENCE))
      maxThickness = Math.max(maxThickness, thickness);
  }
  // One short line that matches may be the start of a longer title.
  const isMatched =
    !!match &&
    (lines.length > 1 ||
      (isSure(match) && lines.some((line) => getEvidence(line) >= MIN_WHOLE_TITLE_EVIDENCE)));
  for (const line of [...lines, ...alternativeLines]) {
    if (line.matchState === 'nearMiss') continue;
    line.dominance = Math.min(1, line.box.thickness / maxThickness);
    // A line beyond the box, on another colour, may belong to the next book.
    const isOnBook = () =>
      lines.some(({ background }) => isSameColour(background, line.background)) ||
      isMostlyInside(line.box, box);
    if (isMatched && isOnBook()) line.matchState = 'matched';
  }
}
