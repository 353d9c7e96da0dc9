import type { Frame } from '../frame';
import type { GraphBuilder } from '../onnx/GraphBuilder';
import type { ModelInputs } from '../onnx/Model';

/** PP-OCR was trained on images in OpenCV's channel order. */
const MODEL_CHANNELS = ['B', 'G', 'R'];

/** Feeds the inputs that `addPixelsInput` and `toPlanes` declare. */
export function getFrameInputs({ pixels, width, height, channelOrder }: Frame): ModelInputs {
  return {
    pixels: { values: pixels, shape: [1, height, width, 4] },
    channels: MODEL_CHANNELS.map((channel) => channelOrder.indexOf(channel)),
  };
}

export function addPixelsInput(graph: GraphBuilder): string {
  return graph.addInput('pixels', 'uint8', [1, 'frameHeight', 'frameWidth', 4]);
}

/** Cuts out the region from the input `start` to the input `end`, each [row, column]. */
export function sliceRegion(graph: GraphBuilder, pixels: string): string {
  const limits = [graph.addIndexInput('start', 2), graph.addIndexInput('end', 2)];
  return graph.apply('Slice', [pixels, ...limits, [1, 2]]);
}

/** Resizes to the input `size`, which is [1, height, width, 4]. */
export function resizePixels(graph: GraphBuilder, pixels: string): string {
  return graph.apply('Resize', [pixels, '', '', graph.addIndexInput('size', 4)], {
    mode: 'linear',
  });
}

/** Converts interleaved bytes to float planes, [1, 3, height, width]. */
export function toPlanes(graph: GraphBuilder, pixels: string): string {
  const planes = graph.apply('Transpose', [pixels], { perm: [0, 3, 1, 2] });
  const channels = graph.addInput('channels', 'int32', [3]);
  return graph.cast(graph.apply('Gather', [planes, channels], { axis: 1 }), 'float32');
}
