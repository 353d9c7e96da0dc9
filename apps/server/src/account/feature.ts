import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';
import type { AuthAdapters } from '../auth/feature';
import type { RefreshTier } from '../billing/feature';

export function createAccountFeature(
  context: ServerContext,
  adapters: AuthAdapters,
  refreshTier: RefreshTier,
): ServerFeature {
  context.logger.debug({ adapters, refreshTier }, 'account has no routes');
  return { routes: createRouter() };
}
