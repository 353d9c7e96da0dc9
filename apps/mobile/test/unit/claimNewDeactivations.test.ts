import { randomUUID } from 'node:crypto';
import { MAX_ROWS_PER_ACCOUNT } from '@spinehound/types';
import { beforeEach, expect, it } from 'vitest';
import { claimNewDeactivations } from '../../src/features/capacity/claimNewDeactivations';

const values = new Map<string, string>();
const storage = {
  readValue: async (key) => values.get(key) ?? null,
  writeValue: async (key, value) => void values.set(key, value),
};

function createDeactivation(id = randomUUID(), stamp = '2027-01-01T00:00:00.001Z') {
  return { key: `${id}@${stamp}`, book: { id } };
}

const deactivation = createDeactivation();

beforeEach(() => values.clear());

it('writes nothing while there are no deactivations', async () => {
  await claimNewDeactivations(storage, []);
  expect(values.size).toBe(0);
});

it('returns a deactivation to only one of two concurrent calls', async () => {
  const results = await Promise.all([
    claimNewDeactivations(storage, [deactivation]),
    claimNewDeactivations(storage, [deactivation]),
  ]);
  expect(results).toEqual([[deactivation], []]);
});

it('returns a later deactivation of the same book', async () => {
  const laterDeactivation = createDeactivation(deactivation.book.id, '2027-01-02T00:00:00.001Z');
  await claimNewDeactivations(storage, [deactivation]);
  expect(await claimNewDeactivations(storage, [laterDeactivation])).toEqual([laterDeactivation]);
});

it('keeps every stored value under 1 MB for the largest account', async () => {
  const deactivations = Array.from({ length: MAX_ROWS_PER_ACCOUNT }, () => createDeactivation());
  await claimNewDeactivations(storage, deactivations);
  expect(Math.max(...[...values.values()].map((value) => value.length))).toBeLessThan(1_000_000);
});
