// Device files in browsers, as blobs in IndexedDB. See fileStorage.js for the interface.

import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

import { fetchFile } from '@utils/fetchFile';

const store = createStore('miterline-files', 'files');
const objectUrlsByKey = new Map();

const getKey = (userId, path) => `${userId}/${path}`;
const getKeyPrefix = (userId, path) => getKey(userId, path ? `${path}/` : '');

function revokeObjectUrl(key) {
  if (objectUrlsByKey.has(key)) URL.revokeObjectURL(objectUrlsByKey.get(key));
  objectUrlsByKey.delete(key);
}

async function writeBlob(userId, path, blob) {
  const key = getKey(userId, path);
  await set(key, { blob, modifiedAt: Date.now() }, store);
  // The previous URL is not revoked, because an image on screen can still be loading from it.
  objectUrlsByKey.delete(key);
}

async function listKeys(prefix) {
  return (await keys(store)).filter((key) => key.startsWith(prefix));
}

async function removeKeys(removedKeys) {
  await delMany(removedKeys, store);
  removedKeys.forEach(revokeObjectUrl);
}

export function writeDeviceFile(userId, path, contents) {
  return writeBlob(userId, path, new Blob([contents]));
}

export async function copyToDeviceFile(userId, path, sourceUri) {
  const response = await fetchFile(sourceUri);
  await writeBlob(userId, path, await response.blob());
}

export async function readDeviceFileText(userId, path) {
  const record = await get(getKey(userId, path), store);
  return record ? record.blob.text() : null;
}

export async function getDeviceFileUri(userId, path) {
  const key = getKey(userId, path);
  const record = await get(key, store);
  if (!record) return null;
  if (!objectUrlsByKey.has(key)) objectUrlsByKey.set(key, URL.createObjectURL(record.blob));
  return objectUrlsByKey.get(key);
}

export async function listDeviceFiles(userId, directoryPath) {
  const prefix = getKeyPrefix(userId, directoryPath);
  const fileKeys = (await listKeys(prefix)).filter((key) => !key.includes('/', prefix.length));
  const records = await getMany(fileKeys, store);
  return records.map(({ blob, modifiedAt }, index) => ({
    name: fileKeys[index].slice(prefix.length),
    sizeBytes: blob.size,
    modifiedAt,
  }));
}

export function removeDeviceFile(userId, path) {
  return removeKeys([getKey(userId, path)]);
}

export async function removeDeviceDirectory(userId, directoryPath) {
  await removeKeys(await listKeys(getKeyPrefix(userId, directoryPath)));
}
