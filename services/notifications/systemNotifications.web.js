// The web app has no system notifications. Its pushes arrive through Push.onReceive while it is open.

export async function requestNotificationPermission() {}

export async function stopNotifications() {}

export function subscribeToNotifications() {
  return () => {};
}
