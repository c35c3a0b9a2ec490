// Keeps one server listener for each query in use, and tracks each query's status:
// loading, ready, unavailable (no connection, and not on this device) or denied.

import { collectIds } from '../../lib/collections.js';
import { getRootPath, isWithinPath } from './paths.js';
import { serializeQuery } from './queries.js';

const FIRST_RESULT_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 10_000;
// A listener outlives its last subscriber, so that moving between screens costs no new reads.
const IDLE_TIMEOUT_MS = 30_000;

const getTargetPath = ({ path, id }) => (id ? `${path}/${id}` : path);

export function createSubscriptions({ connection, editQueue, replica, onChange }) {
  const subscriptions = new Map();

  const isOpen = (subscription) => subscriptions.get(subscription.key) === subscription;
  const listByCollection = (path) =>
    [...subscriptions.values()].filter(({ query }) => query.path === path);

  function getStatus({ query, isCacheLoaded, isDenied, isOverdue }) {
    if (isDenied) return 'denied';
    if (!isCacheLoaded) return 'loading';
    if (replica.canAnswer(query)) return 'ready';
    return isOverdue || !connection.isOnline() ? 'unavailable' : 'loading';
  }

  function applyResults(subscription, results) {
    const { query, startSequence } = subscription;
    subscription.resultIds = collectIds(results);
    const siblings = listByCollection(query.path);
    const isRetained = (id) => siblings.some(({ resultIds }) => resultIds.has(id));
    replica.applyResults({ query, results, startSequence, isRetained });
    replica.setQueryAnswered(query, !subscription.isDenied);
    onChange();
  }

  function stopListener(subscription) {
    clearTimeout(subscription.listenerTimer);
    subscription.unsubscribe?.();
    subscription.unsubscribe = null;
    subscription.resultIds = new Set();
  }

  function markSubscriptionOverdue(subscription) {
    subscription.isOverdue = true;
    onChange();
  }

  function handleError(subscription, error) {
    stopListener(subscription);
    if (error.code === 'permission-denied') {
      subscription.isDenied = true;
      applyResults(subscription, []);
      return;
    }
    console.warn(`Listener for ${subscription.key} failed and will be restarted:`, error);
    subscription.listenerTimer = setTimeout(() => startListener(subscription), RESTART_DELAY_MS);
    markSubscriptionOverdue(subscription);
  }

  function startListener(subscription) {
    const { query } = subscription;
    stopListener(subscription);
    subscription.isDenied = false;

    // The rules deny reads under a document that the server does not have. Until it has synced,
    // the device holds everything that there is.
    const prerequisitePath = query.dependsOn ?? getRootPath(getTargetPath(query));
    subscription.isDeferred = editQueue.isUncreated(prerequisitePath);
    if (subscription.isDeferred) {
      replica.setQueryAnswered(query, true);
      return;
    }

    subscription.startSequence = replica.getSequence();
    subscription.listenerTimer = setTimeout(
      () => markSubscriptionOverdue(subscription),
      FIRST_RESULT_TIMEOUT_MS,
    );
    subscription.unsubscribe = connection.listenToQuery(query, {
      onResults(results) {
        clearTimeout(subscription.listenerTimer);
        subscription.isOverdue = false;
        applyResults(subscription, results);
        subscription.resolveFirstResults();
      },
      onError: (error) => handleError(subscription, error),
    });
  }

  async function openSubscription(key, query) {
    const subscription = { key, query, subscriberCount: 0, resultIds: new Set() };
    subscription.firstResults = new Promise((resolve) => {
      subscription.resolveFirstResults = resolve;
    });
    subscriptions.set(key, subscription);
    await replica.loadCollection(query.path);
    if (!isOpen(subscription)) return;
    subscription.isCacheLoaded = true;
    startListener(subscription);
    onChange();
  }

  function closeSubscription(subscription) {
    clearTimeout(subscription.idleTimer);
    stopListener(subscription);
    subscriptions.delete(subscription.key);
    onChange();
  }

  /** Keeps `query` current until the returned function is called. */
  function subscribeToQuery(query) {
    const key = serializeQuery(query);
    if (!subscriptions.has(key)) openSubscription(key, query);
    const subscription = subscriptions.get(key);
    clearTimeout(subscription.idleTimer);
    // Access may have been granted since the last subscriber left.
    if (subscription.isDenied && subscription.subscriberCount === 0) {
      startListener(subscription);
      onChange();
    }
    subscription.subscriberCount += 1;

    return function unsubscribe() {
      subscription.subscriberCount -= 1;
      if (subscription.subscriberCount === 0 && isOpen(subscription)) {
        subscription.idleTimer = setTimeout(() => closeSubscription(subscription), IDLE_TIMEOUT_MS);
      }
    };
  }

  /** Restarts the listeners under `path`, so that the server checks their access again. */
  function restartListeners(path) {
    for (const subscription of subscriptions.values()) {
      if (!isWithinPath(getTargetPath(subscription.query), path)) continue;
      if (subscription.subscriberCount === 0) closeSubscription(subscription);
      else if (subscription.isCacheLoaded) startListener(subscription);
    }
  }

  return {
    restartListeners,
    subscribeToQuery,
    closeAll: () => subscriptions.forEach(closeSubscription),
    getStatuses: () =>
      Object.fromEntries([...subscriptions].map(([key, entry]) => [key, getStatus(entry)])),
    isCollectionInUse: (path) => listByCollection(path).length > 0,
    waitForServerResults: (query) => subscriptions.get(serializeQuery(query)).firstResults,
    startDeferredListeners: () =>
      [...subscriptions.values()].filter(({ isDeferred }) => isDeferred).forEach(startListener),
  };
}
