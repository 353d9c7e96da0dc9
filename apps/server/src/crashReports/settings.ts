import { z } from 'zod';

export const crashReportSettingsShape = {
  BUGSNAG_API_KEY: z
    .string()
    .regex(/^[0-9a-f]{32}$/, 'Expected 32 hexadecimal digits')
    .optional(),
  BUGSNAG_NOTIFY_URL: z.url().default('https://notify.bugsnag.com'),
};
