// Changes to the team. Each needs a connection, and rejects without one.

import { callFunction } from '@services/firebase';

// Passing a member's work to the company's owner can touch thousands of documents.
const DEPARTURE_OPTIONS = { timeoutMs: 300_000 };

function updateTeam(action, input, options) {
  return callFunction('updateTeam', { action, ...input }, options);
}

export const inviteMember = (email, requestId) => updateTeam('invite', { email, requestId });
export const cancelInvitation = (email) => updateTeam('cancelInvitation', { email });
export const acceptInvitation = (companyId) => updateTeam('accept', { companyId });
export const declineInvitation = (companyId) => updateTeam('decline', { companyId });
export const setAdmin = (userId, admin) => updateTeam('setAdmin', { userId, admin });
export const removeMember = (userId) => updateTeam('remove', { userId }, DEPARTURE_OPTIONS);
export const leaveTeam = (companyId) => updateTeam('leave', { companyId }, DEPARTURE_OPTIONS);
