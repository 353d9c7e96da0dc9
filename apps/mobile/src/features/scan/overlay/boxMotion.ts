import type { Corners, Point } from '@spinehound/types';
import { mapCorners, measureDistance, type PreviewBox } from './previewBox';

/** A box closes the gap between its drawn and its measured position over this time. */
export const CORRECTION_DURATION_MS = 160;
/** A velocity says little about where a hand-held camera points later than this after the frame. */
export const MAX_PREDICTION_MS = 900;
/** Smaller movements, in points, are not animated, so a still picture costs no drawing. */
const MIN_ANIMATED_DISTANCE = 1;

/** Where the reader saw the spines, `ageMs` ago. */
export interface BoxMeasurement {
  boxes: PreviewBox[];
  /** Points per second. */
  velocity: Point;
  ageMs: number;
}

/** The movement of the boxes from one measurement until the next. */
export interface BoxMotion extends BoxMeasurement {
  /** `errors` are the drawn corners less the predicted ones, when the motion starts. */
  boxes: (PreviewBox & { errors: Corners })[];
  durationMs: number;
}

const ORIGIN = { x: 0, y: 0 };

export const NO_MOTION: BoxMotion = { boxes: [], velocity: ORIGIN, ageMs: 0, durationMs: 0 };

function predictPosition(point: Point, velocity: Point, ageMs: number): Point {
  'worklet';
  const seconds = Math.min(ageMs, MAX_PREDICTION_MS) / 1000;
  return { x: point.x + velocity.x * seconds, y: point.y + velocity.y * seconds };
}

/** Plans a motion that starts at `drawnBoxes` and converges on the path that `measurement` predicts. */
export function planMotion(drawnBoxes: PreviewBox[], measurement: BoxMeasurement): BoxMotion {
  'worklet';
  const { velocity, ageMs } = measurement;
  const drawnCornersById = new Map(drawnBoxes.map(({ id, corners }) => [id, corners]));
  const boxes = measurement.boxes.map((box) => {
    const errors = mapCorners(box.corners, (corner, index) => {
      const predicted = predictPosition(corner, velocity, ageMs);
      const drawn = drawnCornersById.get(box.id)?.[index] ?? predicted;
      return { x: drawn.x - predicted.x, y: drawn.y - predicted.y };
    });
    return { ...box, errors };
  });
  const isStill = boxes
    .flatMap(({ errors }) => [velocity, ...errors])
    .every((vector) => measureDistance(ORIGIN, vector) < MIN_ANIMATED_DISTANCE);
  return { boxes, velocity, ageMs, durationMs: isStill ? 0 : MAX_PREDICTION_MS };
}

export function locateBoxes(motion: BoxMotion, elapsedMs: number): PreviewBox[] {
  'worklet';
  const errorWeight = Math.max(0, 1 - elapsedMs / CORRECTION_DURATION_MS);
  return motion.boxes.map(({ id, kind, corners, errors }) => ({
    id,
    kind,
    corners: mapCorners(corners, (corner, index) => {
      const { x, y } = predictPosition(corner, motion.velocity, motion.ageMs + elapsedMs);
      return { x: x + errors[index].x * errorWeight, y: y + errors[index].y * errorWeight };
    }),
  }));
}
