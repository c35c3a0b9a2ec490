// The sign-in records that the device stores between launches.

import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORMAT_VERSION } from '@lib/formatVersion';

function createDeviceRecord(key) {
  return {
    read: async () => JSON.parse(await AsyncStorage.getItem(key))?.value ?? null,
    write: (value) =>
      AsyncStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })).catch(
        // Signing in works without these records, so full storage must not prevent it.
        (error) => console.warn(`Record "${key}" could not be stored:`, error),
      ),
    remove: () => AsyncStorage.removeItem(key),
  };
}

/** { uid, email, emailVerified } of the signed-in user. */
export const lastUserRecord = createDeviceRecord('account:lastUser');

/** The address to which this device last had a sign-in link sent. */
export const linkEmailRecord = createDeviceRecord('account:linkEmail');

/** { email, profile } as typed on Sign up, until the server has the profile. */
export const signUpDraftRecord = createDeviceRecord('account:signUpDraft');
