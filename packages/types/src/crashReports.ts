import { z } from 'zod';

export const crashReportConfigSchema = z.object({
  bugsnag: z.object({ apiKey: z.string(), notifyUrl: z.string() }).nullable(),
});
