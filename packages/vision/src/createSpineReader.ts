import { TitleMatcher } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import { Mutex } from 'async-mutex';
import type { SpineReader } from './api';
import { prepareFrame, type Frame } from './frame';
import { loadModels, type Models } from './models';
import type { VisionRuntime } from './runtime';
import { Scene } from './Scene';
import { toSpineRead } from './spines/toSpineRead';

const PASSES = [
  { longSide: 1280, isRotated: true },
  { longSide: 1280, isRotated: false },
  { longSide: 768, isRotated: true },
];
const MIN_PRIORITY = 0.04;

/** Loads the full-effort reader. Concurrent reads run one after another, which bounds memory. */
export async function createSpineReader(runtime: VisionRuntime): Promise<SpineReader> {
  const models = await loadModels(runtime);
  const mutex = new Mutex();
  return {
    read: (frame, titles = []) =>
      mutex.runExclusive(() => readPhoto(models, prepareFrame(frame), new TitleMatcher(titles))),
    dispose: () => mutex.runExclusive(models.dispose),
  };
}

async function readPhoto(
  models: Models,
  frame: Frame,
  matcher: TitleMatcher,
): Promise<SpineRead[]> {
  const scene = new Scene(models);
  const region = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  for (const { longSide, isRotated } of PASSES) {
    const scale = longSide / Math.max(frame.width, frame.height);
    await scene.detect(frame, { region, scale, isRotated });
    for (let plan; (plan = scene.findNextReading(frame, MIN_PRIORITY));)
      await scene.read(frame, plan);
  }
  return scene.assembleSpines(matcher).map((spine) => toSpineRead(spine, frame, 'cloud'));
}
