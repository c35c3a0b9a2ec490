// How far the user has read each thread of a proposal: the `createdAt` of the newest message seen.

import { getUserState, setUserState, useUserState } from '@modules/account';

const NO_MARKERS = {};

const getStateKey = (proposalId) => `read-${proposalId}`;

/** Returns the markers by thread id, or null while they are unknown. */
export function useReadMarkers(proposalId) {
  const [readMarkers, , status] = useUserState(getStateKey(proposalId), NO_MARKERS);
  return status === 'ready' ? readMarkers : null;
}

export function markThreadRead(proposalId, threadId, readAt) {
  const key = getStateKey(proposalId);
  setUserState(key, { ...getUserState(key, NO_MARKERS), [threadId]: readAt });
}
