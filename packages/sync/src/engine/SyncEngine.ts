import { EPOCH_CHANGED_CODE, MAX_EDITS_PER_BATCH, type Account } from '@spinehound/types';
import { Mutex } from 'async-mutex';
import { getApiErrorCode } from '../api/errors';
import type { SyncApi } from '../api/SyncApi';
import type { Replica } from '../replica/Replica';
import { planEpochRecovery } from './planRecovery';
import { planRejections } from './planRejections';

// Below the 30 s idle timeout of common proxies and mobile carriers.
const LONG_POLL_SECONDS = 25;

/** The sync protocol, without timers. Every method can fail or be interrupted and then repeated. */
export class SyncEngine {
  private readonly mutex = new Mutex();

  constructor(
    private readonly replica: Replica,
    private readonly api: SyncApi,
    private readonly createUuid: () => string,
  ) {}

  /** Empties the queue, and pulls even if it is empty already. */
  async synchronize(signal?: AbortSignal): Promise<void> {
    const batchCount = await this.pushPendingEdits(signal);
    if (batchCount === 0) await this.pullChanges(0, signal);
  }

  /** Empties the queue. Resolves to the number of batches, each of which ends with a pull. */
  pushPendingEdits(signal?: AbortSignal): Promise<number> {
    return this.mutex.runExclusive(async () => {
      let batchCount = 0;
      for (; this.replica.edits.size > 0; batchCount += 1) await this.pushBatch(signal);
      return batchCount;
    });
  }

  /** Runs one long poll. It holds no mutex, so edits are pushed while it waits. */
  waitForChanges(signal?: AbortSignal): Promise<void> {
    return this.pullChanges(LONG_POLL_SECONDS, signal);
  }

  async refreshAccount(signal?: AbortSignal): Promise<Account> {
    const previousTime = this.replica.metadata.account.serverTime;
    const account = await this.api.fetchAccount(signal);
    await this.replica.update(() => {
      const storedTime = this.replica.metadata.account.serverTime;
      const isSuperseded = storedTime !== previousTime && storedTime > account.serverTime;
      return isSuperseded ? undefined : { metadata: { account } };
    });
    return this.replica.metadata.account;
  }

  private async pushBatch(signal?: AbortSignal): Promise<void> {
    const { replica } = this;
    const { cursor, epochChangeCount } = replica.metadata;
    // A push needs a cursor, so that the server can report a restore before it judges any edit.
    if (cursor === null) return this.pullChanges(0, signal);

    const edits = replica.edits.listItems().slice(0, MAX_EDITS_PER_BATCH);
    const request = this.api.sendEdits(edits, cursor, signal);
    const { rejected } = await this.recoverOnEpochChange(request);
    if (rejected.length > 0) await replica.update(() => planRejections(replica, rejected));

    // The edits stay pending until this pull has delivered their result, or the view would revert.
    await this.pullChanges(0, signal);
    await replica.update(() =>
      replica.metadata.epochChangeCount === epochChangeCount
        ? { edits: { removeKeys: edits.map((edit) => edit.id) } }
        : undefined,
    );
  }

  private async pullChanges(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    let isUpToDate = await this.pullPage(waitSeconds, signal);
    while (!isUpToDate) isUpToDate = await this.pullPage(0, signal);
  }

  /** Resolves to whether the replica now holds everything that the server had. */
  private async pullPage(waitSeconds: number, signal?: AbortSignal): Promise<boolean> {
    const { replica } = this;
    const since = replica.metadata.cursor;
    const request = this.api.fetchPage(since, waitSeconds, signal);
    const { cursor, more, changes, accountVersion } = await this.recoverOnEpochChange(request);

    // The account comes first, or a book that a new bonus activated would seem to exceed capacity.
    if (accountVersion !== replica.metadata.accountVersion) await this.refreshAccount(signal);

    await replica.update(() => {
      // If a concurrent pull has moved the cursor, this page may be older than the stored rows.
      if (replica.metadata.cursor !== since || cursor === since) return undefined;
      const hasSynced = replica.metadata.hasSynced || !more;
      return { rows: { put: changes }, metadata: { cursor, accountVersion, hasSynced } };
    });
    return !more && replica.metadata.cursor === cursor;
  }

  /** On a changed epoch, prepares the replica for the next attempt. The error still propagates. */
  private async recoverOnEpochChange<Response>(request: Promise<Response>): Promise<Response> {
    const { replica, createUuid } = this;
    const { epochChangeCount } = replica.metadata;
    try {
      return await request;
    } catch (error) {
      if (getApiErrorCode(error) === EPOCH_CHANGED_CODE) {
        await replica.update(() => {
          const hasRecovered = replica.metadata.epochChangeCount !== epochChangeCount;
          return hasRecovered ? undefined : planEpochRecovery(replica, createUuid);
        });
      }
      throw error;
    }
  }
}
