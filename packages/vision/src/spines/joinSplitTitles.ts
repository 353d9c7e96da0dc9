import { createTitlePatterns, getSimilarity } from '@spinehound/logic';
import { createBox, getAngleBetween, getOverlap, getUnion, projectBox } from '../geometry';
import { isSure, type Interpretation } from '../lexicon/interpretSpine';
import { isSameColour } from '../lines/colours';
import type { TextLine } from '../lines/textLine';
import type { LineGroup } from './groupLines';

export interface InterpretedGroup extends LineGroup, Interpretation {
  /** The other lines on the same book, which have less evidence or none. */
  alternativeLines: TextLine[];
}

/** In radians. */
const MAX_ANGLE_DIFFERENCE = 0.1;
/** In line thicknesses. Two books' margins make a wider gap than a title's leading. */
const MAX_LEADING = 0.4;
/** Allows a misread letter, but not another word. */
const MIN_SIMILARITY = 0.88;

/**
 * A row of bold capitals can pass for the side of a book, and split a two-line title. Joins two
 * groups whose lines are set together on one colour, if together they spell a wanted title.
 */
export function joinSplitTitles(
  groups: InterpretedGroup[],
  interpretGroup: (group: LineGroup) => InterpretedGroup,
): InterpretedGroup[] {
  const result = new Set(groups);
  const openGroups = groups.filter(({ match }) => !isSure(match));
  for (const first of openGroups.filter(({ nearMissBookIds }) => nearMissBookIds.length > 0)) {
    for (const second of openGroups) {
      if (first === second || !result.has(first) || !result.has(second)) continue;
      const pairs = first.lines.flatMap((line) =>
        second.lines.filter((other) => areStacked(line, other)).map((other) => [line, other]),
      );
      if (pairs.length === 0) continue;
      const joined = interpretGroup(joinGroups(first, second));
      const { match } = joined;
      if (!isSure(match) || !pairs.some((pair) => spellsTitle(pair, match.title))) continue;
      result.delete(first);
      result.delete(second);
      result.add(joined);
    }
  }
  return [...result];
}

function areStacked(first: TextLine, second: TextLine): boolean {
  const { along, across } = projectBox(second.box, first.box);
  const thickness = Math.min(first.box.thickness, second.box.thickness);
  return (
    -getOverlap(across, first.box.thickness) < MAX_LEADING * thickness &&
    getOverlap(along, first.box.length) > Math.min(first.box.length, second.box.length) / 2 &&
    getAngleBetween(first.box, second.box) < MAX_ANGLE_DIFFERENCE &&
    isSameColour(first.background, second.background)
  );
}

/** Whether two lines, in either order, are the title and nothing else. */
function spellsTitle(lines: TextLine[], title: string): boolean {
  const letters = lines.map(({ readings }) => readings[0]?.letters);
  const texts = [letters.join(''), letters.reverse().join('')];
  return createTitlePatterns(title)
    .flatMap(({ article, tokens }) => [tokens.join(''), article + tokens.join('')])
    .some((spelling) => texts.some((text) => getSimilarity(text, spelling, MIN_SIMILARITY) > 0));
}

function joinGroups(first: LineGroup, second: LineGroup): LineGroup {
  const extent = getUnion(projectBox(first.box, first.box), projectBox(second.box, first.box));
  return {
    lines: [...first.lines, ...second.lines].sort(
      (left, right) => right.box.length - left.box.length,
    ),
    box: createBox(extent, first.box),
  };
}
