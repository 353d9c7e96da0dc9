import { NetworkEditor } from '../onnx/NetworkEditor';
import { DATA_TYPE } from '../onnx/schema';
import type { NetworkName } from '../runtime';
import { optimizeNetwork } from './optimizeNetwork';

/** Phones cache the built networks, so increase this when they or their weights change. */
export const NETWORK_VERSION = 2;
/** How many of the recognizer's classes are kept for each time step. */
export const CANDIDATE_COUNT = 8;

/**
 * Turns a PP-OCR file into the model that is run. The detector outputs `probabilities`. The
 * recognizer outputs only the likeliest `classes` of each step and their `scores`, because all
 * its probabilities would be a megabyte for each line.
 */
export function buildNetwork(
  name: NetworkName,
  bytes: Uint8Array,
  hasBlockedLayout: boolean,
): Uint8Array {
  const network = new NetworkEditor(bytes);
  optimizeNetwork(network, hasBlockedLayout);
  if (name === 'detector') return network.encode({ probabilities: 'float32' });

  network.addTopK('probabilities', CANDIDATE_COUNT, ['scores', 'indices']);
  network.addNode('Cast', ['indices'], ['classes'], { to: DATA_TYPE.int32 });
  return network.encode({ scores: 'float32', classes: 'int32' });
}
