import type { DetectionPass } from '../detection/detectLines';
import type { Detection } from '../detection/textComponents';
import {
  clipRegion,
  createBox,
  getAngleBetween,
  getBoundingRegion,
  isVertical,
  projectBox,
  type OrientedBox,
  type Size,
} from '../geometry';
import type { TextLine } from './textLine';

interface InspectionPlan {
  pass: DetectionPass;
  /** The longest line, stretched along the spine over words that the detector may have missed. */
  stretchedLine: Detection;
  /** How much it is likely to add, relative to the first inspection. */
  expectedGain: number;
  /** The lines' `inspectionCount` once it has run. */
  count: number;
}

/** The passes that one spine can get, in order. The first costs about as much as reading a line. */
const INSPECTIONS = [
  { pixelCount: 128 * 640, isAlongText: true, expectedGain: 1 },
  { pixelCount: 192 * 960, isAlongText: true, expectedGain: 0.45 },
  { pixelCount: 128 * 640, isAlongText: false, expectedGain: 0.4 },
];
/** The margins around the inspected box, in its thicknesses. */
const MARGINS = { along: 1.5, across: 0.4 };
const MAX_SCALE = 3;

/** Plans a high-resolution pass over a spine, which separates lines that merge at shelf scale. */
export function planInspection(
  box: OrientedBox,
  lines: TextLine[],
  frame: Size,
): InspectionPlan | null {
  const doneCount = lines.reduce((count, line) => Math.max(count, line.inspectionCount), 0);
  const inspection = INSPECTIONS[doneCount];
  const longestLine = lines[0];
  if (!inspection || !longestLine) return null;

  const length = box.length + 2 * MARGINS.along * box.thickness;
  const thickness = box.thickness * (1 + 2 * MARGINS.across);
  const region = clipRegion(getBoundingRegion({ ...box, length, thickness }), frame);
  const area = (region.right - region.left) * (region.bottom - region.top);
  const pass = {
    region,
    scale: Math.min(MAX_SCALE, Math.sqrt(inspection.pixelCount / area)),
    isRotated: isVertical(longestLine.box) === inspection.isAlongText,
  };
  const stretchedLine = {
    box: stretchLine(longestLine.box, box),
    score: longestLine.detectionScore,
  };
  return { pass, stretchedLine, expectedGain: inspection.expectedGain, count: doneCount + 1 };
}

function stretchLine(line: OrientedBox, spine: OrientedBox): OrientedBox {
  if (getAngleBetween(line, spine) > Math.PI / 4) return line;
  const across = { start: -line.thickness / 2, end: line.thickness / 2 };
  return createBox({ along: projectBox(spine, line).along, across }, line);
}
