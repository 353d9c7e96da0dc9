import type { FrameBudget } from '../../src/live/FrameBudget';

/** Allows each frame a fixed number of lines, so that tests repeat. A detection counts as one. */
export class LineBudget implements FrameBudget {
  /** How much of the budget the latest frame used. */
  spentCount = 0;

  constructor(public lineCount: number) {}

  startFrame(): void {
    this.spentCount = 0;
  }

  canAfford(): boolean {
    return this.spentCount < this.lineCount;
  }

  spend(task: { run: () => Promise<void> }): Promise<void> {
    this.spentCount++;
    return task.run();
  }
}
