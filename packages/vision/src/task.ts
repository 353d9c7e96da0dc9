import type { Crop } from './graphs/samplingGrid';

/** One run of a network, whose duration is proportional to its input. */
export interface Task {
  kind: 'detection' | 'recognition';
  pixelCount: number;
  /** About 1 for a large unread line, and less for what is less likely to reveal a title. */
  priority: number;
  run: () => Promise<void>;
}

/** How long the recognizer takes for a pixel, relative to the detector. */
const RECOGNITION_COST = 7;

export function createRecognitionTask(
  { cells, cellSize }: Crop,
  priority: number,
  run: Task['run'],
): Task {
  return {
    kind: 'recognition',
    pixelCount: cells.length * cellSize.width * cellSize.height,
    priority,
    run,
  };
}

/** Returns the duration of `task` in units of the detector's time for one pixel. */
export function getCost({ kind, pixelCount }: Task): number {
  return pixelCount * (kind === 'recognition' ? RECOGNITION_COST : 1);
}
