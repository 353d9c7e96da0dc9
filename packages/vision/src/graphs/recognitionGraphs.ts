import { GraphBuilder } from '../onnx/GraphBuilder';
import { addPixelsInput, sliceRegion, toPlanes } from './frameInputs';
import { addSamplingGrid } from './samplingGrid';

/** How many of the recognizer's classes are kept for each time step. */
export const CANDIDATE_COUNT = 8;
/** Limits how far the contrast of a faint line, and so its noise, is raised. In grey levels. */
const MIN_HALF_RANGE = 16;

/** A frame and a grid over one line → the recognizer's `image`, stretched to full contrast. */
export function buildLineCropGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const planes = toPlanes(graph, sliceRegion(graph, addPixelsInput(graph)));
  const crop = graph.apply('GridSample', [planes, addSamplingGrid(graph)], {
    padding_mode: 'border',
  });
  const minimum = graph.apply('ReduceMin', [crop]);
  const maximum = graph.apply('ReduceMax', [crop]);
  const midpoint = graph.apply('Mean', [minimum, maximum]);
  const halfRange = graph.apply('Max', [graph.apply('Sub', [maximum, midpoint]), MIN_HALF_RANGE]);
  const image = graph.apply('Div', [graph.apply('Sub', [crop, midpoint]), halfRange]);
  graph.addOutput('image', 'float32', image);
  return graph;
}

/** The recognizer's `probabilities` → the likeliest `classes` of each step, with their `scores`. */
export function buildCandidatesGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const probabilities = graph.addInput('probabilities', 'float32', [1, 'steps', 'classCount']);
  const count = graph.addIntegers([CANDIDATE_COUNT]);
  graph.addNode('TopK', [probabilities, count], ['topValues', 'topIndices']);
  graph.addOutput('scores', 'float32', 'topValues');
  graph.addOutput('classes', 'int32', 'topIndices');
  return graph;
}
