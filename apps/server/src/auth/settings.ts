import { z } from 'zod';

export const authSettingsShape = {
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_HOST: z.string().optional(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  MAIL_FROM: z.string().optional(),
};
