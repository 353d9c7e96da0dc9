/// <reference lib="es2024.arraybuffer" />
import '../configureZod';
import type { DownloadProgressListener } from '@spinehound/mobile/Services';
import {
  createLiveScanner,
  type Frame,
  type LiveScanner,
  type VisionRuntime,
} from '@spinehound/vision';
import { expose, proxy } from 'comlink';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { fetchReaderFiles } from './readerFiles';

/** Left to the garbage collector, spent frames pile up to tens of megabytes between collections. */
function releasePixels({ pixels: { buffer } }: Frame): void {
  // Safari has `transfer` from version 17.4.
  if (buffer instanceof ArrayBuffer) buffer.transfer?.(0);
}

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
  const scanner = await createLiveScanner(runtime);
  return proxy<LiveScanner>({
    ...scanner,
    push: (frame, timestampMs) =>
      scanner.push(frame, timestampMs).finally(() => releasePixels(frame)),
  });
}

const readerWorker = { createScanner };
export type ReaderWorker = typeof readerWorker;

expose(readerWorker);
