import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected a SHA-256 fingerprint such as 14:6D:…:E5');

export const sharingSettingsShape = {
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
};
