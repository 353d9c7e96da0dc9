import { GraphBuilder } from '../onnx/GraphBuilder';
import { addPixelsInput, toPlanes } from './frameInputs';
import { addSamplingGrid } from './samplingGrid';

/** An edge may change contrast between sections, as the books on either side change colour. */
const SECTION_COUNT = 6;
const SAMPLES_PER_SECTION = 10;
export const PROFILE_COLUMN_COUNT = SECTION_COUNT * SAMPLES_PER_SECTION;
/** Differences are taken between rows this far apart, because edges are blurred. */
export const DIFFERENCE_SPAN = 2;
/** The most rows by which an edge may rise or fall from the middle to the outer sections. */
const MAX_DRIFT = 4;
/** Breaks ties between slopes in favour of the grid's own direction. */
const DRIFT_PENALTY = 0.005;
/** Contrast is relative, so a crease on a pale spine is weaker than a gap between dark ones. */
const FULL_CONTRAST = 0.08;
/** Added to each grey level, so that noise in the dark is not a high relative contrast. */
const BLACK_LEVEL = 60;
/** The feet of a row of letters line up too, but their edge keeps breaking off. */
const ROUGHNESS_PENALTY = 0.6;

/**
 * A frame and a grid → the `strengths`, from 0 to 1, of a straight edge along each row of the grid,
 * and their `rises`: by how many rows each descends from the first column to the last.
 * Differences are clipped and keep their sign, so a faint continuous edge scores high and the
 * strokes of bold letters cancel out.
 */
export function buildEdgeProfileGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const samples = toPlanes(graph, sampleNearest(graph, addPixelsInput(graph)));
  const differences = graph.differentiate(
    graph.apply('Log', [graph.apply('Add', [samples, BLACK_LEVEL])]),
    2,
    DIFFERENCE_SPAN,
  );
  const clipped = graph.apply('Clip', [graph.apply('Div', [differences, FULL_CONTRAST]), -1, 1]);
  const sections = graph.apply('Reshape', [
    clipped,
    [1, 3, -1, SECTION_COUNT, SAMPLES_PER_SECTION],
  ]);
  const average = (value: string) => graph.apply('ReduceMean', [value, [4]], { keepdims: 0 });
  const contrast = graph.apply('Abs', [average(sections)]);
  const roughness = average(graph.apply('Abs', [graph.differentiate(sections, 4)]));
  const scores = graph.apply('Sub', [contrast, graph.apply('Mul', [roughness, ROUGHNESS_PENALTY])]);
  const strongestChannel = graph.apply('ReduceMax', [graph.apply('Relu', [scores]), [1]]);
  const slopes = graph.apply('Conv', [strongestChannel, addSlopeKernels(graph)], {
    pads: [MAX_DRIFT, 0, MAX_DRIFT, 0],
  });
  graph.addOutput('strengths', 'float32', graph.apply('ReduceMax', [slopes, [1]]));
  const drifts = graph.apply('Sub', [
    graph.cast(graph.apply('ArgMax', [slopes], { axis: 1 }), 'float32'),
    MAX_DRIFT,
  ]);
  graph.addOutput(
    'rises',
    'float32',
    graph.apply('Mul', [drifts, (2 * SECTION_COUNT) / (SECTION_COUNT - 1)]),
  );
  return graph;
}

/** Reads the pixel under each grid point, without converting the rest of the frame. */
function sampleNearest(graph: GraphBuilder, pixels: string): string {
  const grid = graph.apply('Floor', [addSamplingGrid(graph)]);
  const shape = graph.cast(graph.apply('Shape', [pixels]), 'float32');
  const coordinates = graph.apply('Transpose', [grid], { perm: [3, 0, 1, 2] });
  const clip = (value: string, size: string) =>
    graph.apply('Clip', [value, 0, graph.apply('Sub', [size, 1])]);
  const width = graph.select(shape, 2);
  const x = clip(graph.select(coordinates, 0), width);
  const y = clip(graph.select(coordinates, 1), graph.select(shape, 1));
  const indices = graph.cast(graph.apply('Add', [graph.apply('Mul', [y, width]), x]), 'int32');
  return graph.apply('Gather', [graph.apply('Reshape', [pixels, [-1, 4]]), indices]);
}

/** One kernel for each slope, which averages the sections along a straight line. */
function addSlopeKernels(graph: GraphBuilder): string {
  const weights: number[] = [];
  for (let drift = -MAX_DRIFT; drift <= MAX_DRIFT; drift++) {
    for (let row = -MAX_DRIFT; row <= MAX_DRIFT; row++) {
      for (let section = 0; section < SECTION_COUNT; section++) {
        const edgeRow = Math.round(drift * ((2 * section) / (SECTION_COUNT - 1) - 1));
        weights.push(row === edgeRow ? (1 - DRIFT_PENALTY * Math.abs(drift)) / SECTION_COUNT : 0);
      }
    }
  }
  const size = 2 * MAX_DRIFT + 1;
  return graph.addFloats(weights, [size, 1, size, SECTION_COUNT]);
}
