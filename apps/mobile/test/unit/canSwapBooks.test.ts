import { expect, it } from 'vitest';
import { canSwapBooks } from '../../src/features/capacity/canSwapBooks';

it.each([
  ['a bonus expiry that the device derived', 'free', true, true],
  ['a tier lapse that the server wrote', 't25', false, true],
  ['a tier lapse that the device derived', 't25', true, false],
])('after %s', (_name, storedTier, isFlaggedActive, expected) => {
  const capacity = { tier: 'free', deactivations: [{ book: { active: isFlaggedActive } }] };
  expect(canSwapBooks({ account: { tier: storedTier }, capacity })).toBe(expected);
});
