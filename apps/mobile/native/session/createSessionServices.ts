// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSingleInstanceCoordinator, systemClock } from '@spinehound/sync';
import { v4 as createUuid } from 'uuid';
import type { SessionServices } from '../../src/services/Services';
import { createNetworkMonitor } from './createNetworkMonitor';
import { keychain } from './keychain';

export function createSessionServices(apiUrl: string): SessionServices {
  return {
    syncPlatform: {
      storage: createAsyncStorage('spinehound'),
      keychain,
      coordinator: createSingleInstanceCoordinator(),
      deviceClock: systemClock,
      createUuid: () => createUuid(),
    },
    network: createNetworkMonitor(apiUrl),
  };
}
