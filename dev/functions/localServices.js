// The server's Push, Media and receipt verifier, backed by the local services server.

import { randomUUID } from 'node:crypto';

import { requestJson } from '../requestJson.js';

export function createLocalServices(servicesUrl) {
  const getMediaUrl = (storageKey) => `${servicesUrl}/media/${encodeURIComponent(storageKey)}`;

  const push = {
    send: (userId, payload) => requestJson('POST', `${servicesUrl}/pushes/${userId}`, payload),
  };

  const media = {
    async upload({ bytes, mimeType }, kind) {
      const storageKey = `${kind}-${randomUUID()}`;
      const request = { method: 'PUT', headers: { 'Content-Type': mimeType }, body: bytes };
      const response = await fetch(getMediaUrl(storageKey), request);
      if (!response.ok)
        throw new Error(`Upload of ${storageKey} returned HTTP ${response.status}.`);
      return storageKey;
    },
    getUrl: async (storageKey) => getMediaUrl(storageKey),
    remove: (storageKey) => requestJson('DELETE', getMediaUrl(storageKey)),
  };

  const receiptVerifier = {
    verify: (receipt) => requestJson('POST', `${servicesUrl}/store/verifications`, { receipt }),
  };

  return { push, media, receiptVerifier };
}
