// System notifications on phones. With no notification handler set, the system shows none while
// the app is in the foreground, where the app shows its own notice.

import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

function readPayload({ request: { content } }) {
  return { title: content.title, body: content.body, path: content.data?.path };
}

export async function requestNotificationPermission() {
  // Android shows its permission prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Messages and updates',
      importance: AndroidImportance.HIGH,
    });
  }
  await requestPermissionsAsync();
}

/** Removes the delivered notifications and invalidates the token, so the next user sees none. */
export async function stopNotifications() {
  await dismissAllNotificationsAsync();
  await unregisterForNotificationsAsync();
}

/** `onTap` is also called for the tap that started the app. Returns the function that unsubscribes. */
export function subscribeToNotifications({ onReceive, onTap }) {
  function handleResponse({ notification }) {
    // Otherwise the next user to sign in would be taken to the same path.
    clearLastNotificationResponse();
    onTap(readPayload(notification));
  }

  const subscriptions = [
    addNotificationReceivedListener((notification) => onReceive(readPayload(notification))),
    addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
