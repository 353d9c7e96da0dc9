import { z } from 'zod';
import { privateKeySchema } from '../crypto/privateKeySchema';

export const billingSettingsShape = {
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email().optional(),
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
};
