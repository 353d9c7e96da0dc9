import type { Frame } from '../frame';
import { getPointAt, type OrientedBox } from '../geometry';
import { DIFFERENCE_SPAN, PROFILE_COLUMN_COUNT } from '../graphs/edgeProfileGraph';
import { getFrameInputs } from '../graphs/frameInputs';
import { getGridInputs } from '../graphs/samplingGrid';
import type { Models } from '../models';
import { getFloats } from '../onnx/Model';

/** A straight edge, as a box with no thickness. */
export interface Edge extends OrientedBox {
  strength: number;
}

const MAX_ROW_COUNT = 128;
const MIN_EDGE_STRENGTH = 0.45;
/** Shelves are sought in bands wider than any book, as a fraction of the frame's long side. */
const SHELF_BAND_WIDTH = 0.2;
/** A row of library labels makes a weaker edge than this. */
const MIN_SHELF_STRENGTH = 0.65;

/** Finds the straight edges that run the length of `area`. */
export async function findEdges(models: Models, frame: Frame, area: OrientedBox): Promise<Edge[]> {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(area.thickness) + DIFFERENCE_SPAN);
  const outputs = await models.edgeProfile.run({
    ...getFrameInputs(frame),
    ...getGridInputs({
      cells: [area],
      cellSize: { width: PROFILE_COLUMN_COUNT, height: rowCount },
    }),
  });
  const strengths = getFloats(outputs, 'strengths');
  const rises = getFloats(outputs, 'rises');
  const edges: Edge[] = [];
  for (let row = 1; row < strengths.length - 1; row++) {
    const strength = strengths[row]!;
    if (strength < MIN_EDGE_STRENGTH) continue;
    if (strength <= strengths[row - 1]! || strength < strengths[row + 1]!) continue;
    const across = ((row + (DIFFERENCE_SPAN + 1) / 2) / rowCount - 0.5) * area.thickness;
    const { x, y } = getPointAt(area, 0, across);
    const angle = area.angle + Math.atan((rises[row]! * area.thickness) / rowCount / area.length);
    edges.push({ x, y, length: area.length, thickness: 0, angle, strength });
  }
  return edges;
}

/** Finds the wide horizontal edges, which no standing book crosses. */
export async function findShelfEdges(models: Models, frame: Frame): Promise<Edge[]> {
  const { width, height } = frame;
  const bandCount = Math.ceil(width / (SHELF_BAND_WIDTH * Math.max(width, height)));
  const length = width / bandCount;
  const edges: Edge[] = [];
  for (let index = 0; index < bandCount; index++) {
    const band = { x: (index + 0.5) * length, y: height / 2, length, thickness: height, angle: 0 };
    edges.push(...(await findEdges(models, frame, band)));
  }
  return edges.filter((edge) => edge.strength > MIN_SHELF_STRENGTH);
}
