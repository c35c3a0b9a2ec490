// Reports whether a phone has a network connection.

import NetInfo from '@react-native-community/netinfo';

// The reachability probe polls a third-party host. Failed requests already show an outage.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` now and on each change. Returns the function that unsubscribes. */
export function subscribeToNetworkStatus(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
