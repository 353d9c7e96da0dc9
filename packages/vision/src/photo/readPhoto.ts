import type { SpineRead } from '@spinehound/types';
import type { DetectionPass } from '../detection/detectLines';
import type { Frame } from '../frame';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Models } from '../models';
import { Scene } from '../Scene';
import { toSpineRead } from '../spines/toSpineRead';
import { getCost, type Task } from '../task';
import { planOverviewPasses, planSecondScalePasses } from './photoPasses';

/** Tasks below the final one find fewer than one more title in a hundred. */
const MIN_PRIORITIES = { betweenPasses: 0.3, final: 0.19 };
/** Bounds the time spent on a page of print: about 600 typical lines. */
const MAX_READING_COST = 35_000_000;
/** Matches and near misses steer the tasks, so spines are reassembled after this many. */
const MIN_ASSEMBLY_INTERVAL = 5;
/** Assembly costs more with each spine, so a bookcase gets it less often. */
const TASKS_PER_SPINE = 0.25;

/** The effort depends only on the pixels and titles, so every machine returns the same reads. */
export async function readPhoto(
  models: Models,
  frame: Frame,
  lexicon: Lexicon,
): Promise<SpineRead[]> {
  const scene = new Scene(models);
  let cost = 0;

  const runTasks = async (minPriority: number, isAllowed?: (task: Task) => boolean) => {
    let taskCount: number;
    do {
      await scene.assembleSpines(frame, lexicon);
      const interval = Math.max(MIN_ASSEMBLY_INTERVAL, scene.spines.length * TASKS_PER_SPINE);
      for (taskCount = 0; taskCount < interval && cost < MAX_READING_COST; taskCount++) {
        const task = scene.findTask(frame, minPriority, isAllowed);
        if (!task) break;
        cost += getCost(task);
        await task.run();
      }
    } while (taskCount > 0);
  };
  // A later pass often completes a near miss, so inspections and small print wait for all passes.
  const runPasses = async (passes: DetectionPass[]) => {
    for (const pass of passes) {
      await scene.detect(frame, pass);
      await runTasks(MIN_PRIORITIES.betweenPasses, ({ kind }) => kind === 'recognition');
    }
  };

  await runPasses(planOverviewPasses(frame));
  const lines = scene.spines.flatMap((spine) => spine.lines);
  await runPasses(planSecondScalePasses(frame, lines));
  await runTasks(MIN_PRIORITIES.final);
  return scene.spines.map((spine) => toSpineRead(spine, frame, 'cloud'));
}
