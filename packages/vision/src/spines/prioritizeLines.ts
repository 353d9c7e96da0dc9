import { getTokenLists, isSure } from '../lexicon/interpretSpine';
import { isMostlyInside } from '../geometry';
import { isSameColour } from '../lines/colours';
import { getEvidence, isWellRead, RELIABLE_CONFIDENCE, type TextLine } from '../lines/textLine';
import type { InterpretedGroup } from './joinSplitTitles';

/** In line thicknesses. A shorter line is a logo or a volume number, which may dwarf the title. */
const MIN_WORD_LENGTH = 2;
/** In letters. Upside down, a shorter word can pass for another ("SOWY" for "AMOS"). */
const MIN_DIRECTION_EVIDENCE = 6;
const MIN_PARALLEL_COSINE = 0.99;
/** One line that matches a title with fewer tokens may be the start of a longer title. */
const MIN_WHOLE_TITLE_TOKEN_COUNT = 3;

/** Forgets what earlier spines implied about `line`. */
export function resetPriority(line: TextLine): void {
  line.matchState = 'normal';
  line.dominance = 1;
  line.likelyDirection = null;
  line.maxPriority = Infinity;
}

/** Records on a spine's lines what the spine implies about reading them. */
export function prioritizeLines(group: InterpretedGroup, isNearMiss: boolean): void {
  shareDirection(group);
  if (!isNearMiss) return demoteLines(group);
  for (const line of [...group.lines, ...group.alternativeLines]) {
    line.matchState = 'nearMiss';
    line.dominance = 1;
  }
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
  const isMatched =
    (!!match && lines.length > 1) ||
    (isSure(match) &&
      getTokenLists(match).every((tokens) => tokens.length >= MIN_WHOLE_TITLE_TOKEN_COUNT));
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
