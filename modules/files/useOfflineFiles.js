// Keeps files on the device. A download that fails offline is retried on reconnection.

import { pinFile } from './localFiles';
import { useFileLoader } from './useFileLoader';

function pinFiles(files, services) {
  return Promise.all(files.map((file) => pinFile(file, services)));
}

export function useOfflineFiles(files) {
  useFileLoader(files?.length > 0 ? files : null, pinFiles);
}
