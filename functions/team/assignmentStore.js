// Writes assignments together with the fields derived from them, which the rules and lists read:
// `assigneeIds` and `nextBidDueAt` of the proposal, and `assigneeIds` and grants of its opportunity.
//
// Each transaction here reads the opportunity first and then writes it, which serializes them.
// The queries after that read therefore take no locks, which would block other users' writes.

import {
  getAssignmentPath,
  getAssignmentsPath,
  getOpportunityPath,
  getProposalPath,
} from '../../lib/documentPaths.js';
import { collectGrants, findNextDueDate, getThread } from '../../lib/team/assignments.js';
import {
  deleteDocument,
  readCollection,
  readDocument,
  runTransaction,
  writeDocument,
  writeStampedDocument,
} from '../shared/documents.js';

export function readAssignments(proposalId) {
  return readCollection({ path: getAssignmentsPath(proposalId) });
}

/** Resolves to the opportunity, and the assignments of each undeleted proposal of its owner. */
async function loadOpportunityAccess(opportunityId, transaction) {
  const opportunity = await readDocument(getOpportunityPath(opportunityId), transaction);
  const where = [
    ['opportunityId', '==', opportunityId],
    ['ownerId', '==', opportunity.ownerId],
    ['deleted', '==', false],
  ];
  const assignmentsByProposalId = new Map();
  for (const { id } of await readCollection({ path: 'proposals', where })) {
    assignmentsByProposalId.set(id, await readAssignments(id));
  }
  return { opportunity, assignmentsByProposalId };
}

function writeOpportunityAccess(transaction, { opportunity, assignmentsByProposalId }) {
  const path = getOpportunityPath(opportunity.id);
  const grants = collectGrants([...assignmentsByProposalId.values()].flat());
  for (const userId of opportunity.assigneeIds ?? []) {
    if (!grants.has(userId)) deleteDocument(transaction, `${path}/grants/${userId}`);
  }
  for (const [userId, perms] of grants) {
    writeDocument(transaction, `${path}/grants/${userId}`, { perms });
  }
  writeStampedDocument(transaction, path, opportunity, {
    assigneeIds: [...grants.keys()],
    updatedAt: Date.now(),
  });
}

/** Stores the complete `assignment` under its `id`. It reads, so it must precede other writes. */
export async function saveAssignment(transaction, proposal, assignment) {
  const access = await loadOpportunityAccess(proposal.opportunityId, transaction);
  const storedAssignments = await readAssignments(proposal.id);
  const assignments = [...storedAssignments.filter(({ id }) => id !== assignment.id), assignment];
  if (access.assignmentsByProposalId.has(proposal.id)) {
    access.assignmentsByProposalId.set(proposal.id, assignments);
  }

  const { id, ...fields } = assignment;
  const thread = getThread(assignment);
  writeDocument(transaction, getAssignmentPath(proposal.id, id), { ...fields, thread });
  writeStampedDocument(transaction, getProposalPath(proposal.id), proposal, {
    assigneeIds: [...collectGrants(assignments).keys()],
    nextBidDueAt: findNextDueDate(assignments),
  });
  writeOpportunityAccess(transaction, access);
}

/** Deleting a proposal ends its assignees' access to the job, and restoring it gives it back. */
export async function handleProposalUpdate({ data: { before, after } }) {
  const hasAssignees = after.get('assigneeIds')?.length > 0;
  if (!hasAssignees || before.get('deleted') === after.get('deleted')) return;
  await runTransaction(async (transaction) => {
    const access = await loadOpportunityAccess(after.get('opportunityId'), transaction);
    writeOpportunityAccess(transaction, access);
  });
}
