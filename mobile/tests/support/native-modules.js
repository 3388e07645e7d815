// Stand-ins for what only a phone has. A test file may replace any of them with its own jest.mock.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  return {
    configure() {},
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    announce: (state) => listeners.forEach((listener) => listener(state)),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('hex'),
    getRandomBytes: (length) => Uint8Array.from(randomBytes(length)),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      currencyCode: 'GBP',
      measurementSystem: 'metric',
    },
  ]),
}));

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `goodword://${path}`,
  getLinkingURL: jest.fn(() => null),
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(async () => ({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  })),
  Contact: { getAllDetails: jest.fn(async () => []), presentPicker: jest.fn(async () => null) },
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    PHONES: 'phones',
    URL_ADDRESSES: 'urlAddresses',
  },
}));

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, Circle: View };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(120),
  };
});
