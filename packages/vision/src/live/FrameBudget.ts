import type { Task } from '../task';

// Hermes, browsers and Node all have this global, but React Native's types omit it.
declare const performance: { now(): number };

/** Decides how much work a live frame gets. */
export interface FrameBudget {
  startFrame(): void;
  canAfford(task: Task): boolean;
  spend(task: Task): Promise<void>;
}

/** Leaves a part of the 250 ms between frames for capturing, grouping and matching. */
const FRAME_BUDGET_MS = 205;
/** The weight that earlier measurements keep after each new one. */
const HISTORY_WEIGHT = 0.7;

/** Fits the work to the measured speed of the device. */
export class TimeBudget implements FrameBudget {
  private deadline = 0;
  private readonly history = {
    detection: { durationMs: 0, pixelCount: 1 },
    recognition: { durationMs: 0, pixelCount: 1 },
  };

  constructor(private readonly getTimeMs: () => number = () => performance.now()) {}

  startFrame(): void {
    this.deadline = this.getTimeMs() + FRAME_BUDGET_MS;
  }

  canAfford(task: Task): boolean {
    const { durationMs, pixelCount } = this.history[task.kind];
    return this.getTimeMs() + (durationMs * task.pixelCount) / pixelCount <= this.deadline;
  }

  async spend(task: Task): Promise<void> {
    const startTime = this.getTimeMs();
    await task.run();
    const { durationMs, pixelCount } = this.history[task.kind];
    this.history[task.kind] = {
      durationMs: durationMs * HISTORY_WEIGHT + this.getTimeMs() - startTime,
      pixelCount: pixelCount * HISTORY_WEIGHT + task.pixelCount,
    };
  }
}
