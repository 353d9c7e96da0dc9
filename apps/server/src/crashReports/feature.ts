import { createRoute } from '@hono/zod-openapi';
import { crashReportConfigSchema } from '@spinehound/types';
import type { ServerContext, ServerFeature } from '../context';
import { describeJsonResponse } from '../http/openApi';
import { createRouter } from '../http/router';

const configRoute = createRoute({
  method: 'get',
  path: '/crash-reports/config',
  summary: 'Get the crash reporting settings of the web app',
  responses: {
    200: describeJsonResponse('`bugsnag` is null when reporting is off.', crashReportConfigSchema),
  },
});

export function createCrashReportsFeature({ settings }: ServerContext): ServerFeature {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notifyUrl } = settings;
  const routes = createRouter();
  routes.openapi(configRoute, (c) => c.json({ bugsnag: apiKey ? { apiKey, notifyUrl } : null }));
  return { routes };
}
