import type { NetworkEditor, Rewrite } from '../onnx/NetworkEditor';
import { blockHardSwish, blockShift } from './blockedLayout';
import { foldAffineBackward, foldAffineForward, fuseHardSwish } from './elementWise';
import {
  foldResidualGate,
  poolBeforeExpansion,
  replaceTransposedHead,
  splitPyramidConcat,
  splitPyramidSum,
} from './upsampling';

/** Rewrites a PP-OCR network to compute the same result faster. */
export function optimizeNetwork(network: NetworkEditor, hasBlockedLayout: boolean): void {
  network.rewriteNodes('Div', fuseHardSwish);
  network.rewriteNodes('Conv', foldAffineForward);
  network.rewriteNodes('Add', foldAffineBackward);
  network.rewriteNodes('Add', foldResidualGate);
  network.rewriteNodes('GlobalAveragePool', poolBeforeExpansion);
  network.rewriteNodes('Conv', splitPyramidSum);
  network.rewriteNodes('Conv', splitPyramidConcat);
  network.rewriteNodes('ConvTranspose', replaceTransposedHead);
  network.rewriteNodes('AveragePool', allowAnyHeight);
  if (hasBlockedLayout) {
    network.rewriteNodes('Mul', blockHardSwish);
    network.rewriteNodes('Add', blockShift);
  }
}

/**
 * The recognizer was trained on lines 32, 48 and 64 pixels high, but its export pools exactly the
 * three feature rows of a 48-pixel line. Averaging all rows restores the cheaper height.
 */
const allowAnyHeight: Rewrite = (network, pool) => {
  const rowMean = network.apply('ReduceMean', pool.inputs, { axes: [2] });
  return network.apply('AveragePool', [rowMean], { kernel_shape: [1, 2], strides: [1, 2] });
};
