import type { Frame } from '../frame';
import { clipRegion, FRAME_AXES, getUnion, projectBox } from '../geometry';
import { GraphBuilder } from '../onnx/GraphBuilder';
import type { ModelInputs } from '../onnx/Model';
import { addPixelsInput, getFrameInputs, sliceRegion, toPlanes } from './frameInputs';
import { addSamplingGrid, getGridInputs, type Crop } from './samplingGrid';

/** Limits how far the contrast of a faint crop, and so its noise, is raised. In grey levels. */
const MIN_HALF_RANGE = 16;

/** A frame and a grid → a network's `image`, with its contrast stretched to ±`amplitude`. */
export function buildCropGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const planes = toPlanes(graph, sliceRegion(graph, addPixelsInput(graph)));
  const crop = graph.apply('GridSample', [planes, addSamplingGrid(graph)], {
    padding_mode: 'border',
  });
  const minimum = graph.apply('ReduceMin', [crop]);
  const maximum = graph.apply('ReduceMax', [crop]);
  const midpoint = graph.apply('Mean', [minimum, maximum]);
  const halfRange = graph.apply('Max', [graph.apply('Sub', [maximum, midpoint]), MIN_HALF_RANGE]);
  const gain = graph.apply('Div', [graph.addInput('amplitude', 'float32', [1]), halfRange]);
  const image = graph.apply('Mul', [graph.apply('Sub', [crop, midpoint]), gain]);
  graph.addOutput('image', 'float32', image);
  return graph;
}

export function getCropInputs(frame: Frame, crop: Crop, amplitude: number): ModelInputs {
  const { along, across } = crop.cells.map((cell) => projectBox(cell, FRAME_AXES)).reduce(getUnion);
  const region = { left: along.start, top: across.start, right: along.end, bottom: across.end };
  const { left, top, right, bottom } = clipRegion(region, frame);
  return {
    ...getFrameInputs(frame),
    start: [top, left],
    end: [bottom, right],
    amplitude: { values: Float32Array.of(amplitude), shape: [1] },
    // GridSample's coordinates run from −1 to 1 over the region.
    ...getGridInputs(crop, ({ x, y }) => ({
      x: (2 * (x - left)) / (right - left) - 1,
      y: (2 * (y - top)) / (bottom - top) - 1,
    })),
  };
}
