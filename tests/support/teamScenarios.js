// Starting points for team tests: a Pro contractor with an assignee, or with a teammate.

import { randomUUID } from 'node:crypto';

import { readDocument } from '../../functions/shared/documents.js';
import {
  arrangeAssignment,
  arrangeMember,
  arrangeProposal,
  arrangeUser,
  writeDocuments,
} from './arrange.js';

export async function arrangeJob() {
  const [owner, assignee] = await Promise.all([
    arrangeUser({ name: 'Dana Sample', plan: 'pro' }),
    arrangeUser({ name: 'Tom Sample' }),
  ]);
  const proposal = await arrangeProposal(owner);
  const target = { proposalId: proposal.id, assignmentId: assignee.userId };
  return { owner, assignee, proposal, target };
}

/** Takes the options of arrangeAssignment. */
export async function arrangeAssignedJob(options) {
  const job = await arrangeJob();
  await arrangeAssignment(job.owner, job.proposal, job.assignee, options);
  return job;
}

export function readAssignment(proposal, { userId }) {
  return readDocument(`proposals/${proposal.id}/assignments/${userId}`);
}

/** Takes the options of arrangeMember. `memberBeforeJoining` has the member's own `companyId`. */
export async function arrangeTeam(options) {
  const [owner, memberBeforeJoining] = await Promise.all([
    arrangeUser({ name: 'Dana Sample', plan: 'pro' }),
    arrangeUser({ name: 'Priya Sample', company: { name: 'Sample Take-Offs' } }),
  ]);
  const member = await arrangeMember(owner, memberBeforeJoining, options);
  return { owner, member, memberBeforeJoining, companyId: owner.companyId };
}

/** Creates an item of `user` in the library collection `collectionId`. */
export async function arrangeLibraryItem({ userId, companyId }, collectionId) {
  const id = randomUUID();
  const path = `${collectionId}/${id}`;
  await writeDocuments({ [path]: { ownerId: userId, companyId, name: 'Sample', updatedAt: 1 } });
  return { id, path };
}
