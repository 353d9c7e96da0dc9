import '../configureZod';
import type { DownloadProgressListener } from '@spinehound/mobile/Services';
import { createLiveScanner, type VisionRuntime } from '@spinehound/vision';
import { expose, proxy } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { fetchReaderFiles } from './readerFiles';

async function createScanner(onProgress: DownloadProgressListener) {
  const files = await fetchReaderFiles(onProgress);
  env.wasm.wasmPaths = { mjs: files.runtimeScriptUrl };
  env.wasm.wasmBinary = files.runtimeBinary;
  const runtime: VisionRuntime = {
    Tensor,
    readNetwork: (name) => Promise.resolve(new Uint8Array(files[name])),
    readDictionary: () => Promise.resolve(new TextDecoder().decode(files.dictionary)),
    createSession: async (model, options) => InferenceSession.create(await model.build(), options),
  };
  return proxy(await createLiveScanner(runtime));
}

const readerWorker = { createScanner };
export type ReaderWorker = typeof readerWorker;

expose(readerWorker);
