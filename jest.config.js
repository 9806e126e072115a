const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  '@react-navigation',
  '@?expo',
  '@exodus/bytes',
  '@shopify/flash-list',
  'color',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  // The first render of a test file includes the Babel transform of React Native.
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'components',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeMocks.js'],
    },
  ],
};
