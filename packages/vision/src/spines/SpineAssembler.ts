import { getArea, getIntersectionArea, type OrientedBox } from '../geometry';
import { interpretSpine, type Interpretation } from '../lexicon/interpretSpine';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LineSet } from '../lines/LineSet';
import type { TextLine } from '../lines/textLine';
import { groupLines, type LineGroup } from './groupLines';

export type Spine = LineGroup & Interpretation;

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
    for (const line of others) line.matchState = 'normal';
    return groupLines(selected, shelfEdges).map(({ lines, box }) => {
      const book = extendToBook(box);
      const alternativeLines = others.filter((line) => isMostlyInside(line.box, book));
      const members = [...lines, ...alternativeLines];
      const key = members
        .map(({ id, readings }) => (readings.length > 0 ? `${id}:${readings.length},` : ''))
        .join('');
      const interpretation = known?.get(key) ?? interpretSpine(lines, alternativeLines, lexicon);
      this.interpretations.set(key, interpretation);
      for (const line of members) line.matchState = getMatchState(interpretation, lines);
      return { lines, box, ...interpretation };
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

function getMatchState(
  { isNearMiss, match }: Interpretation,
  lines: TextLine[],
): TextLine['matchState'] {
  if (isNearMiss) return 'nearMiss';
  // One line that matches may be the start of a longer title.
  return match && lines.length > 1 ? 'matched' : 'normal';
}
