import { constants } from 'node:zlib';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';

/** Level 11, the default, is many times slower on the WebAssembly and model files. */
const BROTLI_QUALITY = 9;

/** Writes a .br and a .gz file beside each asset, for the server to choose from. */
export function createCompressionPlugin() {
  return compression({
    include: /assets\/.*\.(css|m?js|onnx|txt|wasm)$/,
    algorithms: [
      'gzip',
      defineAlgorithm('brotliCompress', {
        params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
      }),
    ],
  });
}
