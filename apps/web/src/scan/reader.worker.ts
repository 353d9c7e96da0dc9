import '../configureZod';
import { createLiveScanner, type VisionRuntime } from '@spinehound/vision';
import { expose, proxy } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { ReaderFiles } from './readerFiles';

async function createScanner(files: ReaderFiles) {
  env.wasm.wasmPaths = { mjs: files.runtimeScriptUrl };
  env.wasm.wasmBinary = await files.runtimeBinary.arrayBuffer();
  const runtime: VisionRuntime = {
    Tensor,
    readNetwork: async (name) => new Uint8Array(await files[name].arrayBuffer()),
    readDictionary: () => files.dictionary.text(),
    createSession: async (model, options) => InferenceSession.create(await model.build(), options),
  };
  return proxy(await createLiveScanner(runtime));
}

const readerWorker = { createScanner };
export type ReaderWorker = typeof readerWorker;

expose(readerWorker);
