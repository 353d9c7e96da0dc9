import { NetworkEditor } from './NetworkEditor';
import { createNode, type GraphNode } from './schema';

/** Phones cache the optimized networks, so increase this when they or their weights change. */
export const NETWORK_VERSION = 1;

/**
 * Rewrites a PP-OCR network to compute the same result faster. Its export follows each convolution
 * with up to eight element-wise operators, which ONNX Runtime does not fuse.
 */
export function optimizeNetwork(bytes: Uint8Array): Uint8Array {
  const network = new NetworkEditor(bytes);
  for (const node of network.findNodes('Conv')) foldScaleAndBias(network, node);
  for (const node of network.findNodes('Add')) fuseHardSwish(network, node);
  for (const node of network.findNodes('Mul')) foldScaleForward(network, node);
  for (const node of network.findNodes('AveragePool')) allowAnyHeight(network, node);
  return network.encode();
}

/** Conv(x, w, b) × s + t = Conv(x, w × s, b × s + t). The runtime folds the constants on load. */
function foldScaleAndBias(network: NetworkEditor, conv: GraphNode): void {
  const multiply = network.findSoleConsumer(conv, 'Mul');
  const add = network.findSoleConsumer(multiply, 'Add');
  const scale = network.findScalarInput(multiply);
  const shift = network.findScalarInput(add);
  const [input, weights, bias] = conv.inputs;
  if (!multiply || !add || !scale || !shift || !input || !weights || !bias) return;

  network.replaceNode(conv);
  network.replaceNode(multiply);
  network.replaceNode(
    add,
    createNode('Mul', [weights, scale.name], [`${weights}/scaled`]),
    createNode('Mul', [bias, scale.name], [`${bias}/scaled`]),
    createNode('Add', [`${bias}/scaled`, shift.name], [`${bias}/shifted`]),
    { ...conv, inputs: [input, `${weights}/scaled`, `${bias}/shifted`], outputs: add.outputs },
  );
}

/** x × Clip(x + 3, 0, 6) ÷ 6 = x × HardSigmoid(x). */
function fuseHardSwish(network: NetworkEditor, add: GraphNode): void {
  const clip = network.findSoleConsumer(add, 'Clip');
  const multiply = network.findSoleConsumer(clip, 'Mul');
  const divide = network.findSoleConsumer(multiply, 'Div');
  const [input] = add.inputs;
  if (!clip || !multiply || !divide || !input || !multiply.inputs.includes(input)) return;
  if (network.findScalarInput(add)?.value !== 3) return;
  if (network.findScalarInput(divide)?.value !== 6) return;

  for (const node of [add, clip, multiply]) network.replaceNode(node);
  network.replaceNode(
    divide,
    createNode('HardSigmoid', [input], clip.outputs, { alpha: { float: 1 / 6 } }),
    { ...multiply, outputs: divide.outputs },
  );
}

/** Conv(x × s + t, w) = Conv(x + t ÷ s, w × s), with zero padding too. */
function foldScaleForward(network: NetworkEditor, multiply: GraphNode): void {
  const add = network.findSoleConsumer(multiply, 'Add');
  const conv = network.findSoleConsumer(add, 'Conv');
  if (!add || !conv) return;
  const scale = network.findScalarInput(multiply);
  const shift = network.findScalarInput(add);
  const input = multiply.inputs.find((name) => name !== scale?.name);
  const [shifted = '', weights, ...bias] = conv.inputs;
  if (!scale?.value || !shift || !input || !weights || !add.outputs.includes(shifted)) return;

  network.replaceNode(multiply);
  network.replaceNode(add);
  network.replaceNode(
    conv,
    createNode('Div', [shift.name, scale.name], [`${shifted}/shift`]),
    createNode('Add', [input, `${shifted}/shift`], [shifted]),
    createNode('Mul', [weights, scale.name], [`${weights}/scaled`]),
    { ...conv, inputs: [shifted, `${weights}/scaled`, ...bias] },
  );
}

/**
 * The recognizer was trained on lines 32, 48 and 64 pixels high, but its export pools exactly the
 * three feature rows of a 48-pixel line. Averaging all rows restores the cheaper height.
 */
function allowAnyHeight(network: NetworkEditor, pool: GraphNode): void {
  const rowMean = `${pool.outputs.join()}/rowMean`;
  network.replaceNode(
    pool,
    createNode('ReduceMean', pool.inputs, [rowMean], { axes: [2] }),
    createNode('AveragePool', [rowMean], pool.outputs, { kernel_shape: [1, 2], strides: [1, 2] }),
  );
}
