// Tracks whether the server answers, because a device can report a network that passes no data.
//
// The status is offline (no network), unconfirmed (no response yet), reachable or unreachable.

import { isConnectionError } from '../firebase/errors.js';
import { attemptOperation, getRetryDelayMs } from './attempts.js';

const RESPONSE_TIMEOUT_MS = 2000;
const PROBE_TIMEOUT_MS = 4000;

/** Returns `commitWrite` and `listenToQuery` of `remote`, monitored, with the status getters. */
export function createConnectionMonitor({ remote, onChange }) {
  let status = 'unconfirmed';
  let isRecovering = false;
  let failureCount = 0;
  // Stays set while its probe is in flight, and so identifies that probe.
  let probeTimer;
  let listenerTimer;

  function setStatus(nextStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    isRecovering ||= status === 'offline' || status === 'unreachable';
    onChange();
  }

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = undefined;
    failureCount = 0;
  }

  function recordResponse() {
    if (status === 'offline') return;
    cancelProbe();
    // After an outage, the listeners' stream can hang or back off for minutes.
    if (isRecovering) listenerTimer = setTimeout(remote.restartListeners, RESPONSE_TIMEOUT_MS);
    isRecovering = false;
    setStatus('reachable');
  }

  /** Probes the server unless it responds to any request within RESPONSE_TIMEOUT_MS. */
  function expectResponse() {
    if (status !== 'offline') probeTimer ??= setTimeout(probeServer, RESPONSE_TIMEOUT_MS);
  }

  async function monitorRequest(request) {
    try {
      const result = await request;
      recordResponse();
      return result;
    } catch (error) {
      if (!isConnectionError(error)) recordResponse();
      throw error;
    }
  }

  async function probeServer() {
    const ownTimer = probeTimer;
    await attemptOperation(() => monitorRequest(remote.probeServer()), PROBE_TIMEOUT_MS);
    // A response, to this probe or to any other request, has cancelled the timer.
    if (probeTimer !== ownTimer) return;
    failureCount += 1;
    probeTimer = setTimeout(probeServer, getRetryDelayMs(failureCount));
    setStatus('unreachable');
  }

  return {
    expectResponse,
    hasNetwork: () => status !== 'offline',
    isOnline: () => status === 'unconfirmed' || status === 'reachable',
    isReachable: () => status === 'reachable',

    setHasNetwork(hasNetwork) {
      if (hasNetwork && status === 'reachable') return;
      cancelProbe();
      clearTimeout(listenerTimer);
      if (hasNetwork) probeTimer = setTimeout(probeServer, 0);
      if (!hasNetwork) setStatus('offline');
      else if (status === 'offline') setStatus('unconfirmed');
    },

    commitWrite(path, write) {
      expectResponse();
      return monitorRequest(remote.commitWrite(path, write));
    },

    listenToQuery(query, { onResults, onError }) {
      function handleResults(results) {
        onResults(results);
        recordResponse();
        clearTimeout(listenerTimer);
      }
      expectResponse();
      return remote.listenToQuery(query, { onResults: handleResults, onError });
    },
  };
}
