// Wrappers for the team callables, for tests that run them through `call` of setUpBackend.

import { randomUUID } from 'node:crypto';

export function createUnknownEmail() {
  return `unknown-${randomUUID()}@example.com`;
}

/** Each function takes (user, action, input), and supplies a new `requestId` unless one is given. */
export function createTeamRequests(call) {
  const createRequest = (name) => (user, action, input) =>
    call(name, user, { action, requestId: randomUUID(), ...input });
  const updateAssignment = createRequest('updateAssignment');

  return {
    updateAssignment,
    updateOffer: createRequest('updateOffer'),
    updateTeam: createRequest('updateTeam'),
    assignProposal: (owner, proposal, assignees, overrides) =>
      updateAssignment(owner, 'assign', {
        proposalId: proposal.id,
        emails: assignees.map(({ email }) => email),
        purpose: 'bid',
        perms: ['scope', 'photos'],
        ...overrides,
      }),
  };
}
