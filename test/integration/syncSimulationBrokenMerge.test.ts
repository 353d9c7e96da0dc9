import { expect, test, vi } from 'vitest';
import { simulateHistories } from '../../dev/simulation/simulateHistories';

// Client and server both get this merge, so they still converge, but on the wrong values.
vi.mock('../../packages/logic/src/merge/mergeEdit', async (importOriginal) => {
  const original = await importOriginal();
  function mergeInArrivalOrder(row, update) {
    const stamps = { ...row?.stamps };
    for (const field of Object.keys(update.fields)) delete stamps[field];
    return original.mergeEdit(row && { ...row, stamps }, update);
  }
  return { ...original, mergeEdit: mergeInArrivalOrder };
});

test('the simulation fails when the merge ignores stamps', { timeout: 600_000 }, async () => {
  const simulation = simulateHistories({ seed: 1, numRuns: 100, endOnFailure: true });
  await expect(simulation).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/has the wrong|has been lost/) },
  });
});
