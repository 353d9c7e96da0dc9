import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@bugsnag/react-native', () => ({ isStarted: () => false }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-google-mobile-ads', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => {}) }));

jest.mock('react-native-iap', () => ({
  initConnection: async () => true,
  fetchProducts: async () => [],
  getAvailablePurchases: async () => [],
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    entries,
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: () => ({ hasPermission: false, canRequestPermission: false }),
}));
