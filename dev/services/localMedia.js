// Media that keeps files on the device, and copies them to the local services server for others.

import { getStoredFileName } from '@lib/files';
import { copyToDeviceFile, getDeviceFileUri, removeDeviceFile } from '@services/deviceFiles';
import { getSyncUserId } from '@services/sync';

import { requestJson } from '../requestJson';
import { putFile } from './localMediaUpload';

const getDevicePath = (storageKey) => `local-media/${encodeURIComponent(storageKey)}`;

export function createLocalMedia(servicesUrl) {
  const getServerUrl = (storageKey) => `${servicesUrl}/media/${encodeURIComponent(storageKey)}`;

  return {
    isAvailable: true,

    async upload(file, kind, { onProgress } = {}) {
      const userId = getSyncUserId();
      const storageKey = `${kind}-${getStoredFileName(file)}`;
      await putFile(getServerUrl(storageKey), file, onProgress);
      await copyToDeviceFile(userId, getDevicePath(storageKey), file.uri);
      return storageKey;
    },

    async getUrl(storageKey) {
      const deviceUri = await getDeviceFileUri(getSyncUserId(), getDevicePath(storageKey));
      return deviceUri ?? getServerUrl(storageKey);
    },

    async remove(storageKey) {
      await removeDeviceFile(getSyncUserId(), getDevicePath(storageKey));
      await requestJson('DELETE', getServerUrl(storageKey));
    },
  };
}
