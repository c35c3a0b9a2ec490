// Measures a picked asset on phones, where Android's pickers can omit the size.

import { File } from 'expo-file-system';

export function measureAssetBytes(asset) {
  return new File(asset.uri).size;
}
