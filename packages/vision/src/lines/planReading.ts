import { isVertical } from '../geometry';
import { CROP_STYLES } from './cropLine';
import {
  isLegible,
  isWellRead,
  type ReadingDirection,
  type ReadingMethod,
  type TextLine,
} from './textLine';

interface ReadingPlan extends ReadingMethod {
  /** How much it is likely to add, relative to the line's first reading. */
  expectedGain: number;
}

/** Upside-down text usually reads below the first confidence, and hardly ever above the second. */
const UPSIDE_DOWN_CONFIDENCE = { usual: 0.75, highest: 0.85 };
/** Read sideways, stacked letters pass for others ("DUNE" for "OCZM") up to this confidence. */
const SIDEWAYS_CONFIDENCE = 0.98;
const EXPECTED_GAINS = {
  stacked: 0.5,
  flip: 0.45,
  unlikelyFlip: 0.25,
  restyle: 0.2,
  restyleIllegible: 0.08,
  confirm: 0.05,
};

/** Returns the next way to read `line`, if one is left. */
export function planReading(line: TextLine, prefersUpwards: boolean): ReadingPlan | null {
  const { box, readings } = line;
  const preferred =
    line.likelyDirection ?? (prefersUpwards && isVertical(box) ? 'backward' : 'forward');
  const best = readings[0];
  if (!best) return { direction: preferred, styleIndex: 0, expectedGain: 1 };
  // Guessed lines are long, and other crops of them rarely add a word.
  if (line.isSpeculative) return null;

  const wasRead = (direction: ReadingDirection) =>
    readings.some((reading) => reading.direction === direction);
  const flipped = wasRead('forward') ? 'backward' : 'forward';
  const minConfidence = UPSIDE_DOWN_CONFIDENCE[readings.length === 1 ? 'usual' : 'highest'];
  const mayBeUpsideDown = line.likelyDirection
    ? best.direction !== line.likelyDirection
    : !isWellRead(line, minConfidence);
  if (!wasRead(flipped) && mayBeUpsideDown) {
    return { direction: flipped, styleIndex: 0, expectedGain: EXPECTED_GAINS.flip };
  }
  if (line.stackedLetters && !wasRead('stacked') && !isWellRead(line, SIDEWAYS_CONFIDENCE)) {
    return { direction: 'stacked', styleIndex: 0, expectedGain: EXPECTED_GAINS.stacked };
  }
  // The line may belong to the next book, which reads the other way.
  if (!wasRead(flipped) && !isLegible(best)) {
    return { direction: flipped, styleIndex: 0, expectedGain: EXPECTED_GAINS.unlikelyFlip };
  }

  const styleIndex = 1 + readings.reduce((last, reading) => Math.max(last, reading.styleIndex), 0);
  if (styleIndex >= CROP_STYLES.length) return null;
  const restyleGain = EXPECTED_GAINS[isLegible(best) ? 'restyle' : 'restyleIllegible'];
  return {
    direction: isLegible(best) ? best.direction : preferred,
    styleIndex,
    expectedGain: isWellRead(line) ? EXPECTED_GAINS.confirm : restyleGain / styleIndex ** 2,
  };
}
