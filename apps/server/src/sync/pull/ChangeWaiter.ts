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
    private readonly listener: ChangeListener,
    userId: string,
    timeoutMs: number,
    requestSignal: AbortSignal,
  ) {
    this.unsubscribe = listener.subscribe(userId, () => {
      this.isNotified = true;
      this.resolveWait?.();
    });
    this.timeout = setTimeout(() => this.close(), requestSignal.aborted ? 0 : timeoutMs);
    requestSignal.addEventListener('abort', () => this.close());
  }

  /** Resolves to true on a notification, and to false on timeout, disconnection or shutdown. */
  async waitForNotification(): Promise<boolean> {
    if (this.isOpen() && !this.isNotified) {
      await new Promise<void>((resolve) => (this.resolveWait = resolve));
    }
    this.isNotified = false;
    return this.isOpen();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    clearTimeout(this.timeout);
    this.resolveWait?.();
  }

  private isOpen(): boolean {
    return !this.isClosed && !this.listener.isShuttingDown;
  }
}
