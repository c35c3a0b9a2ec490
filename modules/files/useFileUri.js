// Hooks that make files displayable, and available offline.

import { pinFile, resolveFileUri } from './localFiles';
import { useFileLoader } from './useFileLoader';

/** Returns a URI for `file`, or null while there is none. */
export function useFileUri(file) {
  return useFileLoader(file, resolveFileUri).value;
}

function pinFiles(files, services) {
  return Promise.all(files.map((file) => pinFile(file, services)));
}

/** Keeps `files` on the device. A download that fails offline is retried on reconnection. */
export function useOfflineFiles(files) {
  useFileLoader(files?.length > 0 ? files : null, pinFiles);
}
