// A network link between one process and a remote, which can fail in each of LINK_STATES.

export const LINK_STATES = ['connected', 'offline', 'hanging', 'losingReplies'];

const createNetworkError = () => Object.assign(new Error('Link is down.'), { code: 'unavailable' });

export function createFaultyLink(remote, initialState) {
  const listeners = new Set();
  const heldRequests = [];
  let state = initialState;

  async function sendRequest(handleRequest) {
    // A hanging request arrives late, possibly after its timeout and after newer requests.
    if (state === 'hanging') await new Promise((resolve) => heldRequests.push(resolve));
    if (state === 'offline') throw createNetworkError();
    const response = await handleRequest();
    if (state !== 'connected') throw createNetworkError();
    return response;
  }

  function startListener(listener) {
    const { query, onResults, onError } = listener;
    listener.unsubscribe?.();
    listener.unsubscribe = remote.listenToQuery(query, {
      onResults: (results) => state === 'connected' && onResults(results),
      onError,
    });
  }

  function listenToQuery(query, handlers) {
    const listener = { query, ...handlers };
    listeners.add(listener);
    startListener(listener);
    return () => {
      listeners.delete(listener);
      listener.unsubscribe();
    };
  }

  const restartListeners = () => listeners.forEach(startListener);

  function setState(nextState) {
    const isReconnection = nextState === 'connected' && state !== 'connected';
    state = nextState;
    if (!isReconnection) return;
    restartListeners();
    while (heldRequests.length > 0) heldRequests.pop()();
  }

  return {
    listenToQuery,
    restartListeners,
    setState,
    commitWrite: (path, write) => sendRequest(() => remote.commitWrite(path, write)),
    probeServer: () => sendRequest(() => null),
  };
}
