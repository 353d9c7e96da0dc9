import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { ServerContext, ServerFeature } from '../context';
import { describeErrorResponse, describeJsonResponse } from '../http/openApi';
import { createRouter } from '../http/router';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  responses: {
    200: describeJsonResponse('The database answered.', z.object({ status: z.literal('ok') })),
    503: describeErrorResponse('The database is unavailable.'),
  },
});

export function createHealthFeature({ db }: ServerContext): ServerFeature {
  const routes = createRouter();
  routes.openapi(healthRoute, async (c) => {
    await db.execute(sql`select 1`);
    return c.json({ status: 'ok' as const }, 200);
  });
  return { routes };
}
