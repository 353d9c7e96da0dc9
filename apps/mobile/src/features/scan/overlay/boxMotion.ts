import type { Corners, Point } from '@spinehound/types';
import { mapCorners, measureDistance, type PreviewBox } from './previewBox';

/** Smaller corrections, in points, are not animated, so a still picture costs no drawing. */
const MIN_ANIMATED_DISTANCE = 1;

/** A box on its way from `startCorners`, where it was drawn, to `corners`, where it was measured. */
export interface BoxTransition extends PreviewBox {
  startCorners: Corners;
}

export function planTransitions(
  drawnBoxes: PreviewBox[],
  measuredBoxes: PreviewBox[],
): BoxTransition[] {
  'worklet';
  const drawnCornersById = new Map(drawnBoxes.map(({ id, corners }) => [id, corners]));
  return measuredBoxes.map((box) => ({
    ...box,
    startCorners: drawnCornersById.get(box.id) ?? box.corners,
  }));
}

export function needsAnimation(transitions: BoxTransition[]): boolean {
  'worklet';
  return transitions.some(({ startCorners, corners }) =>
    corners.some(
      (corner, index) => measureDistance(startCorners[index]!, corner) >= MIN_ANIMATED_DISTANCE,
    ),
  );
}

/** The boxes at `progress`, from 0 to 1, moved by `offset`. */
export function locateBoxes(
  transitions: BoxTransition[],
  progress: number,
  offset: Point,
): PreviewBox[] {
  'worklet';
  return transitions.map(({ id, kind, startCorners, corners }) => ({
    id,
    kind,
    corners: mapCorners(startCorners, ({ x, y }, index) => ({
      x: x + (corners[index].x - x) * progress + offset.x,
      y: y + (corners[index].y - y) * progress + offset.y,
    })),
  }));
}
