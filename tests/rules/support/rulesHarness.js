// Loads firestore.rules into a new emulator project, stores the fixtures, and makes requests by role.

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, afterEach } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import {
  buildStoredDocument,
  CLIENT_FIELDS,
  ROLES,
  STORED_PATHS,
  SYNC_FIELDS,
} from './fixtures.js';

// The SDK logs each denied write, and most writes here are meant to be denied.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: {
    rules: await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8'),
  },
});

function createContext(role) {
  if (role === 'signedOut') return environment.unauthenticatedContext();
  const claims = { email: `${role}@example.com`, email_verified: role !== 'unverified' };
  return environment.authenticatedContext(role, claims);
}

const databases = Object.fromEntries(ROLES.map((role) => [role, createContext(role).firestore()]));
const changedPaths = new Set();

/** `documents` is an array of [path, data]. Null data deletes the document. */
function commitAsServer(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    for (const [path, data] of documents) {
      if (data) batch.set(doc(database, path), data);
      else batch.delete(doc(database, path));
    }
    return batch.commit();
  });
}

function restoreFixtures(paths) {
  const getFixture = (path) => (STORED_PATHS.includes(path) ? buildStoredDocument(path) : null);
  return commitAsServer(paths.map((path) => [path, getFixture(path)]));
}

await restoreFixtures(STORED_PATHS);

afterEach(async () => {
  if (changedPaths.size > 0) await restoreFixtures([...changedPaths]);
  changedPaths.clear();
});

after(() => environment.cleanup());

async function trackWrite(path, write) {
  await write;
  changedPaths.add(path);
}

/** Overrides fields of the fixture at `path` until the end of the test. */
export function updateAsServer(path, fields) {
  return trackWrite(path, commitAsServer([[path, { ...buildStoredDocument(path), ...fields }]]));
}

/** Removes the fixture at `path` until the end of the test. */
export function deleteAsServer(path) {
  return trackWrite(path, commitAsServer([[path, null]]));
}

export function getDocumentAs(role, path) {
  return getDocFromServer(doc(databases[role], path));
}

/** `filters` is an array of [field, operator, value]. */
export function listDocumentsAs(role, path, filters = []) {
  const constraints = filters.map((filter) => where(...filter));
  return getDocsFromServer(query(collection(databases[role], path), ...constraints));
}

export function listGroupAs(role, collectionId) {
  return getDocsFromServer(collectionGroup(databases[role], collectionId));
}

export function setDocumentAs(role, path, fields) {
  return trackWrite(path, setDoc(doc(databases[role], path), { ...SYNC_FIELDS, ...fields }));
}

/** Creates a sibling of the fixture at `path`, with its client fields and `overrides`. */
export function createSiblingAs(role, path, overrides) {
  return setDocumentAs(role, `${path}-${randomUUID()}`, { ...CLIENT_FIELDS[path], ...overrides });
}

export function postMessageAs(role, overrides) {
  const fields = { authorId: role, createdAt: serverTimestamp(), ...overrides };
  return createSiblingAs(role, 'proposals/draft/messages/team', fields);
}

export function updateDocumentAs(role, path, fields) {
  return trackWrite(path, updateDoc(doc(databases[role], path), fields));
}

export function deleteDocumentAs(role, path) {
  return trackWrite(path, deleteDoc(doc(databases[role], path)));
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Returns the `candidates` for which the rules allow `sendRequest(candidate)`. */
export async function filterAllowed(candidates, sendRequest) {
  const outcomes = await Promise.all(
    candidates.map((candidate) => isAllowed(sendRequest(candidate))),
  );
  return candidates.filter((candidate, index) => outcomes[index]);
}
