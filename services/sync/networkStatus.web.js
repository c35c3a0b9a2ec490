// Reports whether a browser has a network connection. NetInfo is not used here, because in
// Chromium it ignores the online and offline events.

export function subscribeToNetworkStatus(listener) {
  const reportStatus = () => listener(navigator.onLine);
  window.addEventListener('online', reportStatus);
  window.addEventListener('offline', reportStatus);
  reportStatus();
  return () => {
    window.removeEventListener('online', reportStatus);
    window.removeEventListener('offline', reportStatus);
  };
}
