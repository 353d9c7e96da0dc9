import { expect, test } from 'vitest';
import { simulateHistories } from '../../dev/simulation/simulateHistories';

test(
  '100 seeded histories converge on the last write of each field',
  { timeout: 600_000 },
  async () => {
    const stepCount = await simulateHistories({ seed: 1, numRuns: 100, endOnFailure: true });
    expect(stepCount).toBeGreaterThan(5000);
  },
);
