import { lte } from 'drizzle-orm';
import { adTickets } from '../ads/schema';
import type { ServerContext } from '../context';
import { rateLimitCounters } from '../rateLimit/schema';
import { editVerdicts } from '../sync/schema';
import { MINUTE_MS } from './durations';
import { resetCodes } from './password/schema';
import { platformAttempts, platformGrants } from './platform/schema';
import { tokenPairs } from './tokens/schema';

const PURGE_INTERVAL_MS = 15 * MINUTE_MS;

const EXPIRING_TABLES = [
  adTickets,
  editVerdicts,
  platformAttempts,
  platformGrants,
  rateLimitCounters,
  resetCodes,
  tokenPairs,
];

export async function purgeExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.now());
  for (const table of EXPIRING_TABLES) await db.delete(table).where(lte(table.expiresAt, now));
}

/** Purges until shutdown. Several servers can do so at once, since deleting is idempotent. */
export function schedulePurge(context: ServerContext): void {
  const timer = setInterval(() => {
    purgeExpiredRows(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'purging expired rows failed');
    });
  }, PURGE_INTERVAL_MS).unref();
  context.shutdownSignal.addEventListener('abort', () => clearInterval(timer));
}
