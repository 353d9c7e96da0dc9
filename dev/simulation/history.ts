import fc from 'fast-check';

const STEP_WEIGHTS = {
  edit: 24,
  startSync: 10,
  startPoll: 4,
  completeRequest: 34,
  delayResponse: 6,
  loseRequest: 3,
  loseResponse: 3,
  repeatRequest: 3,
  killApp: 4,
  changeWallClock: 2,
  expireTokens: 1,
  backUpDatabase: 1,
  restoreDatabase: 1,
};

export type StepKind = keyof typeof STEP_WEIGHTS;

/** Each index selects, modulo their count, among the candidates that exist when the step runs. */
export interface Step {
  kind: StepKind;
  appIndex: number;
  targetIndex: number;
  variantIndex: number;
  elapsedMs: number;
}

const indexArbitrary = fc.nat({ max: 9999 });

const kindArbitrary = fc.oneof(
  ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
    arbitrary: fc.constant(kind as StepKind),
    weight,
  })),
);

const stepArbitrary = fc.record<Step>({
  kind: kindArbitrary,
  appIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  variantIndex: indexArbitrary,
  // Zero gives equal stamps.
  elapsedMs: fc.constantFrom(0, 0, 0, 1, 40, 5000),
});

export const historyArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 120, size: 'max' }));

export function selectByIndex<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}
