// Each user's files on this device, for data too large for AsyncStorage. Paths are slash-separated.

export {
  copyToDeviceFile,
  getDeviceFileUri,
  listDeviceFiles,
  readDeviceFileText,
  removeDeviceDirectory,
  removeDeviceFile,
  writeDeviceFile,
} from './fileStorage';

/** Holds what the server also has. It is removed at sign-out. */
export const CACHE_DIRECTORY = 'cache';
