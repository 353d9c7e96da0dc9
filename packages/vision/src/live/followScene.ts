import { findCutEnds } from '../lines/frameBorder';
import type { TextLine } from '../lines/textLine';
import type { Scene } from '../Scene';
import { followLine } from './followLine';
import { moveBox, type Motion } from './motion';
import type { Thumbnail } from './thumbnail';

/** Lines that no spine uses are dropped after this many frames, which bounds the scene's size. */
const MAX_UNUSED_AGE = 24;

/**
 * Moves the scene's spines and lines to a later frame, and drops the lines that are gone. Returns
 * whether the rest of a cut line has come into view, and so needs detecting.
 */
export function followScene(
  scene: Scene,
  earlier: Thumbnail,
  later: Thumbnail,
  sceneMotion: Motion,
): boolean {
  for (const spine of scene.spines) spine.box = moveBox(spine.box, sceneMotion);
  const spineLines = new Set(scene.spines.flatMap(({ lines }) => lines));
  const isUsed = (line: TextLine) =>
    spineLines.has(line) || (line.matchState === 'matched' && line.readings.length > 0);

  let hasRevealedText = false;
  scene.lineSet.retainLines((line) => {
    line.age++;
    if (line.age > MAX_UNUSED_AGE && !isUsed(line)) return false;
    const followed = followLine(line.box, earlier.fine, later.fine, sceneMotion);
    if (!followed) return false;
    line.maxPriority = Infinity;
    line.drift += followed.mismatch;
    line.box = moveBox(line.box, followed.motion);
    for (const edge of line.edges?.edges ?? []) Object.assign(edge, moveBox(edge, followed.motion));

    const isRevealed =
      line.cutEnds.length > 0 && findCutEnds(line.box, later.frameSize).length === 0;
    hasRevealedText ||= isRevealed && line.matchState !== 'normal';
    return !isRevealed || line.matchState === 'normal';
  });
  return hasRevealedText;
}
