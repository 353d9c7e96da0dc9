import type { DownloadProgressListener } from '@spinehound/mobile/Services';
import type { LiveScanner } from '@spinehound/vision';
import { proxy, transfer } from 'comlink';
import type { ReaderWorker } from './reader.worker';
import readerWorkerUrl from './reader.worker?worker&url';
import { startWorker } from './startWorker';

/** Runs the scanner in a worker. `push` takes ownership of the frame's pixels. */
export async function loadScanner(onProgress: DownloadProgressListener): Promise<LiveScanner> {
  const { call, terminate } = startWorker<ReaderWorker>(readerWorkerUrl);
  try {
    const scanner = await call((api) => api.createScanner(proxy(onProgress)));
    return {
      setTitles: (titles) => call(() => scanner.setTitles(titles)),
      push: (frame, timestampMs) =>
        call(() => scanner.push(transfer(frame, [frame.pixels.buffer]), timestampMs)),
      reset: () => call(() => scanner.reset()),
      dispose: () => Promise.resolve(terminate()),
    };
  } catch (error) {
    terminate();
    throw error;
  }
}
