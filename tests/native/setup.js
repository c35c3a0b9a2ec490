// Mocks Firebase and the native modules for every test in this directory.

import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('firebase/app', () => ({ getApps: () => [{ name: '[DEFAULT]' }] }));
jest.mock('firebase/auth', () => require('./support/fakeAuth').authModule);
jest.mock('firebase/firestore', () => require('./support/fakeFirestore').firestoreModule);
jest.mock('firebase/functions', () => require('./support/fakeFunctions').functionsModule);

// The mocks that the libraries publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Libraries that publish no mock, or one that returns nothing.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config').default },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(() => ({ addListener: jest.fn() })),
  useVideoPlayer: jest.fn(() => ({})),
  VideoView: 'VideoView',
}));
jest.mock('expo/dom/internal', () => ({ WebView: 'DomWebView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Jest's Modal has no native dismissal to wait for. modalQueue.test.js covers the iOS queue.
jest.mock('@components/common/modalQueue', () => ({
  runAfterDismissal: jest.fn((callback) => callback()),
  useModalQueue: () => ({ canPresent: true }),
}));

// Simulated presses have no real coordinates. repeatedTaps.test.js covers double taps.
jest.mock('@components/common/repeatedTaps', () => ({ detectRepeatedTap: () => false }));

// This library takes a global Buffer to mean that TextDecoder is Node's. A phone has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer: nodeBuffer } = globalThis;
  globalThis.Buffer = undefined;
  const actualModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return actualModule;
});

// Sync updates its store from timers, outside act(). React Navigation reads the deprecated API.
const IGNORED_LOG_PATTERN = /act\(\.\.\.\)|InteractionManager has been deprecated/;

const { warn: logWarning } = console;
const errorMessages = [];

console.warn = (...args) => {
  if (!IGNORED_LOG_PATTERN.test(args[0])) logWarning(...args);
};
console.error = (...args) => {
  if (!IGNORED_LOG_PATTERN.test(args[0])) errorMessages.push(format(...args));
};

afterEach(() => {
  expect(errorMessages.splice(0)).toEqual([]);
});
