import type { Scene } from '../Scene';
import { followLine } from './followLine';
import { moveBox, type Motion } from './motion';
import type { GreyImage } from './thumbnail';

/** Carries the scene's spines and lines to a later frame, and drops the lines that are gone. */
export function followScene(
  scene: Scene,
  earlier: GreyImage,
  later: GreyImage,
  sceneMotion: Motion,
): void {
  for (const spine of scene.spines) spine.box = moveBox(spine.box, sceneMotion);
  scene.lineSet.retainLines((line) => {
    const motion = followLine(line.box, earlier, later, sceneMotion);
    if (!motion) return false;
    line.box = moveBox(line.box, motion);
    for (const edge of line.edges?.edges ?? []) Object.assign(edge, moveBox(edge, motion));
    return true;
  });
}
