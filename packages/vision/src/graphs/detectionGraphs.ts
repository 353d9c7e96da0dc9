import { GraphBuilder } from '../onnx/GraphBuilder';
import { addPixelsInput, resizePixels, sliceRegion, toPlanes } from './frameInputs';

/** The ImageNet statistics that the detector was trained with, on a scale of 255. */
const CHANNEL_MEANS = [123.675, 116.28, 103.53];
const CHANNEL_DEVIATIONS = [58.395, 57.12, 57.375];
/** The probability above which a pixel belongs to a line of text. */
const TEXT_THRESHOLD = 0.3;

/** A region of a frame → the detector's `image`, optionally rotated 90° anticlockwise. */
export function buildDetectorInputGraph(isRotated: boolean): GraphBuilder {
  const graph = new GraphBuilder();
  let pixels = resizePixels(graph, sliceRegion(graph, addPixelsInput(graph)));
  if (isRotated) {
    const transposed = graph.apply('Transpose', [pixels], { perm: [0, 2, 1, 3] });
    // As rows of a matrix, which Slice copies whole.
    const rows = graph.apply('Flatten', [transposed], { axis: 2 });
    const reversed = graph.apply('Slice', [rows, [-1], [Number.MIN_SAFE_INTEGER], [0], [-1]]);
    pixels = graph.apply('Reshape', [reversed, graph.apply('Shape', [transposed])]);
  }
  const image = graph.apply('BatchNormalization', [
    toPlanes(graph, pixels),
    graph.addFloats([1, 1, 1]),
    graph.addFloats([0, 0, 0]),
    graph.addFloats(CHANNEL_MEANS),
    graph.addFloats(CHANNEL_DEVIATIONS.map((deviation) => deviation ** 2)),
  ]);
  graph.addOutput('image', 'float32', image);
  return graph;
}

/**
 * The detector's `probabilities` → horizontal runs of text pixels. `transitions` is [2, n]: the
 * rows and then the columns at which runs alternately start and end. `sums` holds the row's
 * cumulative probability at each transition.
 */
export function buildTextRunsGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const probabilities = graph.addInput('probabilities', 'float32', [1, 1, 'height', 'width']);
  // A zero column on each side closes the runs that touch the border.
  const padded = graph.apply('Pad', [
    graph.apply('Squeeze', [probabilities, [0, 1]]),
    [0, 1, 0, 1],
  ]);
  const mask = graph.cast(graph.apply('Greater', [padded, TEXT_THRESHOLD]), 'float32');
  const transitions = graph.apply('NonZero', [graph.differentiate(mask, 1)]);
  const cumulative = graph.apply('CumSum', [padded, graph.addIntegers([1], [])]);
  const sums = graph.apply('GatherND', [cumulative, graph.apply('Transpose', [transitions])]);
  graph.addOutput('transitions', 'int32', graph.cast(transitions, 'int32'));
  graph.addOutput('sums', 'float32', sums);
  return graph;
}
