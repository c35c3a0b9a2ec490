// Reports storage keys that another instance of the app changes. A phone runs only one instance.

export function subscribeToStorageChanges() {
  return () => {};
}
