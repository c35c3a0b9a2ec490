// Which cached collections a device must drop when an assignment allows less than it did.

import { getAttachmentsPath, getMessagesPath, getProposalPath } from '../documentPaths.js';
import { SCOPE_COLLECTIONS } from '../scope/workingCopy.js';

const SCOPE_PERM_COLLECTIONS = [...SCOPE_COLLECTIONS, 'clauses'];

/** `previous` is { proposalId, opportunityId, perms, thread }; `current` is { perms, thread }. */
export function listPathsToPurge(previous, current) {
  const proposalPath = getProposalPath(previous.proposalId);
  const attachmentPaths = [getAttachmentsPath(previous.opportunityId)];
  const pathsByPerm = {
    scope: SCOPE_PERM_COLLECTIONS.map((collectionId) => `${proposalPath}/${collectionId}`),
    photos: attachmentPaths,
    files: attachmentPaths,
    pricing: [`${proposalPath}/prices`],
  };
  const removedPerms = previous.perms.filter((perm) => !current.perms.includes(perm));
  const paths = new Set(removedPerms.flatMap((perm) => pathsByPerm[perm]));
  if (previous.thread !== current.thread) paths.add(getMessagesPath(previous.proposalId));
  return [...paths];
}
