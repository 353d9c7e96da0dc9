import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected a private key in PEM format' });
    return z.NEVER;
  }
});

export const billingSettingsShape = {
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email().optional(),
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
};
