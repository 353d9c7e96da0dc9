import { randomUUID } from 'node:crypto';
import {
  createSingleInstanceCoordinator,
  systemClock,
  type DeviceClock,
  type SyncEnvironment,
  type SyncPlatform,
} from '@spinehound/sync';
import { AppInstance } from './AppInstance';
import { MemoryStorage } from './MemoryStorage';

const KEYCHAIN_KEY = 'keychain';

/** What outlives a run of the app. Instances that run together share it, as browser tabs do. */
export class MemoryDevice {
  readonly storedValues = new Map<string, string>();
  isStorageFull = false;
  private readonly coordinator = createSingleInstanceCoordinator();

  constructor(
    private readonly deviceClock: DeviceClock = systemClock,
    private readonly createUuid: () => string = randomUUID,
  ) {}

  createPlatform(beforeWrite?: () => void): SyncPlatform {
    const { coordinator, deviceClock, createUuid } = this;
    const storage = new MemoryStorage(this.storedValues, () => {
      beforeWrite?.();
      if (this.isStorageFull) throw new Error('The storage is full.');
    });
    const keychain = {
      readSecret: () => storage.getItem(KEYCHAIN_KEY),
      writeSecret: (secret: string) => storage.setMany({ [KEYCHAIN_KEY]: secret }),
      deleteSecret: () => storage.removeMany([KEYCHAIN_KEY]),
    };
    return { storage, keychain, coordinator, deviceClock, createUuid };
  }

  /** Starts the app and loads its stored session. The sync loop is not started. */
  async launchApp(httpConfig: SyncEnvironment['httpConfig']): Promise<AppInstance> {
    const app = new AppInstance(this, httpConfig);
    await app.manager.loadStoredSession();
    return app;
  }
}
