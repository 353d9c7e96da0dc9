import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { computeSha256 } from '../crypto/secrets';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { rateLimitCounters as counters } from './schema';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMs: number;
}

/**
 * Counts one request in a fixed window, and throws 429 past `limit.maxRequests`. `subject` is
 * exactly a user id, an e-mail address or a client address, so that account deletion finds it.
 */
export async function enforceRateLimit(
  { db, clock }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const isExpired = lte(counters.expiresAt, new Date(now));
  const [counter] = await db
    .insert(counters)
    .values({
      subjectHash: computeSha256(subject),
      name: limit.name,
      requestCount: 1,
      expiresAt: new Date(now + limit.windowMs),
    })
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.name],
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${counters.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning();

  if (counter && counter.requestCount > limit.maxRequests) {
    const retrySeconds = Math.ceil((counter.expiresAt.getTime() - now) / 1000);
    const message = `Rate limit ${limit.name} exceeded. Retry in ${retrySeconds} s.`;
    throw new ApiError(429, 'rate_limited', message, { 'Retry-After': String(retrySeconds) });
  }
}

export async function resetRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await transaction
    .delete(counters)
    .where(and(eq(counters.subjectHash, computeSha256(subject)), eq(counters.name, limit.name)));
}

export async function deleteRateLimitCounters(
  transaction: Transaction,
  subjects: string[],
): Promise<void> {
  await transaction
    .delete(counters)
    .where(inArray(counters.subjectHash, subjects.map(computeSha256)));
}
