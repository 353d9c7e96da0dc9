import type { DownloadProgressListener } from '@spinehound/mobile/Services';
import type { LiveScanner } from '@spinehound/vision';
import { transfer } from 'comlink';
import type { ReaderWorker } from './reader.worker';
import { fetchReaderFiles } from './readerFiles';
import { startWorker } from './startWorker';

/** Runs the scanner in a worker. `push` takes ownership of the frame's pixels. */
export async function loadScanner(onProgress: DownloadProgressListener): Promise<LiveScanner> {
  const files = await fetchReaderFiles(onProgress);
  const { call, terminate } = startWorker<ReaderWorker>(files.workerUrl);
  try {
    const scanner = await call((api) => api.createScanner(files));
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
