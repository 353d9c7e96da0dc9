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
  const size = graph.cast(graph.addInput('gridSize', 'int32', [2]), 'float32');
  // The row step, column step and origin of each cell. Values below are [2, rows, cells, columns].
  const vectors = graph.apply(
    'Transpose',
    [graph.addInput('gridVectors', 'float32', ['cells', 3, 2, 1, 1])],
    { perm: [1, 2, 3, 0, 4] },
  );
  const getOffsets = (index: number, shape: number[]) => {
    const indices = graph.apply('Range', [0, graph.select(size, index), 1]);
    return graph.apply('Mul', [
      graph.apply('Reshape', [indices, shape]),
      graph.select(vectors, index),
    ]);
  };
  const rowStarts = graph.apply('Add', [getOffsets(0, [1, -1, 1, 1]), graph.select(vectors, 2)]);
  const points = graph.apply('Add', [rowStarts, getOffsets(1, [1, 1, 1, -1])]);
  return graph.apply('Transpose', [graph.apply('Reshape', [points, [2, 0, -1, 1]])], {
    perm: [3, 1, 2, 0],
  });
}

/** Feeds the grid. `convert` maps frame pixels to the grid's coordinates. */
export function getGridInputs(
  { cells, cellSize: { width, height } }: Crop,
  convert: (point: Vector) => Vector = (point) => point,
): ModelInputs {
  const vectors = cells.flatMap((box) => {
    const getPoint = (row: number, column: number) => {
      const along = ((column + 0.5) / width - 0.5) * box.length;
      return convert(getPointAt(box, along, ((row + 0.5) / height - 0.5) * box.thickness));
    };
    const origin = getPoint(0, 0);
    const getStep = ({ x, y }: Vector) => [x - origin.x, y - origin.y];
    return [...getStep(getPoint(1, 0)), ...getStep(getPoint(0, 1)), origin.x, origin.y];
  });
  return {
    gridSize: [height, width],
    gridVectors: { values: Float32Array.from(vectors), shape: [cells.length, 3, 2, 1, 1] },
  };
}
