import { GraphBuilder } from '../onnx/GraphBuilder';
import { addPixelsInput, resizePixels, toPlanes } from './frameInputs';

/** The frame is resized to this many times the fine thumbnail, then averaged against aliasing. */
export const OVERSAMPLING = 2;
/** How many times smaller the coarse thumbnail is than the fine one. */
export const COARSE_FACTOR = 4;
const BACKGROUND_RADIUS = 3;

/**
 * A frame → `fine` and `coarse` grey thumbnails, and `highlight`, the brightness of its brightest
 * area. The local mean is subtracted, so that a change of exposure does not look like motion.
 */
export function buildThumbnailGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const shrink = (image: string, factor: number) =>
    graph.apply('AveragePool', [image], {
      kernel_shape: [factor, factor],
      strides: [factor, factor],
    });
  const planes = toPlanes(graph, resizePixels(graph, addPixelsInput(graph)));
  const fine = shrink(graph.apply('ReduceMean', [planes, [1]]), OVERSAMPLING);
  const coarse = shrink(fine, COARSE_FACTOR);
  const background = graph.apply('AveragePool', [coarse], {
    kernel_shape: [2 * BACKGROUND_RADIUS + 1, 2 * BACKGROUND_RADIUS + 1],
    pads: new Array<number>(4).fill(BACKGROUND_RADIUS),
  });
  const scales = graph.addFloats([1, 1, COARSE_FACTOR, COARSE_FACTOR]);
  const fineBackground = graph.apply('Resize', [background, '', scales], { mode: 'linear' });
  graph.addOutput('fine', 'float32', graph.apply('Sub', [fine, fineBackground]));
  graph.addOutput('coarse', 'float32', graph.apply('Sub', [coarse, background]));
  graph.addOutput('highlight', 'float32', graph.apply('ReduceMax', [background]));
  return graph;
}
