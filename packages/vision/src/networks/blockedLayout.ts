// On x86-64, ONNX Runtime runs convolutions in a blocked channel layout (NCHWc), and converts the
// whole tensor back and forth around any operator that lacks it. These rewrites express the
// operators between convolutions as depthwise 1×1 convolutions, so that no conversion is needed.
import type { NetworkEditor, Rewrite } from '../onnx/NetworkEditor';
import { findScalarOperand } from './elementWise';

/** The runtime fuses HardSigmoid into a convolution that nothing else consumes. */
export const blockHardSwish: Rewrite = (network, multiply) => {
  const [input, gate] = multiply.inputs;
  const hardSigmoid = network.findProducer(gate, 'HardSigmoid');
  if (!input || hardSigmoid?.inputs[0] !== input) return undefined;
  const copy = addToChannels(network, input, 0);
  return copy && network.apply('Mul', [input, network.copyNode(hardSigmoid, [copy])]);
};

export const blockShift: Rewrite = (network, add) => {
  const sum = findScalarOperand(network, add);
  return sum && addToChannels(network, sum.input, sum.scalar);
};

function addToChannels(network: NetworkEditor, input: string, shift: number): string | undefined {
  const channelCount = countChannels(network, input);
  if (!channelCount) return undefined;
  const weights = network.apply('Expand', [1, [channelCount, 1, 1, 1]]);
  const bias = network.apply('Expand', [shift, [channelCount]]);
  return network.apply('Conv', [input, weights, bias], { group: channelCount });
}

/** Returns the channel count of a convolution's output, which may have been multiplied since. */
function countChannels(network: NetworkEditor, value: string): number | undefined {
  const skipProducts = (name: string | undefined): string | undefined => {
    const multiply = network.findProducer(name, 'Mul');
    return multiply ? skipProducts(multiply.inputs[0]) : name;
  };
  const weights = network.findProducer(skipProducts(value), 'Conv')?.inputs[1];
  return network.getShape(skipProducts(weights))[0];
}
