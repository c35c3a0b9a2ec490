// React hooks over the sync store. A null path or query reads nothing and has the status "ready".

import { createContext, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createDocumentQuery, matchesQuery, serializeQuery } from './queries';
import { hasUnsyncedEdits, prefetchQuery, subscribeToQuery, syncStore } from './syncService';
import { selectDocument, selectDocuments } from './syncStore';

const NO_DOCUMENTS = [];

/** A provider can supply a view of the store that notifies its components less often. */
export const SyncStoreContext = createContext(syncStore);

function useSyncStore(selector) {
  return useStore(use(SyncStoreContext), selector);
}

function useQueryStatus(query) {
  const queryKey = query ? serializeQuery(query) : null;
  useEffect(() => (queryKey ? subscribeToQuery(JSON.parse(queryKey)) : undefined), [queryKey]);
  return useSyncStore(({ statuses }) => (queryKey ? (statuses[queryKey] ?? 'loading') : 'ready'));
}

export function useDocument(path) {
  const status = useQueryStatus(path ? createDocumentQuery(path) : null);
  // Before the document has loaded, the store holds only the fields of its unsynced edits.
  const isReadable = Boolean(path) && status === 'ready';
  const document = useSyncStore((state) => (isReadable ? selectDocument(state, path) : null));
  return useMemo(() => ({ document, status }), [document, status]);
}

/** While the status is "loading" or "unavailable", `documents` has the matches on the device. */
export function useCollection(query) {
  const status = useQueryStatus(query);
  const isReadable = Boolean(query) && status !== 'denied';
  const documents = useSyncStore(
    useShallow((state) => (isReadable ? selectDocuments(state, query) : NO_DOCUMENTS)),
  );
  return useMemo(() => ({ documents, status }), [documents, status]);
}

/** Returns the device's matches for `query`, deleted and detached ones too. Starts no listener. */
export function useStoredDocuments(query) {
  const selectMatches = ({ collections }) =>
    Object.values(collections[query.path] ?? {}).filter((stored) => matchesQuery(stored, query));
  return useSyncStore(useShallow((state) => (query ? selectMatches(state) : NO_DOCUMENTS)));
}

function useSelectedDocuments(queries) {
  return useSyncStore(
    useShallow((state) => queries.flatMap((query) => selectDocuments(state, query))),
  );
}

/** Returns the documents on the device that any of a variable number of `queries` selects. */
export function useCollections(queries) {
  const queriesKey = JSON.stringify(queries);
  useEffect(() => {
    const unsubscribes = JSON.parse(queriesKey).map((query) => subscribeToQuery(query));
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
  }, [queriesKey]);
  return useSelectedDocuments(queries);
}

/** Copies the results of `queries` to the device, once for each `revision` of those results. */
export function usePrefetch(queries, revision) {
  const queriesKey = JSON.stringify(queries);
  useEffect(() => {
    const cancellations = JSON.parse(queriesKey).map((query) => prefetchQuery(query, revision));
    return () => cancellations.forEach((cancel) => cancel?.());
  }, [queriesKey, revision]);
}

/** As usePrefetch, for one query, and returns the documents on the device that it selects. */
export function usePrefetchedDocuments(query, revision) {
  usePrefetch([query], revision);
  return useSelectedDocuments([query]);
}

/** Returns true while the document at `path`, or one under it, has unsynced edits. */
export function useIsPending(path) {
  return useSyncStore(() => hasUnsyncedEdits(path));
}

/** Returns the queued jobs of `type`, or all of them, oldest first. */
export function useJobs(type) {
  const jobs = useSyncStore((state) => state.jobs);
  return useMemo(() => (type ? jobs.filter((job) => job.type === type) : jobs), [jobs, type]);
}

/** Returns [{ rootPath, documentCount, failure }] for the top-level documents with edits queued. */
export function useEditGroups() {
  return useSyncStore((state) => state.editGroups);
}

export function useSyncSummary() {
  return useSyncStore((state) => state.summary);
}

/** Returns false without a network, and on one over which the server does not answer. */
export function useIsOnline() {
  return useSyncStore((state) => state.isOnline);
}
