import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import type { RefreshTier } from '../billing/feature';

export function createSyncFeature(context: ServerContext, refreshTier: RefreshTier): ServerFeature {
  context.logger.debug({ refreshTier }, 'sync has no routes');
  return { routes: createRouter() };
}
