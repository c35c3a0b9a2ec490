// Which cached collections a device must drop when an assignment allows less than it did.

import { getAttachmentsPath, getMessagesPath, getProposalPath } from '../documentPaths.js';
import { listPermittedKinds } from '../files.js';
import { listPermittedCollections } from './assignments.js';

/** `previous` is { proposalId, opportunityId, perms, thread }; `current` is { perms, thread }. */
export function listPathsToPurge(previous, current) {
  const { proposalId, opportunityId } = previous;
  const removedPerms = previous.perms.filter((perm) => !current.perms.includes(perm));
  const paths = listPermittedCollections(removedPerms).map(
    (collection) => `${getProposalPath(proposalId)}/${collection}`,
  );
  if (listPermittedKinds(removedPerms).length > 0) paths.push(getAttachmentsPath(opportunityId));
  if (previous.thread !== current.thread) paths.push(getMessagesPath(proposalId));
  return paths;
}
