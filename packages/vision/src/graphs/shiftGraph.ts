import { GraphBuilder } from '../onnx/GraphBuilder';

/** The largest shift that is tried, in thumbnail pixels: 40% of a portrait frame's width. */
export const SHIFT_RADIUS = 14;
/** Contrast saturates at about this many grey levels, so that one white book cannot decide. */
const SATURATION = 15;

/**
 * Two thumbnails → the `index` of the shift at which they correlate best, in a square of
 * 2 × `SHIFT_RADIUS` + 1 rows and columns.
 */
export function buildShiftGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const addImage = (name: string) => {
    const image = graph.addInput(name, 'float32', [1, 1, 'height', 'width']);
    return graph.apply('Tanh', [graph.apply('Div', [image, SATURATION])]);
  };
  const correlations = graph.apply('Conv', [addImage('later'), addImage('earlier')], {
    pads: new Array<number>(4).fill(SHIFT_RADIUS),
  });
  const index = graph.apply('ArgMax', [graph.apply('Reshape', [correlations, [-1]])]);
  graph.addOutput('index', 'int32', graph.cast(index, 'int32'));
  return graph;
}
