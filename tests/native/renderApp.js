// Renders the real app, opened by a link, over documents in memory.

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import App from '../../App';
import { buildStoredDocument } from '../../dev/seed/storedDocument';
import { buildUser } from '../../dev/seed/userBuilder';
import { FIREBASE_CONFIG } from '../../dev/stackConfig';
import { PHONE_VIEWPORT } from '../support/viewports';
import { setCurrentUser } from './support/fakeAuth';
import { clearServerDocuments, writeServerDocument } from './support/fakeFirestore';
import { setCallableHandlers } from './support/fakeFunctions';

function createMockServices() {
  return {
    firebase: { config: FIREBASE_CONFIG },
    appUrl: 'https://app.example.com',
    billing: {
      isAvailable: true,
      getPlan: jest.fn(async () => 'free'),
      purchase: jest.fn(async () => 'receipt'),
      restore: jest.fn(async () => null),
    },
    push: {
      isAvailable: true,
      register: jest.fn(async () => 'push-token'),
      onReceive: jest.fn(() => () => {}),
    },
    media: {
      isAvailable: true,
      upload: jest.fn(async (file, kind) => `${kind}-${file.id}`),
      getUrl: jest.fn(async (storageKey) => `file:///media/${storageKey}`),
      remove: jest.fn(async () => {}),
    },
  };
}

/**
 * Opens the app at `path` and resolves to { user, services } once its first screen shows.
 * - `user`: options for buildUser, or a user that it returned; null for signed out
 * - `documents`: { [path]: fields } on the server, beside the user's own
 * - `callables`: { [name]: (data) => result }
 * - `services`: replacements for the mock Billing, Push or Media
 */
export async function renderApp({
  path = '/pipeline',
  user = {},
  documents,
  callables = {},
  services,
  viewport = PHONE_VIEWPORT,
} = {}) {
  const account = user ? buildUser(user) : { user: null };
  await AsyncStorage.clear();
  clearServerDocuments();
  for (const [documentPath, fields] of Object.entries({ ...account.documents, ...documents })) {
    writeServerDocument(documentPath, buildStoredDocument(fields));
  }
  setCurrentUser(account.user);
  setCallableHandlers(callables);
  Dimensions.set({ window: { ...viewport, scale: 2, fontScale: 1 } });
  Linking.getInitialURL.mockResolvedValue(`miterline:/${path}`);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true });
    return () => {};
  });

  const appServices = { ...createMockServices(), ...services };
  render(<App services={appServices} />);
  await screen.findAllByRole('heading');
  return { user: account.user, services: appServices };
}

/** Tells the rendered app that the phone has gained or lost its connection. */
export async function setConnection(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
}
