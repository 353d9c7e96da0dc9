import { z } from 'zod';
import { adsSettingsShape } from './ads/settings';
import { authSettingsShape } from './auth/settings';
import { billingSettingsShape } from './billing/settings';
import { crashReportSettingsShape } from './crashReports/settings';
import { sharingSettingsShape } from './sharing/settings';
import { visionSettingsShape } from './vision/settings';

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PORT: z.coerce.number().int().min(1).max(65535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    ...authSettingsShape,
    ...adsSettingsShape,
    ...billingSettingsShape,
    ...crashReportSettingsShape,
    ...sharingSettingsShape,
    ...visionSettingsShape,
  })
  .transform((settings) => ({
    ...settings,
    PUBLIC_URL: new URL(settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`).origin,
  }));

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment`. A variable set to the empty string counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
