import { describe, expect, it } from 'vitest';
import { FRAME_INTERVAL_MS } from '../src';
import { TimeBudget } from '../src/live/FrameBudget';

/** Fills one frame with lines that each advance a simulated clock by `lineMs`. */
async function fillFrame(lineMs: number): Promise<number> {
  let clockMs = 0;
  const budget = new TimeBudget(() => clockMs);
  const task = {
    kind: 'recognition' as const,
    pixelCount: 8000,
    priority: 1,
    run: async () => void (clockMs += lineMs),
  };
  budget.startFrame();
  while (budget.canAfford(task)) await budget.spend(task);
  return clockMs;
}

describe.each([5, 40, 90])('TimeBudget, on a device that reads a line in %i ms', (lineMs) => {
  it('ends before the next frame', async () => {
    expect(await fillFrame(lineMs)).toBeLessThan(FRAME_INTERVAL_MS);
  });

  it('uses most of the frame', async () => {
    expect(await fillFrame(lineMs)).toBeGreaterThan(FRAME_INTERVAL_MS * 0.6);
  });
});
