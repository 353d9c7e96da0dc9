import { createPublicKey, type KeyObject } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@spinehound/logic';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Clock } from '../../context';
import { ApiError } from '../../http/ApiError';

/** AdMob forbids caching its keys for longer. */
const MAX_AGE_MS = DAY_MS;
/** Refreshing early lets the cache outlast a key server outage of up to 23 hours. */
const REFRESH_AGE_MS = HOUR_MS;
const UNKNOWN_KEY_REFETCH_INTERVAL_MS = MINUTE_MS;
const FETCH_TIMEOUT_MS = 5000;

const keyListSchema = z.object({
  keys: z.array(z.object({ keyId: z.number(), pem: z.string() })).min(1),
});

async function fetchKeys(url: string): Promise<Map<string, KeyObject>> {
  const response = await fetch(url, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`ADMOB_KEYS_URL answered with status ${response.status}.`);
  const { keys } = keyListSchema.parse(await response.json());
  return new Map(keys.map(({ keyId, pem }) => [String(keyId), createPublicKey(pem)]));
}

function createUnavailableError(): ApiError {
  return new ApiError(503, 'ad_keys_unavailable', "The ad network's keys could not be fetched.");
}

/** AdMob's public keys by id. A failed or empty response never replaces the cached keys. */
export class VerifierKeyCache {
  private keys = new Map<string, KeyObject>();
  private fetchedAt = -Infinity;
  private unknownKeyFetchedAt = -Infinity;
  private pendingRefresh: Promise<boolean> | undefined;

  constructor(
    private readonly url: string,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  /** Resolves to whether the fetch succeeded. Concurrent calls share one request. */
  refresh(): Promise<boolean> {
    this.pendingRefresh ??= this.replaceKeys().finally(() => (this.pendingRefresh = undefined));
    return this.pendingRefresh;
  }

  /** Throws a 503 `ApiError` unless the cache holds, or can fetch, unexpired keys. */
  async requireKeys(): Promise<void> {
    const ageMs = this.clock.now() - this.fetchedAt;
    if (ageMs >= MAX_AGE_MS) {
      if (!(await this.refresh())) throw createUnavailableError();
    } else if (ageMs >= REFRESH_AGE_MS) {
      void this.refresh();
    }
  }

  /** An unknown `keyId` may be a rotation, so it causes a refetch, at most once a minute. */
  async findKey(keyId: string): Promise<KeyObject | undefined> {
    await this.requireKeys();
    const canRefetch =
      this.clock.now() - this.unknownKeyFetchedAt >= UNKNOWN_KEY_REFETCH_INTERVAL_MS;
    if (!this.keys.has(keyId) && canRefetch) {
      if (!(await this.refresh())) throw createUnavailableError();
      this.unknownKeyFetchedAt = this.clock.now();
    }
    return this.keys.get(keyId);
  }

  private async replaceKeys(): Promise<boolean> {
    try {
      this.keys = await fetchKeys(this.url);
      this.fetchedAt = this.clock.now();
      return true;
    } catch (error) {
      this.logger.error({ err: error }, 'ad key fetch failed');
      return false;
    }
  }
}
