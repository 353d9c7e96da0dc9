import { classifySyncFailure, type SyncFailure } from '../api/errors';
import type { SyncEngine } from './SyncEngine';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type SyncOperations = Pick<SyncEngine, keyof SyncEngine>;

/** The jitter spreads out the devices that one server restart disconnects together. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Decides when the engine runs: a full sync, then long polls, with backoff after a failure. */
export class SyncLoop {
  failure: SyncFailure | null = null;
  /** True until the first attempt after `start` or `retryNow` has succeeded or failed. */
  isCatchingUp = true;

  private attempt: AbortController | undefined;
  private poll: AbortController | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private shouldPoll = false;

  constructor(
    private readonly engine: SyncOperations,
    private readonly onProgress: () => void,
  ) {}

  start(): void {
    this.shouldPoll = true;
    this.retryNow();
  }

  /** Abandons the requests in flight, which may hang on a network that the device has left. */
  retryNow(): void {
    this.failureCount = 0;
    this.isCatchingUp = true;
    void this.runAttempt();
    this.onProgress();
  }

  requestPush(): void {
    if (this.attempt) void this.runPush(this.attempt.signal);
    else if (this.retryTimer) void this.runAttempt();
  }

  /** Pending edits are still pushed. */
  stopPolling(): void {
    this.shouldPoll = false;
    this.poll?.abort();
  }

  stop(): void {
    this.attempt?.abort();
    this.poll?.abort();
    clearTimeout(this.retryTimer);
    this.attempt = this.retryTimer = undefined;
  }

  private async runAttempt(): Promise<void> {
    this.stop();
    const { signal } = (this.attempt = new AbortController());
    try {
      // Retries come from many devices at once, and their pull reports a changed account anyway.
      if (this.isCatchingUp) await this.engine.refreshAccount(signal);
      await this.engine.synchronize(signal);
    } catch (error) {
      this.handleFailure(error, signal);
    }
    if (signal.aborted) return;
    this.failureCount = 0;
    this.reportOutcome(null);
    if (this.shouldPoll) await this.runPolls();
  }

  private async runPush(signal: AbortSignal): Promise<void> {
    try {
      await this.engine.pushPendingEdits(signal);
    } catch (error) {
      this.handleFailure(error, signal);
    }
  }

  private async runPolls(): Promise<void> {
    const { signal } = (this.poll = new AbortController());
    try {
      while (!signal.aborted) {
        await this.engine.waitForChanges(signal);
        if (signal.aborted) return;
        // Even an empty response can move the clock past an expiry.
        this.onProgress();
        // Another tab may have closed before it pushed its edits.
        this.requestPush();
      }
    } catch {
      // Idle connections are dropped routinely, so only a failure of the retry is reported.
      if (!signal.aborted) this.scheduleRetry();
    }
  }

  private handleFailure(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return;
    this.scheduleRetry();
    this.reportOutcome(classifySyncFailure(error));
  }

  private scheduleRetry(): void {
    this.stop();
    this.retryTimer = setTimeout(() => void this.runAttempt(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private reportOutcome(failure: SyncFailure | null): void {
    this.failure = failure;
    this.isCatchingUp = false;
    this.onProgress();
  }
}
