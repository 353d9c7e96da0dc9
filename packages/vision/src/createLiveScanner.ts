import { Mutex } from 'async-mutex';
import type { LiveScanner } from './api';
import { prepareFrame } from './frame';
import { Lexicon } from './lexicon/Lexicon';
import { TimeBudget, type FrameBudget } from './live/FrameBudget';
import { LiveScan } from './live/LiveScan';
import { loadModels } from './models';
import type { VisionRuntime } from './runtime';

/** Loads the live scanner. Its calls run in order, so `dispose` waits for a frame in progress. */
export async function createLiveScanner(
  runtime: VisionRuntime,
  budget: FrameBudget = new TimeBudget(),
): Promise<LiveScanner> {
  const models = await loadModels(runtime);
  const mutex = new Mutex();
  let lexicon = new Lexicon([]);
  let scan = new LiveScan(models, budget);
  return {
    setTitles: (titles) =>
      mutex.runExclusive(() => {
        lexicon = new Lexicon(titles);
      }),
    push: (frame, timestampMs) =>
      mutex.runExclusive(() => scan.readFrame(prepareFrame(frame), timestampMs, lexicon)),
    reset: () =>
      mutex.runExclusive(() => {
        scan = new LiveScan(models, budget);
      }),
    dispose: () => mutex.runExclusive(models.dispose),
  };
}
