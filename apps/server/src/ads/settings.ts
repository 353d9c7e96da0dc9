import { z } from 'zod';

const adUnitSchema = z
  .string()
  .trim()
  .regex(/^ca-app-pub-\d+\/\d+$/, 'Expected ad unit ids of the form ca-app-pub-…/…');

export const adsSettingsShape = {
  ADMOB_REWARD_UNITS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(adUnitSchema))
    .default([]),
  ADMOB_KEYS_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://www.gstatic.com/admob/reward/verifier-keys.json'),
};
