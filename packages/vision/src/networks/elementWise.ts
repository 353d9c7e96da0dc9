import type { NetworkEditor, Rewrite } from '../onnx/NetworkEditor';
import type { GraphNode } from '../onnx/schema';

/** Splits the inputs of a binary node into a value and a constant with one element. */
export function findScalarOperand(network: NetworkEditor, node: GraphNode | undefined) {
  const scalarName = node?.inputs.find(
    (input) =>
      network.findProducer(input, 'Constant') &&
      network.getShape(input).every((size) => size === 1),
  );
  const input = node?.inputs.find((name) => name !== scalarName);
  const [scalar] = network.getFloats(scalarName);
  return input === undefined || scalar === undefined ? undefined : { input, scalar };
}

/** Matches `input` × `scale` + `shift`, where `add` is the last node. */
function findAffine(network: NetworkEditor, add: GraphNode | undefined) {
  const sum = findScalarOperand(network, add);
  const product = findScalarOperand(network, network.findProducer(sum?.input, 'Mul'));
  return sum && product && { input: product.input, scale: product.scalar, shift: sum.scalar };
}

/** Conv(x, w, b) × s + t = Conv(x, w × s, b × s + t). */
export const foldAffineBackward: Rewrite = (network, add) => {
  const affine = findAffine(network, add);
  const conv = network.findProducer(affine?.input, 'Conv');
  const [input, weights, bias] = conv?.inputs ?? [];
  if (!affine || !conv || !input || !weights || !bias) return undefined;
  return network.copyNode(conv, [
    input,
    network.apply('Mul', [weights, affine.scale]),
    network.apply('Add', [network.apply('Mul', [bias, affine.scale]), affine.shift]),
  ]);
};

/**
 * Conv(x × s + t, w, b) = Conv(x + t ÷ s, w × s, b). A 1×1 kernel has no zero padding, so there
 * the shift joins the bias too.
 */
export const foldAffineForward: Rewrite = (network, conv) => {
  const [input, weights, bias] = conv.inputs;
  const affine = findAffine(network, network.findProducer(input, 'Add'));
  if (!affine?.scale || !weights || !bias) return undefined;
  const scaledWeights = network.apply('Mul', [weights, affine.scale]);
  if (network.getShape(weights).at(-1) !== 1) {
    const shifted = network.apply('Add', [affine.input, affine.shift / affine.scale]);
    return network.copyNode(conv, [shifted, scaledWeights, bias]);
  }
  const weightSums = network.apply('ReduceSum', [weights], { axes: [1, 2, 3], keepdims: 0 });
  const biasShift = network.apply('Mul', [weightSums, affine.shift]);
  return network.copyNode(conv, [
    affine.input,
    scaledWeights,
    network.apply('Add', [bias, biasShift]),
  ]);
};

/** x × Clip(x + 3, 0, 6) ÷ 6 = x × HardSigmoid(x). */
export const fuseHardSwish: Rewrite = (network, divide) => {
  const quotient = findScalarOperand(network, divide);
  const [input, clipped] = network.findProducer(quotient?.input, 'Mul')?.inputs ?? [];
  const clip = network.findProducer(clipped, 'Clip');
  const sum = findScalarOperand(network, network.findProducer(clip?.inputs[0], 'Add'));
  if (quotient?.scalar !== 6 || sum?.scalar !== 3 || sum.input !== input) return undefined;
  const gate = network.apply('HardSigmoid', [input], { alpha: { float: 1 / 6 } });
  return network.apply('Mul', [input, gate]);
};
