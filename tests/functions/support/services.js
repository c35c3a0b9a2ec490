// In-memory Push and Media for functions that run in the test's own process.

import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

export function createPushRecorder() {
  const pushes = [];
  const failingUserIds = new Set();
  return {
    async send(userId, payload) {
      if (failingUserIds.has(userId)) throw new Error(`Injected push failure for user ${userId}.`);
      pushes.push({ userId, payload });
    },
    listPayloads: (userId) =>
      pushes.filter((push) => push.userId === userId).map((push) => push.payload),
    setFailure: (userId) => failingUserIds.add(userId),
  };
}

export function createMemoryMedia() {
  const filesByKey = new Map();

  async function uploadFile(file, kind) {
    const storageKey = `${kind}/${randomUUID()}`;
    filesByKey.set(storageKey, file);
    return storageKey;
  }

  return {
    upload: uploadFile,
    async getUrl(storageKey) {
      const { bytes, mimeType } = filesByKey.get(storageKey);
      return `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
    },
    async remove(storageKey) {
      filesByKey.delete(storageKey);
    },
    getFile: (storageKey) => filesByKey.get(storageKey) ?? null,
    isStored: ({ storageKey }) => filesByKey.has(storageKey),

    /** Uploads a one-byte photo, and resolves to its FileRef. */
    async storeFile() {
      const storageKey = await uploadFile({ bytes: [1] }, 'photo');
      return { id: randomUUID(), storageKey, name: 'a.png', mimeType: 'image/png', sizeBytes: 1 };
    },
  };
}
