import type { SyncPlatform } from '@spinehound/sync';

export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Calls `listener` when the device goes online or offline, or moves to another network. */
  subscribe: (listener: () => void) => () => void;
}

export interface SessionServices {
  syncPlatform: SyncPlatform;
  network: NetworkMonitor;
}
