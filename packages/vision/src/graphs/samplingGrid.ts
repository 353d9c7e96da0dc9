import { getPointAt, type OrientedBox, type Size, type Vector } from '../geometry';
import type { GraphBuilder } from '../onnx/GraphBuilder';
import type { ModelInputs } from '../onnx/Model';

/** Boxes of a frame, each resampled to `cellSize` along its angle, and laid side by side. */
export interface Crop {
  cells: OrientedBox[];
  cellSize: Size;
}

/** Adds the points at which a crop samples the frame, [1, rows, columns, 2], with x before y. */
export function addSamplingGrid(graph: GraphBuilder): string {
  const transforms = graph.addInput('gridTransforms', 'float32', ['cells', 2, 3]);
  const cells = graph.apply('AffineGrid', [transforms, graph.addIndexInput('gridSize', 4)]);
  const rows = graph.apply('Transpose', [cells], { perm: [1, 0, 2, 3] });
  return graph.apply('Unsqueeze', [graph.apply('Reshape', [rows, [0, -1, 2]]), [0]]);
}

/** Feeds the grid. `convert` maps frame pixels to the grid's coordinates. */
export function getGridInputs(
  { cells, cellSize: { width, height } }: Crop,
  convert: (point: Vector) => Vector = (point) => point,
): ModelInputs {
  // AffineGrid maps a square from −1 to 1 onto each cell.
  const transforms = cells.flatMap((box) => {
    const { x, y } = convert(box);
    const end = convert(getPointAt(box, box.length / 2, 0));
    const side = convert(getPointAt(box, 0, box.thickness / 2));
    return [end.x - x, side.x - x, x, end.y - y, side.y - y, y];
  });
  return {
    gridSize: [cells.length, 1, height, width],
    gridTransforms: { values: Float32Array.from(transforms), shape: [cells.length, 2, 3] },
  };
}
