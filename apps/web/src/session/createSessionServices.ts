import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SessionServices } from '@spinehound/mobile/Services';
import { systemClock, type Keychain } from '@spinehound/sync';
import { createTabCoordinator } from './createTabCoordinator';
import { networkMonitor } from './networkMonitor';

const CREDENTIALS_KEY = 'credentials';

export function createSessionServices(): SessionServices {
  const storage = createAsyncStorage('spinehound');
  // IndexedDB and not localStorage, whose writes reach other tabs late, even under a lock.
  const keychain: Keychain = {
    readSecret: () => storage.getItem(CREDENTIALS_KEY),
    writeSecret: (secret) => storage.setItem(CREDENTIALS_KEY, secret),
    deleteSecret: () => storage.removeItem(CREDENTIALS_KEY),
  };
  return {
    syncPlatform: {
      storage,
      keychain,
      coordinator: createTabCoordinator(),
      deviceClock: systemClock,
      createUuid: () => crypto.randomUUID(),
    },
    network: networkMonitor,
  };
}
