import { DAY_MS, getNextExpiryMs } from '@spinehound/logic';
import type { Account, RowChange } from '@spinehound/types';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SyncFailure } from '../api/errors';
import { SyncApi } from '../api/SyncApi';
import { createEdits } from '../engine/createEdits';
import { planAccountRecovery } from '../engine/planRecovery';
import { SyncEngine } from '../engine/SyncEngine';
import { SyncLoop } from '../engine/SyncLoop';
import type { Rejection } from '../replica/format';
import type { Replica } from '../replica/Replica';
import type { VisibleRows } from '../replica/RowView';
import { reuseIfEqual } from '../reuseIfEqual';
import type { ClockAnchor, ServerClock } from '../ServerClock';
import { deriveCapacity, type CapacityState } from './deriveCapacity';

// setTimeout overflows after 24.8 days, and a subscription lasts longer.
const MAX_TIMER_DELAY_MS = DAY_MS;

export interface SyncStatus {
  pendingEditCount: number;
  /** Whether this device has ever received the whole account. */
  hasSynced: boolean;
  /** Whether the first sync after a start, resume or reconnection is still running. */
  isCatchingUp: boolean;
  failure: SyncFailure | null;
  rejections: readonly Rejection[];
}

export interface SessionState extends VisibleRows {
  account: Account;
  capacity: CapacityState;
  syncStatus: SyncStatus;
}

/** The stores and the sync loop of the signed-in account. The loop starts with `resume`. */
export class Session {
  readonly accountId: string;
  readonly clock: ServerClock;
  readonly engine: SyncEngine;
  readonly state: StoreApi<SessionState>;
  private readonly loop: SyncLoop;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private suspensionAnchor: ClockAnchor | undefined;
  private isDisposed = false;

  constructor(
    private readonly replica: Replica,
    readonly api: AxiosInstance,
    readonly createId: () => string,
  ) {
    this.accountId = replica.metadata.account.id;
    this.clock = replica.clock;
    this.engine = new SyncEngine(replica, new SyncApi(api, this.clock), createId);
    this.loop = new SyncLoop(this.engine, () => this.publishState());
    this.state = createStore(() => this.deriveState());
    replica.onChange = () => this.publishState();
    this.scheduleExpiry(this.clock.now());
  }

  /** Resolves once all of `changes` are durable on the device. If it rejects, none is saved. */
  readonly saveChanges = async (changes: readonly RowChange[]): Promise<void> => {
    const { replica, createId } = this;
    await replica.update(() => ({ edits: { put: createEdits(replica, changes, createId) } }));
    this.loop.requestPush();
  };

  /** Resolves once the server has every pending edit and the device has the server's rows. */
  readonly flush = (): Promise<void> => this.engine.synchronize();

  readonly refreshAccount = (): Promise<Account> => this.engine.refreshAccount();

  readonly dismissRejections = (editIds: readonly string[]): Promise<void> =>
    this.replica.update(() => ({ rejections: { removeKeys: editIds } }));

  /** Reads a small value that belongs to this account on this device. Signing out wipes it. */
  readonly readValue = (key: string): Promise<string | null> => this.replica.storage.readValue(key);

  readonly writeValue = (key: string, value: string): Promise<void> => {
    const { storage } = this.replica;
    return storage.runExclusive(() => storage.writeValue(key, value));
  };

  /** Syncs now, without waiting for the backoff. */
  readonly retrySync = (): void => {
    if (!this.isDisposed) this.loop.retryNow();
  };

  /** Call when the app starts or returns to the foreground. */
  resume(): void {
    if (this.isDisposed) return;
    if (this.suspensionAnchor) this.clock.advanceByWallGap(this.suspensionAnchor);
    this.suspensionAnchor = undefined;
    this.loop.start();
    this.storeClockAnchor();
  }

  /** Call when the app leaves the foreground. */
  suspend(): void {
    if (this.isDisposed) return;
    this.suspensionAnchor ??= this.clock.createAnchor();
    this.loop.stopPolling();
    this.storeClockAnchor();
  }

  /** Resolves once the rows, edits and rejections of `source` are durable in this account. */
  async importReplica(source: Replica): Promise<void> {
    await this.replica.update(() => planAccountRecovery(source, this.createId));
    this.loop.requestPush();
  }

  /** Loads what another instance of the app wrote. */
  refreshFromStorage(): Promise<void> {
    return this.replica.refresh();
  }

  dispose(): void {
    this.isDisposed = true;
    this.loop.stop();
    clearTimeout(this.expiryTimer);
  }

  private storeClockAnchor(): void {
    // Every write stores a new anchor. If this one fails, the previous anchor remains usable.
    this.replica.update(() => ({})).catch(() => {});
  }

  private publishState(): void {
    if (this.isDisposed) return;
    this.scheduleExpiry(this.clock.now());
    this.state.setState((previous) => this.deriveState(previous));
  }

  private scheduleExpiry(nowMs: number): void {
    clearTimeout(this.expiryTimer);
    const delayMs = getNextExpiryMs(this.replica.metadata.account, nowMs) - nowMs;
    if (delayMs === Infinity) return;
    this.expiryTimer = setTimeout(() => this.publishState(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  private deriveState(previous?: SessionState): SessionState {
    const { metadata, view, edits, rejections } = this.replica;
    const { account, hasSynced } = metadata;
    const { wantedBooks } = view.visibleRows;
    const syncStatus = {
      pendingEditCount: edits.size,
      hasSynced,
      isCatchingUp: this.loop.isCatchingUp,
      failure: this.loop.failure,
      rejections: reuseIfEqual(previous?.syncStatus.rejections, rejections.listItems()),
    };
    return {
      ...view.visibleRows,
      account,
      capacity: deriveCapacity(account, wantedBooks, this.clock.now(), previous?.capacity),
      syncStatus:
        previous && shallow(previous.syncStatus, syncStatus) ? previous.syncStatus : syncStatus,
    };
  }
}
