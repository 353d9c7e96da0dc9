import { GraphBuilder } from '../onnx/GraphBuilder';
import { addPixelsInput, resizePixels, toPlanes } from './frameInputs';

/** The frame is resized to this many times the fine thumbnail, then averaged against aliasing. */
export const OVERSAMPLING = 2;
/** How many times smaller the coarse thumbnail is than the fine one. */
export const COARSE_FACTOR = 4;
const BACKGROUND_RADIUS = 3;

/**
 * A frame → `fine` and `coarse` grey thumbnails, with its `highlight` and `sharpness`.
 * The local mean is subtracted, so that a change of exposure does not look like motion.
 */
export function buildThumbnailGraph(): GraphBuilder {
  const graph = new GraphBuilder();
  const average = (image: string, stride: number, margin: number) =>
    graph.apply('AveragePool', [image], {
      kernel_shape: [stride + 2 * margin, stride + 2 * margin],
      strides: [stride, stride],
      pads: [margin, margin, margin, margin],
    });
  const planes = toPlanes(graph, resizePixels(graph, addPixelsInput(graph)));
  const grey = graph.apply('ReduceMean', [planes, [1]]);
  // The windows overlap, or thin lines would look different at each sub-pixel shift.
  const fine = average(grey, OVERSAMPLING, OVERSAMPLING / 2);
  const coarse = average(fine, COARSE_FACTOR, COARSE_FACTOR / 2);
  const background = average(coarse, 1, BACKGROUND_RADIUS);
  const scales = graph.addFloats([1, 1, COARSE_FACTOR, COARSE_FACTOR]);
  const fineBackground = graph.apply('Resize', [background, '', scales], { mode: 'linear' });
  graph.addOutput('fine', 'float32', graph.apply('Sub', [fine, fineBackground]));
  graph.addOutput('coarse', 'float32', graph.apply('Sub', [coarse, background]));
  graph.addOutput('highlight', 'float32', graph.apply('ReduceMax', [background]));
  const getGradientEnergy = (image: string) =>
    graph.apply('ReduceSumSquare', [graph.differentiate(image, 2)]);
  graph.addOutput(
    'sharpness',
    'float32',
    graph.apply('Div', [getGradientEnergy(grey), getGradientEnergy(fine)]),
  );
  return graph;
}
