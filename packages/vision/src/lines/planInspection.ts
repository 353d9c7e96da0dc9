import { fitInputSize } from '../detection/detectLines';
import type { Detection } from '../detection/textComponents';
import {
  clamp,
  createBox,
  getAngleBetween,
  getArea,
  getPointAt,
  projectBox,
  swapAxes,
  type OrientedBox,
  type Size,
} from '../geometry';
import type { Spine } from '../spines/SpineAssembler';
import { isWellRead, RELIABLE_CONFIDENCE, type TextLine } from './textLine';

interface InspectionPlan {
  /** The box to search, pointing along the text, and the detector's input size for it. */
  area: OrientedBox;
  inputSize: Size;
  /** Boxes that may hold the words that a near miss lacks, though no line was detected there. */
  guesses: Detection[];
  /** How much it is likely to add, relative to the first inspection. */
  expectedGain: number;
  /** The lines' `inspectionCount` once it has run. */
  count: number;
}

/** The passes that one spine can get, in order. The first costs about as much as reading a line. */
const INSPECTIONS = [
  { pixelCount: 128 * 640, isAlongText: true, expectedGain: 1 },
  { pixelCount: 128 * 640, isAlongText: false, expectedGain: 0.4 },
  { pixelCount: 192 * 960, isAlongText: true, expectedGain: 0.45 },
];
/** The margins around the inspected box, in its thicknesses. */
const MARGINS = { along: 1.5, across: 0.4 };
/** A short box may be a fragment. It grows towards this fraction of the frame's long side. */
const SHORT_BOX = { targetLength: 0.2, maxGrowth: 4 };
const MAX_SCALE = 3;
/** A line that reads below this confidence is often two lines, or a part of one. */
const GARBLED_CONFIDENCE = 0.8;
/** A book with one line is at least this many times as wide as the line. */
const LONE_SPINE_WIDTH = 1.6;
/** In pixels. A thinner box cannot hold two legible lines. */
const MIN_TWO_LINE_THICKNESS = 24;
/** In thicknesses of the whole box. The halves overlap, because two lines may differ in size. */
const HALF_LINE = { offset: 0.25, thickness: 0.6 };

/** Whether `line` has been read so badly that it could not even become a near miss. */
export function isGarbled(line: TextLine): boolean {
  return (
    line.matchState === 'normal' &&
    line.inspectionCount === 0 &&
    line.readings.length > 0 &&
    !isWellRead(line, GARBLED_CONFIDENCE)
  );
}

/** Returns a spine for inspecting a line that is too illegible to have joined one. */
export function toLoneSpine(line: TextLine): Spine {
  const box = { ...line.box, thickness: line.box.thickness * LONE_SPINE_WIDTH };
  return { lines: [line], box, phrases: [], match: null, isNearMiss: false };
}

/** Plans a high-resolution pass over a spine, which separates lines that merge at shelf scale. */
export function planInspection(
  { box, lines, isNearMiss }: Spine,
  frame: Size,
): InspectionPlan | null {
  const doneCount = lines.reduce((count, line) => Math.max(count, line.inspectionCount), 0);
  const inspection = INSPECTIONS[doneCount];
  const longestLine = lines[0];
  if (!inspection || !longestLine) return null;

  const padded = padBox(box, frame);
  const isParallel = getAngleBetween(longestLine.box, box) < Math.PI / 4;
  const area = pointForwards(isParallel === inspection.isAlongText ? padded : swapAxes(padded));
  const scale = Math.min(MAX_SCALE, Math.sqrt(inspection.pixelCount / getArea(area)));
  const guessedBoxes = isNearMiss
    ? [isParallel ? stretchLine(longestLine.box, box) : [], splitThickLine(lines)].flat()
    : [];
  return {
    area,
    inputSize: fitInputSize(area.length * scale, area.thickness * scale),
    guesses: guessedBoxes.map((guess) => ({ box: guess, score: longestLine.detectionScore })),
    expectedGain: inspection.expectedGain,
    count: doneCount + 1,
  };
}

function padBox(box: OrientedBox, { width, height }: Size): OrientedBox {
  const length = clamp(
    SHORT_BOX.targetLength * Math.max(width, height),
    box.length + 2 * MARGINS.along * box.thickness,
    SHORT_BOX.maxGrowth * box.length,
  );
  return { ...box, length, thickness: box.thickness * (1 + 2 * MARGINS.across) };
}

/** Detected lines point rightwards or downwards. */
function pointForwards(box: OrientedBox): OrientedBox {
  const isBackwards = Math.cos(box.angle) + Math.sin(box.angle) < 0;
  return isBackwards ? { ...box, angle: box.angle - Math.PI } : box;
}

/** Stretches a line along its spine, over words that the detector may have missed. */
function stretchLine(line: OrientedBox, spine: OrientedBox): OrientedBox {
  const across = { start: -line.thickness / 2, end: line.thickness / 2 };
  return createBox({ along: projectBox(spine, line).along, across }, line);
}

/** Halves the first badly read line, because the detector joins lines that touch at any scale. */
function splitThickLine(lines: TextLine[]): OrientedBox[] {
  const box = lines.find(
    (line) =>
      line.inspectionCount === 0 &&
      line.box.thickness >= MIN_TWO_LINE_THICKNESS &&
      line.box.length > 2 * line.box.thickness &&
      !isWellRead(line, RELIABLE_CONFIDENCE),
  )?.box;
  if (!box) return [];
  return [-1, 1].map((side) => ({
    ...box,
    ...getPointAt(box, 0, side * HALF_LINE.offset * box.thickness),
    thickness: HALF_LINE.thickness * box.thickness,
  }));
}
