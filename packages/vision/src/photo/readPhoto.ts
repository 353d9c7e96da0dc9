import type { SpineRead } from '@spinehound/types';
import type { DetectionPass } from '../detection/detectLines';
import type { Frame } from '../frame';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Models } from '../models';
import { Scene } from '../Scene';
import { toSpineRead } from '../spines/toSpineRead';
import { getCost } from '../task';
import { planOverviewPasses, planSecondScalePasses } from './photoPasses';

/** Tasks below this find about one more title in a hundred, for a quarter more time. */
const MIN_PRIORITY = 0.19;
/** Bounds the time spent on a page of print: about 600 typical lines. */
const MAX_READING_COST = 35_000_000;
/** Matches and near misses steer the tasks, so spines are reassembled after this many. */
const ASSEMBLY_INTERVAL = 5;

/** The effort depends only on the pixels and titles, so every machine returns the same reads. */
export async function readPhoto(
  models: Models,
  frame: Frame,
  lexicon: Lexicon,
): Promise<SpineRead[]> {
  const scene = new Scene(models);
  let cost = 0;

  const runTasks = async () => {
    let taskCount: number;
    do {
      await scene.assembleSpines(frame, lexicon);
      for (taskCount = 0; taskCount < ASSEMBLY_INTERVAL && cost < MAX_READING_COST; taskCount++) {
        const task = scene.findTask(frame, MIN_PRIORITY);
        if (!task) break;
        cost += getCost(task);
        await task.run();
      }
    } while (taskCount > 0);
  };
  const runPasses = async (passes: DetectionPass[]) => {
    for (const pass of passes) {
      await scene.detect(frame, pass);
      await runTasks();
    }
  };

  await runPasses(planOverviewPasses(frame));
  await runPasses(
    planSecondScalePasses(
      frame,
      scene.spines.flatMap(({ lines }) => lines),
    ),
  );
  return scene.spines.map((spine) => toSpineRead(spine, frame, 'cloud'));
}
