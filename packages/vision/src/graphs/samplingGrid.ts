import { getPointAt, type OrientedBox, type Size, type Vector } from '../geometry';
import type { GraphBuilder } from '../onnx/GraphBuilder';
import type { ModelInputs } from '../onnx/Model';

/** Adds a grid of evenly spaced points, [1, rows, columns, 2], with x before y. */
export function addSamplingGrid(graph: GraphBuilder): string {
  const size = graph.cast(graph.addInput('gridSize', 'int32', [2]), 'float32');
  const vectors = graph.addInput('gridVectors', 'float32', [3, 2, 1, 1]);
  const select = (value: string, index: number) =>
    graph.apply('Gather', [value, graph.addIntegers([index], [])]);
  const getOffsets = (index: number, shape: number[]) => {
    const indices = graph.apply('Reshape', [
      graph.apply('Range', [0, select(size, index), 1]),
      shape,
    ]);
    return graph.apply('Mul', [indices, select(vectors, index)]);
  };
  const rowStarts = graph.apply('Add', [getOffsets(0, [1, 1, -1, 1]), select(vectors, 2)]);
  const planes = graph.apply('Add', [rowStarts, getOffsets(1, [1, 1, 1, -1])]);
  return graph.apply('Transpose', [planes], { perm: [0, 2, 3, 1] });
}

/** Feeds a grid that covers `box`. `convert` maps frame pixels to the grid's coordinates. */
export function getGridInputs(
  box: OrientedBox,
  { width, height }: Size,
  convert: (point: Vector) => Vector = (point) => point,
): ModelInputs {
  const getCellCentre = (row: number, column: number) =>
    convert(
      getPointAt(
        box,
        ((column + 0.5) / width - 0.5) * box.length,
        ((row + 0.5) / height - 0.5) * box.thickness,
      ),
    );
  const origin = getCellCentre(0, 0);
  const getStep = ({ x, y }: Vector) => [x - origin.x, y - origin.y];
  const steps = [...getStep(getCellCentre(1, 0)), ...getStep(getCellCentre(0, 1))];
  return {
    gridSize: [height, width],
    gridVectors: { values: Float32Array.of(...steps, origin.x, origin.y), shape: [3, 2, 1, 1] },
  };
}
