// Hermes, browsers and Node all have this global, but React Native's types omit it.
declare const performance: { now(): number };

/** One run of a network, whose cost is proportional to its input. */
export interface Work {
  kind: 'detection' | 'recognition';
  pixelCount: number;
}

/** Decides how much work a live frame gets. */
export interface FrameBudget {
  startFrame(): void;
  canAfford(work: Work): boolean;
  spend(work: Work, run: () => Promise<void>): Promise<void>;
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

  canAfford(work: Work): boolean {
    const { durationMs, pixelCount } = this.history[work.kind];
    return this.getTimeMs() + (durationMs * work.pixelCount) / pixelCount <= this.deadline;
  }

  async spend(work: Work, run: () => Promise<void>): Promise<void> {
    const startTime = this.getTimeMs();
    await run();
    const { durationMs, pixelCount } = this.history[work.kind];
    this.history[work.kind] = {
      durationMs: durationMs * HISTORY_WEIGHT + this.getTimeMs() - startTime,
      pixelCount: pixelCount * HISTORY_WEIGHT + work.pixelCount,
    };
  }
}
