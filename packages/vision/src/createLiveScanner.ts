import { TitleMatcher } from '@spinehound/logic';
import { Mutex } from 'async-mutex';
import type { LiveScanner } from './api';
import { prepareFrame } from './frame';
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
  let matcher = new TitleMatcher([]);
  let scan = new LiveScan(models, budget);
  return {
    setTitles: (titles) =>
      mutex.runExclusive(() => {
        matcher = new TitleMatcher(titles);
      }),
    push: (frame, timestampMs) =>
      mutex.runExclusive(() => scan.readFrame(prepareFrame(frame), timestampMs, matcher)),
    reset: () =>
      mutex.runExclusive(() => {
        scan = new LiveScan(models, budget);
      }),
    dispose: () => mutex.runExclusive(models.dispose),
  };
}
