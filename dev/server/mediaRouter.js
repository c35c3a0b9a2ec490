// Stores and serves uploaded files, so that every browser and phone sees the same ones.

import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Router } from 'express';

import { openJsonFile } from './jsonFile.js';

const STORAGE_KEY_PATTERN = /^[a-z0-9][\w.-]{0,199}$/i;

export function createMediaRouter(dataDirectory) {
  const mediaDirectory = path.join(dataDirectory, 'media');
  const { state: mimeTypes, saveState } = openJsonFile(path.join(dataDirectory, 'media.json'), {});
  const router = Router();
  mkdirSync(mediaDirectory, { recursive: true });

  router.param('storageKey', (request, response, next, storageKey) => {
    if (STORAGE_KEY_PATTERN.test(storageKey)) next();
    else response.status(400).json({ error: `storageKey must match ${STORAGE_KEY_PATTERN}.` });
  });

  router.put('/:storageKey', async (request, response) => {
    const { storageKey } = request.params;
    // An interrupted upload must not leave a truncated file under the key.
    const partialPath = path.join(mediaDirectory, `.${randomUUID()}`);
    try {
      await pipeline(request, createWriteStream(partialPath));
      await rename(partialPath, path.join(mediaDirectory, storageKey));
    } finally {
      await rm(partialPath, { force: true });
    }
    mimeTypes[storageKey] = request.get('Content-Type') || 'application/octet-stream';
    saveState();
    response.sendStatus(204);
  });

  router.get('/:storageKey', ({ params: { storageKey } }, response) => {
    if (!Object.hasOwn(mimeTypes, storageKey)) response.sendStatus(404);
    else response.type(mimeTypes[storageKey]).sendFile(storageKey, { root: mediaDirectory });
  });

  router.delete('/:storageKey', async ({ params: { storageKey } }, response) => {
    delete mimeTypes[storageKey];
    saveState();
    await rm(path.join(mediaDirectory, storageKey), { force: true });
    response.sendStatus(204);
  });

  return router;
}
