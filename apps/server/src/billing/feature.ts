import type { ServerContext, ServerFeature } from '../context';
import { createRouter } from '../http/router';

export interface BillingAdapters {
  stores?: unknown;
}

/** Asks the store about a tier that has reached its expiry. Never rejects for a store failure. */
export type RefreshTier = (userId: string) => Promise<void>;

export function createBillingFeature(
  context: ServerContext,
  adapters: BillingAdapters,
): ServerFeature & { refreshTier: RefreshTier } {
  context.logger.debug({ adapters }, 'billing has no routes');
  return { routes: createRouter(), refreshTier: () => Promise.resolve() };
}
