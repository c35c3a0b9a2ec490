// firebase/firestore over documents in memory. It applies no security rules.

import { compareInQueryOrder, createDocumentQuery, matchesQuery } from '@services/sync/queries';

import { describeMissingIndex } from '../../support/queryIndexes';

const documentsByPath = new Map();
const listeners = new Set();

// Instants are stored as epoch milliseconds, which the app's codec reads back unchanged.
function encodeValue(value) {
  return JSON.parse(
    JSON.stringify(value, function replaceDate(key, element) {
      return this[key] instanceof Date ? this[key].getTime() : element;
    }),
  );
}

function createSnapshot(path) {
  const data = documentsByPath.get(path);
  return {
    id: createDocumentQuery(path).id,
    ref: { path },
    metadata: {},
    data: () => data,
    exists: () => data !== undefined,
    get: (field) => data?.[field],
  };
}

// The app would retry after a thrown error, but a logged one fails the test.
function reportMissingIndex(target) {
  const message = describeMissingIndex(target);
  if (message) console.error(message);
}

function runQuery(target) {
  reportMissingIndex(target);
  return [...documentsByPath]
    .map(([path, data]) => ({ location: createDocumentQuery(path), data }))
    .filter(({ location }) => location.path === target.path)
    .map(({ location, data }) => ({ ...data, id: location.id }))
    .filter((document) => matchesQuery(document, target))
    .sort((left, right) => compareInQueryOrder(left, right, target))
    .slice(0, target.limit)
    .map(({ id }) => createSnapshot(`${target.path}/${id}`));
}

function readTarget(target) {
  if (target.isDocument) return createSnapshot(target.path);
  const docs = runQuery(target);
  const docChanges = () => docs.map((snapshot) => ({ type: 'modified', doc: snapshot }));
  return { docs, docChanges, size: docs.length, metadata: {} };
}

/** Returns the server's copy of the document at `path`, or undefined. */
export function readServerDocument(path) {
  return documentsByPath.get(path);
}

/** Returns the server's documents in the collection at `path`, each with its `id`. */
export function listServerDocuments(path) {
  return runQuery({ path }).map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Merges `fields` into the server's copy of the document at `path`, and notifies listeners. */
export function writeServerDocument(path, fields) {
  documentsByPath.set(path, { ...documentsByPath.get(path), ...encodeValue(fields) });
  listeners.forEach((notifyListener) => notifyListener(path));
}

export function clearServerDocuments() {
  documentsByPath.clear();
}

const fetchTarget = async (target) => readTarget(target);
const writeTarget = ({ path }, fields) => writeServerDocument(path, fields);

export const firestoreModule = {
  getFirestore: () => ({}),
  serverTimestamp: () => Date.now(),
  disableNetwork: async () => {},
  enableNetwork: async () => {},

  collection: (database, ...segments) => ({ path: segments.join('/'), where: [] }),
  doc(database, ...segments) {
    const path = segments.join('/');
    return { path, id: createDocumentQuery(path).id, isDocument: true };
  },
  query: (target, ...constraints) => constraints.reduce((result, apply) => apply(result), target),
  limit: (limit) => (target) => ({ ...target, limit }),
  orderBy: (field, direction) => (target) => ({ ...target, orderBy: [field, direction] }),
  where: (field, operator, operand) => (target) => ({
    ...target,
    where: [...target.where, [field, operator, encodeValue(operand)]],
  }),

  getDocFromServer: fetchTarget,
  getDocsFromServer: fetchTarget,
  getCountFromServer: async (target) => ({ data: () => ({ count: runQuery(target).length }) }),
  setDoc: async (target, fields) => writeTarget(target, fields),
  runTransaction: (database, operation) =>
    operation({ get: fetchTarget, set: writeTarget, update: writeTarget }),

  onSnapshot(target, ...args) {
    const onNext = args.find((arg) => typeof arg === 'function');
    function notifyListener(changedPath) {
      const isAffected = [changedPath, createDocumentQuery(changedPath).path].includes(target.path);
      if (isAffected && listeners.has(notifyListener)) onNext(readTarget(target));
    }
    listeners.add(notifyListener);
    queueMicrotask(() => notifyListener(target.path));
    return () => listeners.delete(notifyListener);
  },
};
