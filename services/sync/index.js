// The app's one write path and its offline-capable read path.

export { RefusalError } from '../firebase/errors';
export { attemptOperation } from './attempts';
export { buildFirestoreQuery } from './firestoreRemote';
export { getRootPath } from './paths';
export { createDocumentQuery, mergeStatuses } from './queries';
export { createSerialQueue } from './serialQueue';
export {
  SyncStoreContext,
  useCollection,
  useCollections,
  useDocument,
  useEditGroups,
  useIsOnline,
  useIsPending,
  useJobs,
  usePrefetch,
  usePrefetchedDocuments,
  useStoredDocuments,
  useSyncSummary,
} from './syncHooks';
export {
  createDocument,
  createId,
  defineJob,
  deleteDocument,
  discardEdits,
  discardJob,
  fetchDocumentCount,
  getSyncUserId,
  loadDocument,
  loadStoredDocuments,
  purgeDocuments,
  purgeStoredCache,
  readCollection,
  readDocument,
  readJobs,
  restoreDocument,
  restoreJob,
  retryEdits,
  retryJob,
  saveDocuments,
  saveOutbox,
  startSync,
  stopSync,
  updateDocument,
  waitForJob,
} from './syncService';
