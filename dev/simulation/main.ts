import { parseArgs } from 'node:util';
import { z } from 'zod';
import { simulateHistories } from './simulateHistories';

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '5000' },
    seed: { type: 'string', default: '1' },
    shrink: { type: 'boolean', default: false },
  },
});
const positiveInteger = z.coerce.number().int().positive();
const { histories, seed } = z
  .object({ histories: positiveInteger, seed: positiveInteger })
  .parse(values);

const stepCount = await simulateHistories({
  numRuns: histories,
  seed,
  endOnFailure: !values.shrink,
});
console.log(`${histories} histories of seed ${seed}, ${stepCount} steps in all, converged.`);
