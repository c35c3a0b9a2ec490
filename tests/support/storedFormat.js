// Restores a capture of what a release stored, on the server and on a device, under unique ids.
//
// A capture is { logins, documents, media, deviceStorage, deviceFiles }. Files are data URLs, and
// a Firestore Timestamp is { $timestamp: <ISO 8601> }.

import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getDatabase } from '../../functions/shared/admin.js';
import { arrangeLogin } from './arrange.js';
import { evaluateInOrigin } from './signIn.js';
import { STACK } from './stack.js';

// Only the ids of top-level documents are replaced. A version's hash covers those below them.
const ROOT_ID_PATTERN = /(?<="\w+\/)[\da-f-]{36,}(?=["\\/])/g;

export function getCaptureUrl(formatVersion) {
  return new URL(`../e2e/fixtures/stored-format-${formatVersion}.json`, import.meta.url);
}

function replaceIds(json) {
  const randomizeDigits = (id) => id.replace(/[\da-f]/g, () => randomInt(16).toString(16));
  return [...new Set(json.match(ROOT_ID_PATTERN))]
    .reduce((text, id) => text.replaceAll(id, randomizeDigits(id)), json)
    .replaceAll('@example.com', `-${randomUUID().slice(-12)}@example.com`);
}

const reviveTimestamp = (key, value) => (value?.$timestamp ? new Date(value.$timestamp) : value);

async function restoreDocuments(documents) {
  const batch = getDatabase().batch();
  for (const [path, fields] of Object.entries(documents)) {
    // The captured subscription would otherwise have lapsed.
    const planFields = fields.planExpiresAt && { planExpiresAt: null };
    batch.set(getDatabase().doc(path), { ...fields, ...planFields });
  }
  await batch.commit();
}

async function restoreMediaFile([storageKey, dataUrl]) {
  const body = await (await fetch(dataUrl)).blob();
  const response = await fetch(`${STACK.servicesUrl}/media/${storageKey}`, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT of ${storageKey} returned HTTP ${response.status}.`);
}

/** Resolves to the capture with its new ids, and with its `contractor` and `subcontractor`. */
export async function restoreServer(formatVersion) {
  const json = replaceIds(await readFile(getCaptureUrl(formatVersion), 'utf8'));
  const capture = JSON.parse(json, reviveTimestamp);
  await restoreDocuments(capture.documents);
  await Promise.all(Object.entries(capture.media).map(restoreMediaFile));
  return {
    ...capture,
    contractor: await arrangeLogin(capture.logins.contractor),
    subcontractor: await arrangeLogin(capture.logins.subcontractor),
  };
}

// Runs in the page.
async function writeDeviceData({ deviceStorage, deviceFiles }) {
  Object.entries(deviceStorage).forEach(([key, value]) => localStorage.setItem(key, value));
  const records = new Map();
  for (const [key, { dataUrl, modifiedAt }] of Object.entries(deviceFiles)) {
    records.set(key, { blob: await (await fetch(dataUrl)).blob(), modifiedAt });
  }
  await new Promise((resolve, reject) => {
    const request = indexedDB.open('miterline-files');
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('files');
      records.forEach((record, key) => store.put(record, key));
    };
    request.onerror = () => reject(request.error);
    request.onsuccess = () => resolve();
  });
}

/** Makes the browser `context` the contractor's device. */
export function restoreDevice(context, { deviceStorage, deviceFiles }) {
  return evaluateInOrigin(context, writeDeviceData, { deviceStorage, deviceFiles });
}
