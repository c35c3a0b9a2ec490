// Which store changes reach a screen while another one covers it.

import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import ScreenDataProvider from '@navigation/ScreenDataProvider';
import { SyncStoreContext, useIsOnline } from '@services/sync';

function renderCoveredScreen() {
  const store = createStore(() => ({ statuses: {}, isOnline: true }));
  const focusListeners = new Set();
  const navigation = {
    isFocused: () => false,
    addListener(eventName, listener) {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
  };
  const wrapper = ({ children }) => (
    <SyncStoreContext value={store}>
      <ScreenDataProvider navigation={navigation}>{children}</ScreenDataProvider>
    </SyncStoreContext>
  );
  return { store, focusListeners, result: renderHook(useIsOnline, { wrapper }).result };
}

test('a covered screen does not render for a change of data', () => {
  const { store, result } = renderCoveredScreen();

  act(() => store.setState({ isOnline: false }));

  expect(result.current).toBe(true);
});

test('a screen gets the current data when it is uncovered', () => {
  const { store, focusListeners, result } = renderCoveredScreen();
  act(() => store.setState({ isOnline: false }));

  act(() => focusListeners.forEach((listener) => listener()));

  expect(result.current).toBe(false);
});

test('a change of query status reaches a covered screen', () => {
  const { store, result } = renderCoveredScreen();

  act(() => store.setState({ isOnline: false, statuses: { query: 'denied' } }));

  expect(result.current).toBe(false);
});
