// The Media interface to a file store, and its behavior in a build without one.

import { RefusalError } from './firebase/errors';

/**
 * @typedef {object} Media
 * @property {boolean} isAvailable
 * @property {(file: object, kind: string, options?: object) => Promise<string>} upload Stores
 *   `file`, which is { id, uri, name, mimeType, sizeBytes }, and resolves to its storage key.
 *   `options.onProgress` is called with a fraction from 0 to 1.
 * @property {(storageKey: string) => Promise<string>} getUrl
 * @property {(storageKey: string) => Promise<void>} remove
 */

async function refuseRequest() {
  throw new RefusalError(
    'File storage is not available in this version of Miterline.',
    'media-unavailable',
  );
}

export const UNAVAILABLE_MEDIA = {
  isAvailable: false,
  upload: refuseRequest,
  getUrl: refuseRequest,
  remove: refuseRequest,
};
