import { MINUTE_MS } from '@spinehound/logic';
import { lte } from 'drizzle-orm';
import { adTickets } from '../ads/schema';
import { resetCodes } from '../auth/password/schema';
import { platformAttempts, platformGrants } from '../auth/platform/schema';
import { tokenPairs } from '../auth/tokens/schema';
import type { ServerContext } from '../context';
import { rateLimitCounters } from '../rateLimit/schema';
import { editVerdicts } from '../sync/schema';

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
