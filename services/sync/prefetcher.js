// Copies the results of queries to the device before they are needed, once for each revision.

export function createPrefetcher({ replica, subscriptions, onLoad }) {
  /**
   * Reads `query` from the server unless the cache holds its results for `revision`, a value that
   * changes whenever they do. With a null `revision` it keeps listening. Returns `cancelPrefetch`.
   */
  return function prefetchQuery(query, revision) {
    let isCancelled = false;
    let unsubscribe = null;

    function cancelPrefetch() {
      isCancelled = true;
      unsubscribe?.();
      unsubscribe = null;
    }

    async function refreshResults() {
      await replica.loadCollection(query.path);
      onLoad();
      const isCurrent = revision !== null && replica.getRevision(query) === revision;
      if (isCancelled || isCurrent) return;

      unsubscribe = subscriptions.subscribeToQuery(query);
      await subscriptions.waitForServerResults(query);
      if (isCancelled || revision === null) return;
      replica.setRevision(query, revision);
      cancelPrefetch();
    }

    refreshResults();
    return cancelPrefetch;
  };
}
