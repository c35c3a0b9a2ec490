// Reads the bytes at a local URI or an HTTP URL on phones.

import { File } from 'expo-file-system';

import { fetchFileBytes, isHttpUrl } from './fetchFile';

export function readUriBytes(uri) {
  return isHttpUrl(uri) ? fetchFileBytes(uri) : new File(uri).bytes();
}
