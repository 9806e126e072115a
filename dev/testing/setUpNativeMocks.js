import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// Measured on the fake clock, so it does not depend on the machine's speed.
configure({ asyncUtilTimeout: 3000 });

// Under Node, @exodus/bytes expects a complete TextDecoder; the one from jest-expo is UTF-8 only.
globalThis.TextDecoder = require('node:util').TextDecoder;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-contacts', () => require('./mockExpoContacts'));
// jest-expo simulates Expo Go, where expo-notifications logs a warning on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-sqlite', () => require('./mockExpoSqlite'));
jest.mock('react-native-maps', () => require('./mockReactNativeMaps'));

// Nothing is laid out in Jest, so FlashList is given a viewport and a row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
}));

beforeEach(async () => {
  jest.useFakeTimers();
  await require('@react-native-async-storage/async-storage').clear();
});
