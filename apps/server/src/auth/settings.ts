import { z } from 'zod';
import { privateKeySchema } from '../crypto/privateKeySchema';

export const authSettingsShape = {
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_HOST: z.string().optional(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  MAIL_FROM: z.string().optional(),
  GOOGLE_SIGN_IN_CLIENT_ID: z.string().optional(),
  GOOGLE_SIGN_IN_CLIENT_SECRET: z.string().optional(),
  APPLE_SIGN_IN_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema.optional(),
  APPLE_SIGN_IN_ENCRYPTION_KEY: z.hex().length(64).optional(),
};
