import { Mutex } from 'async-mutex';
import type { SpineReader } from './api';
import { prepareFrame } from './frame';
import { Lexicon } from './lexicon/Lexicon';
import { loadModels } from './models';
import { readPhoto } from './photo/readPhoto';
import type { VisionRuntime } from './runtime';

/** Loads the full-effort reader. Concurrent reads run one after another, which bounds memory. */
export async function createSpineReader(runtime: VisionRuntime): Promise<SpineReader> {
  const models = await loadModels(runtime);
  const mutex = new Mutex();
  return {
    read: (frame, titles = []) =>
      mutex.runExclusive(() => readPhoto(models, prepareFrame(frame), new Lexicon(titles))),
    dispose: () => mutex.runExclusive(models.dispose),
  };
}
