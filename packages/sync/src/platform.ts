import type { CreateAxiosDefaults } from 'axios';

/** The part of async-storage that sync uses. `setMany` and `removeMany` must be atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret string. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** Coordinates the app instances that share one storage, such as browser tabs. */
export interface InstanceCoordinator {
  runExclusive<Result>(lockName: string, operation: () => Promise<Result>): Promise<Result>;
  /** Tells the other instances that the storage or the keychain has changed. */
  notifyOthers(): void;
  subscribe(listener: () => void): () => void;
}

export interface DeviceClock {
  /** Milliseconds since the Unix epoch, as the user has set them. */
  getWallTimeMs(): number;
  /** Never decreases, but may stand still while the device sleeps. */
  getMonotonicMs(): number;
}

export interface SyncPlatform {
  storage: KeyValueStorage;
  keychain: Keychain;
  coordinator: InstanceCoordinator;
  deviceClock: DeviceClock;
  createUuid: () => string;
}

export interface SyncEnvironment extends SyncPlatform {
  httpConfig: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
}

export const systemClock: DeviceClock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};

// Hermes, browsers and Node all provide it, but React Native's types do not declare it.
declare const performance: { now(): number };
