import { clamp, isVertical } from '../geometry';
import type { Crop } from '../recognition/recognizeLine';
import { getEvidence, isLegible, isWellRead, type TextLine } from './textLine';

export interface ReadingPlan {
  line: TextLine;
  isFlipped: boolean;
  styleIndex: number;
  /** About 1 for a large unread line, and less for what is less likely to reveal a title. */
  priority: number;
}

/**
 * Ways to crop a line, cheapest first. `height` is in pixels, `resolution` in pixels along the
 * line for each thickness of it, and the paddings are in thicknesses.
 */
const CROP_STYLES = [
  { height: 32, resolution: 36, endPadding: 0.15, sidePadding: 0 },
  { height: 48, resolution: 52, endPadding: 0.4, sidePadding: 0.08 },
  { height: 32, resolution: 44, endPadding: 1.2, sidePadding: -0.08 },
] as const;
/** Styles beyond this are spent only on spines that nearly match a wanted title. */
const LAST_ROUTINE_STYLE = 1;
/** The recognizer emits one time step for each 8 pixels. */
const STEP_WIDTH = 8;
const STEP_COUNT = { minimum: 4, maximum: 160 };
/** Text that is upside down rarely reads with more confidence than this. */
const UPRIGHT_CONFIDENCE = 0.85;
/** Shorter lines, in thicknesses, are mostly logos and shelf marks. */
const WORD_LENGTH = 3.5;
/** The thickness of a typical title, as a share of the frame's long side. */
const TITLE_THICKNESS = 0.03;
const PRIORITY_FACTORS = { cut: 0.6, flip: 0.45, restyle: 0.25, nearMiss: 4 };

/** Returns whether most of the standing books so far read upwards, as French and Spanish ones do. */
export function readsUpwards(lines: TextLine[]): boolean {
  let balance = 0;
  for (const line of lines) {
    if (isVertical(line.box) && isWellRead(line, UPRIGHT_CONFIDENCE)) {
      balance += getEvidence(line) * (line.readings[0]?.isFlipped ? 1 : -1);
    }
  }
  return balance > 0;
}

/** Returns the next reading of `line` that is worth its cost, if any is. */
export function planReading(
  line: TextLine,
  context: { longSide: number; prefersUpwards: boolean; isNearMiss: boolean },
): ReadingPlan | null {
  const { box, readings } = line;
  const wordLikelihood = Math.min(1, box.length / box.thickness / WORD_LENGTH) ** 2;
  const priority =
    line.detectionScore *
    wordLikelihood *
    Math.sqrt(Math.min(1.5, box.thickness / context.longSide / TITLE_THICKNESS)) *
    (line.isCut ? PRIORITY_FACTORS.cut : 1) *
    (context.isNearMiss ? PRIORITY_FACTORS.nearMiss : 1);

  const [best] = readings;
  if (!best) {
    return { line, isFlipped: context.prefersUpwards && isVertical(box), styleIndex: 0, priority };
  }
  const { isFlipped } = best;
  const wasFlipped = readings.some((reading) => reading.isFlipped !== isFlipped);
  if (!wasFlipped && !isWellRead(line, UPRIGHT_CONFIDENCE)) {
    // Books lie upside down less often than they stand that way.
    const factor = PRIORITY_FACTORS.flip ** (isVertical(box) ? 1 : 2);
    return { line, isFlipped: !isFlipped, styleIndex: 0, priority: priority * factor };
  }
  const styleIndex = 1 + Math.max(...readings.map((reading) => reading.styleIndex));
  const isWorthwhile = context.isNearMiss
    ? styleIndex < CROP_STYLES.length
    : styleIndex <= LAST_ROUTINE_STYLE && isLegible(best) && !isWellRead(line);
  return isWorthwhile
    ? { line, isFlipped, styleIndex, priority: (priority * PRIORITY_FACTORS.restyle) / styleIndex }
    : null;
}

export function getCrop({ line: { box }, isFlipped, styleIndex }: ReadingPlan): Crop {
  const style = CROP_STYLES[styleIndex] ?? CROP_STYLES[0];
  const length = box.length + 2 * style.endPadding * box.thickness;
  const stepCount = Math.round((style.resolution * length) / box.thickness / STEP_WIDTH);
  return {
    box: {
      ...box,
      length,
      thickness: box.thickness * (1 + 2 * style.sidePadding),
      angle: isFlipped ? box.angle + Math.PI : box.angle,
    },
    size: {
      width: clamp(stepCount, STEP_COUNT.minimum, STEP_COUNT.maximum) * STEP_WIDTH,
      height: style.height,
    },
  };
}
