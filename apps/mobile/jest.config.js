const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@iconify-icons',
  'ensure-string',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [`<rootDir>/test/phone/${testMatch}`],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // The first test of a cold run also compiles React Native.
  testTimeout: 180_000,
  projects: [createProject('ios', '**/*.test.ts?(x)'), createProject('android', 'app/*.test.tsx')],
};
