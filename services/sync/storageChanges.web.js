// Reports storage keys that another browser tab changes. AsyncStorage uses localStorage here.

/** Calls `listener(key)` on each change. Returns the function that unsubscribes. */
export function subscribeToStorageChanges(listener) {
  // The key is null when the whole storage is cleared.
  const reportChange = ({ key }) => key !== null && listener(key);
  window.addEventListener('storage', reportChange);
  return () => window.removeEventListener('storage', reportChange);
}
