import { formatStamp, MINUTE_MS } from '@spinehound/logic';
import { MAX_WAIT_SECONDS } from '@spinehound/types';
import { compress } from 'hono/compress';
import { requireUser } from '../auth/requireUser';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext, ServerFeature } from '../context';
import { limitConcurrentRequests } from '../http/limitConcurrentRequests';
import { limitRequestRate } from '../http/limitRequestRate';
import { createRouter } from '../http/router';
import type { RateLimit } from '../rateLimit/rateLimit';
import { ChangeListener } from './ChangeListener';
import { parseCursor } from './cursor';
import { ChangeWaiter } from './pull/ChangeWaiter';
import { pullRoute, pushRoute } from './routes';
import { SyncService } from './SyncService';

const PUSH_RATE_LIMIT: RateLimit = { name: 'sync_push', maxRequests: 6000, windowMs: MINUTE_MS };
const PULL_RATE_LIMIT: RateLimit = { name: 'sync_pull', maxRequests: 20_000, windowMs: MINUTE_MS };
const MAX_CONCURRENT_REQUESTS = 200;
const MIN_COMPRESSED_ROW_COUNT = 10;

export function createSyncFeature(context: ServerContext, refreshTier: RefreshTier): ServerFeature {
  const service = new SyncService(context, refreshTier);
  const listener = new ChangeListener(context);
  const authenticate = requireUser(context);
  const routes = createRouter();
  routes.use('/sync', authenticate, limitConcurrentRequests(MAX_CONCURRENT_REQUESTS));
  routes.post('/sync', limitRequestRate(context, PUSH_RATE_LIMIT));
  routes.get('/sync', limitRequestRate(context, PULL_RATE_LIMIT), compress());

  routes.openapi(pushRoute, async (c) => {
    return c.json(await service.pushEdits(c.var.userId, c.req.valid('json')), 200);
  });

  routes.openapi(pullRoute, async (c) => {
    const { userId } = c.var;
    const query = c.req.valid('query');
    const since = parseCursor(query.since);
    const timeoutMs = Math.min(query.wait, MAX_WAIT_SECONDS) * 1000;
    const waiter =
      timeoutMs > 0 ? new ChangeWaiter(listener, userId, timeoutMs, c.req.raw.signal) : undefined;
    try {
      let result = await service.pullPage(userId, since);
      const { accountVersion } = result.page;
      while (!result.hasChanged && (await waiter?.waitForNotification())) {
        result = await service.pullPage(userId, since);
      }
      // Revoking a token changes the account, and may have happened during the wait.
      if (result.page.accountVersion !== accountVersion) await authenticate(c, async () => {});
      // no-transform skips compression, which costs more than it saves on a small page.
      if (result.page.changes.length < MIN_COMPRESSED_ROW_COUNT) {
        c.header('Cache-Control', 'no-store, no-transform');
      }
      // Otherwise the client's next poll would reuse the connection and delay the shutdown.
      if (context.shutdownSignal.aborted) c.header('Connection', 'close');
      return c.json({ ...result.page, serverTime: formatStamp(context.clock.now()) }, 200);
    } finally {
      waiter?.close();
    }
  });

  return { routes, close: () => listener.closed };
}
