// Opens the system's document picker.

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

// Android reads the picked file in place: Expo Go denies access to the picker's own copy there.
const DEFAULT_OPTIONS = { base64: false, copyToCacheDirectory: Platform.OS !== 'android' };

/** Takes the options of getDocumentAsync. Resolves to its assets, or to [] if the user cancels. */
export async function pickDocuments(options) {
  const { assets } = await getDocumentAsync({ ...DEFAULT_OPTIONS, ...options });
  return assets ?? [];
}
