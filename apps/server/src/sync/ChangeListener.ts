import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { ServerContext } from '../context';
import { getConnectionConfig } from '../db/database';

/** The payload of a notification on this channel is a user id. */
export const CHANGE_CHANNEL = 'account_changed';

const RECONNECT_DELAY_MS = 500;

/** Relays PostgreSQL notifications to all long polls of this process over one connection. */
export class ChangeListener {
  /** Resolves when the connection has closed, after shutdown begins. */
  readonly closed: Promise<void>;
  private readonly emitter = new EventEmitter().setMaxListeners(Infinity);

  constructor(private readonly context: ServerContext) {
    this.closed = this.listenUntilShutdown();
    // One listener for all polls, because adding to an AbortSignal is linear in its listeners.
    context.shutdownSignal.addEventListener('abort', () => this.notifyAll());
  }

  get isShuttingDown(): boolean {
    return this.context.shutdownSignal.aborted;
  }

  /** Calls `listener` when the user's data may have changed, and at shutdown. */
  subscribe(userId: string, listener: () => void): () => void {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  }

  private notifyAll(): void {
    for (const userId of this.emitter.eventNames()) this.emitter.emit(userId);
  }

  private async listenUntilShutdown(): Promise<void> {
    const { shutdownSignal, logger } = this.context;
    while (!shutdownSignal.aborted) {
      try {
        await this.listenUntilDisconnect();
      } catch (error) {
        if (shutdownSignal.aborted) return;
        logger.warn({ reason: String(error) }, 'change listener disconnected');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  private async listenUntilDisconnect(): Promise<void> {
    const client = new pg.Client(getConnectionConfig(this.context.settings));
    // An 'error' event without a listener ends the process. The awaits below report the error.
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => this.emitter.emit(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while there was no connection are lost.
      this.notifyAll();
      await once(client, 'end', { signal: this.context.shutdownSignal });
    } finally {
      await client.end();
    }
  }
}
