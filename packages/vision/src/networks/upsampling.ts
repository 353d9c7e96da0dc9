// The detector spends half of its time after upsampling, on pixels that are copies of each other.
// These rewrites do the same arithmetic at the lower resolution.
import type { NetworkEditor, Rewrite } from '../onnx/NetworkEditor';
import type { GraphNode } from '../onnx/schema';

const SAME_PADDING = { pads: [1, 1, 1, 1] };
/** For each of an upsampled pair of rows: which of two source rows each kernel row falls on. */
const SOURCE_ROWS = [
  [0, 0, 1],
  [0, 1, 1],
];

/** x + x × g = x × (g + 1), where g has one element for each channel. */
export const foldResidualGate: Rewrite = (network, add) => {
  const [input, product] = add.inputs;
  const [factor, gate] = network.findProducer(product, 'Mul')?.inputs ?? [];
  if (!input || factor !== input || !gate || !network.findProducer(gate, 'HardSigmoid'))
    return undefined;
  return network.apply('Mul', [input, network.apply('Add', [gate, 1])]);
};

/** The mean of a 1×1 convolution is the convolution of the mean. */
export const poolBeforeExpansion: Rewrite = (network, pool) => {
  const expansion = findExpansion(network, pool.inputs[0]);
  if (!expansion) return undefined;
  const mean = network.copyNode(pool, [expansion.input]);
  return network.apply('Conv', [mean, expansion.weights]);
};

/**
 * Conv(Conv(x, v) × g + Upsample(y), w) = Conv(x, w · g · v) + Conv(Upsample(y), w), which pays
 * when x has few channels.
 */
export const splitPyramidSum: Rewrite = (network, conv) => {
  const [sum, weights] = conv.inputs;
  const [lateral, upsampled] = network.findProducer(sum, 'Add')?.inputs ?? [];
  const [expanded, gate] = network.findProducer(lateral, 'Mul')?.inputs ?? [];
  const expansion = findExpansion(network, expanded);
  const upsampling = findUpsampling(network, upsampled);
  if (!expansion || !gate || upsampling?.scale !== 2 || !isPlain3x3(network, conv) || !weights)
    return undefined;

  const [outputCount = 0, channelCount = 0] = network.getShape(weights);
  if (network.getShape(expansion.weights)[1]! > outputCount) return undefined;
  const projection = network.apply('Transpose', [
    network.apply('Reshape', [expansion.weights, [channelCount, -1]]),
  ]);
  const gatedWeights = network.apply('Reshape', [
    network.apply('Mul', [weights, gate]),
    [0, 0, -1],
  ]);
  const composedWeights = network.apply('Reshape', [
    network.apply('MatMul', [projection, gatedWeights]),
    [0, 0, 3, 3],
  ]);
  return network.apply('Add', [
    network.apply('Conv', [expansion.input, composedWeights], SAME_PADDING),
    convolveUpsampled(network, upsampling.input, weights, outputCount),
  ]);
};

/** Convolves the upsampled parts of a concatenation apart from its last, full-resolution part. */
export const splitPyramidConcat: Rewrite = (network, conv) => {
  const [concatenation, weights] = conv.inputs;
  const levels = [...(network.findProducer(concatenation, 'Concat')?.inputs ?? [])];
  const finest = levels.pop();
  const coarser = levels.flatMap((level) => findUpsampling(network, level) ?? []);
  const isPyramid =
    levels.length > 0 &&
    levels.every((_, index) => coarser[index]?.scale === 2 ** (levels.length - index));
  if (!finest || !weights || !isPyramid || !isPlain3x3(network, conv)) return undefined;

  // Resize is several times faster at a scale of 2 than at any other.
  const doubling = coarser.at(-1)!.node;
  const pyramid = coarser
    .map(({ input }) => input)
    .reduce((lower, level) => {
      const doubled = network.copyNode(doubling, [lower, ...doubling.inputs.slice(1)]);
      return network.apply('Concat', [doubled, level], { axis: 1 });
    });
  const [outputCount = 0, channelCount = 0] = network.getShape(weights);
  const splitIndex = (channelCount * levels.length) / (levels.length + 1);
  const sliceWeights = (start: number, end: number) =>
    network.apply('Slice', [weights, [start], [end], [1]]);
  return network.apply('Add', [
    network.copyNode(conv, [finest, sliceWeights(splitIndex, channelCount)]),
    convolveUpsampled(network, pyramid, sliceWeights(0, splitIndex), outputCount),
  ]);
};

/**
 * A 2×2 transposed convolution of stride 2 gives each pixel four of its own. The head has two,
 * which become 1×1 convolutions whose channels are unfolded into pixels once, at the end.
 */
export const replaceTransposedHead: Rewrite = (network, second) => {
  const relu = network.findProducer(second.inputs[0], 'Relu');
  const normalization = network.findProducer(relu?.inputs[0], 'BatchNormalization');
  const [upsampled, bias] = network.findProducer(normalization?.inputs[0], 'Add')?.inputs ?? [];
  const [input, firstWeights] = network.findProducer(upsampled, 'ConvTranspose')?.inputs ?? [];
  const secondWeights = second.inputs[1];
  const [channelCount = 0, ...kernelShape] = network.getShape(secondWeights);
  if (!normalization || !input || !bias || !firstWeights || !secondWeights) return undefined;
  if (kernelShape.join() !== '1,2,2' || network.getShape(firstWeights)[2] !== 2) return undefined;

  // Channels are ordered by the first layer's row, its column, and its own channel.
  const repeatForPixels = (values: string) =>
    network.apply('Tile', [network.apply('Reshape', [values, [-1]]), [4]]);
  const hiddenWeights = network.apply('Reshape', [
    network.apply('Transpose', [firstWeights], { perm: [2, 3, 1, 0] }),
    [4 * channelCount, -1, 1, 1],
  ]);
  const hidden = network.copyNode(normalization, [
    network.apply('Conv', [input, hiddenWeights, repeatForPixels(bias)]),
    ...normalization.inputs.slice(1).map(repeatForPixels),
  ]);
  // Axes: first row, second row, first column, second column, hidden pixel, hidden channel.
  const pixelMask = network.addFloats(
    [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
    [2, 1, 2, 1, 4, 1],
  );
  const kernel = network.apply('Reshape', [
    network.apply('Transpose', [secondWeights], { perm: [2, 3, 1, 0] }),
    [1, 2, 1, 2, 1, channelCount],
  ]);
  const outputWeights = network.apply('Reshape', [
    network.apply('Mul', [pixelMask, kernel]),
    [16, -1, 1, 1],
  ]);
  const logits = network.apply('Conv', [network.apply('Relu', [hidden]), outputWeights]);
  return network.apply('DepthToSpace', [logits], { blocksize: 4 });
};

/** A 3×3 convolution of `input` upsampled by 2, as four 2×2 convolutions of `input` itself. */
function convolveUpsampled(
  network: NetworkEditor,
  input: string,
  weights: string,
  outputCount: number,
): string {
  const rowSums = network.addFloats(
    SOURCE_ROWS.flatMap((rows) => [0, 1].flatMap((row) => rows.map((source) => +(source === row)))),
    [2, 1, 1, 1, 2, 3],
  );
  const columnSums = network.apply('Transpose', [rowSums], { perm: [1, 0, 2, 3, 5, 4] });
  const kernels = network.apply('MatMul', [
    network.apply('MatMul', [rowSums, weights]),
    columnSums,
  ]);
  const phases = network.apply(
    'Conv',
    [input, network.apply('Reshape', [kernels, [4 * outputCount, -1, 2, 2]])],
    SAME_PADDING,
  );
  const padded = network.apply('DepthToSpace', [phases], { blocksize: 2 });
  return network.apply('Slice', [padded, [1, 1], [-1, -1], [2, 3]]);
}

/** Matches a 1×1 convolution without bias that has more outputs than inputs. */
function findExpansion(network: NetworkEditor, value: string | undefined) {
  const [input, weights, bias] = network.findProducer(value, 'Conv')?.inputs ?? [];
  const [outputCount = 0, inputCount = 0, kernelSize] = network.getShape(weights);
  const isExpansion = !bias && kernelSize === 1 && outputCount > inputCount;
  return isExpansion && input && weights ? { input, weights } : undefined;
}

function findUpsampling(network: NetworkEditor, value: string | undefined) {
  const node = network.findProducer(value, 'Resize');
  const [input, , scales] = node?.inputs ?? [];
  return node && input ? { node, input, scale: network.getFloats(scales).at(-1) } : undefined;
}

function isPlain3x3(network: NetworkEditor, { inputs }: GraphNode): boolean {
  return inputs.length === 2 && network.getShape(inputs[1]).slice(2).join() === '3,3';
}
