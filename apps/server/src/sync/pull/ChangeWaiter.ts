import type { ChangeListener } from '../ChangeListener';

/**
 * Records notifications for one long poll. It is created before the first read, so that a change
 * between the read and the wait is not missed.
 */
export class ChangeWaiter {
  private isNotified = false;
  private isClosed = false;
  private resolveWait?: () => void;
  private readonly unsubscribe: () => void;
  private readonly timeout: ReturnType<typeof setTimeout>;

  constructor(
    listener: ChangeListener,
    userId: string,
    timeoutMs: number,
    private readonly signals: AbortSignal[],
  ) {
    this.unsubscribe = listener.subscribe(userId, () => {
      this.isNotified = true;
      this.resolveWait?.();
    });
    this.timeout = setTimeout(this.close, timeoutMs);
    for (const signal of signals) signal.addEventListener('abort', this.close);
    if (signals.some((signal) => signal.aborted)) this.close();
  }

  /** Resolves to true on a notification, and to false after the timeout or an abort. */
  async waitForNotification(): Promise<boolean> {
    if (!this.isNotified && !this.isClosed) {
      await new Promise<void>((resolve) => (this.resolveWait = resolve));
    }
    this.isNotified = false;
    return !this.isClosed;
  }

  readonly close = (): void => {
    this.isClosed = true;
    this.unsubscribe();
    clearTimeout(this.timeout);
    for (const signal of this.signals) signal.removeEventListener('abort', this.close);
    this.resolveWait?.();
  };
}
