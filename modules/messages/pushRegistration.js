// Registers this device for pushes, and keeps its token where the server's Push can find it.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { doc, setDoc } from 'firebase/firestore';

import { getUserStatePath } from '@lib/documentPaths';
import { FORMAT_VERSION } from '@lib/formatVersion';
import { getDatabase } from '@services/firebase';
import { requestNotificationPermission, stopNotifications } from '@services/notifications';
import { createId } from '@services/sync';

const DEVICE_ID_KEY = 'miterline:deviceId';

async function getDeviceId() {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createId();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

// A token is not the user's work, so it bypasses the outbox and never counts as unsynced.
async function saveToken(userId, token) {
  const reference = doc(getDatabase(), getUserStatePath(userId, `push-${await getDeviceId()}`));
  await setDoc(reference, {
    value: token,
    deleted: false,
    stamps: {},
    formatVersion: FORMAT_VERSION,
  });
}

export async function registerDevice({ userId, services }) {
  await requestNotificationPermission();
  await saveToken(userId, await services.push.register());
}

export async function unregisterDevice({ userId }) {
  await Promise.all([saveToken(userId, null), stopNotifications()]);
}
