// An opportunity's attachments, newest first.

import { useMemo } from 'react';

import { getAttachmentsPath } from '@lib/documentPaths';
import { listPermittedKinds } from '@lib/files';
import { useCollection } from '@services/sync';

function createQuery(opportunityId, perms) {
  if (!opportunityId) return null;
  const path = getAttachmentsPath(opportunityId);
  if (!perms) return { path };
  const kinds = listPermittedKinds(perms);
  const where = [
    ['kind', 'in', kinds],
    ['deleted', '==', false],
  ];
  return kinds.length > 0 ? { path, where } : null;
}

// `createdAt` is the time of the sync, so it would shuffle files that were added offline or
// together. Its stamp is the time at which each was added.
function compareNewestFirst(left, right) {
  return right.stamps.createdAt.localeCompare(left.stamps.createdAt, 'en');
}

/** All but the owner pass `perms`, because the rules refuse them other kinds and tombstones. */
export function useAttachments(opportunityId, perms) {
  const { documents, status } = useCollection(createQuery(opportunityId, perms));
  const attachments = useMemo(() => [...documents].sort(compareNewestFirst), [documents]);
  return { attachments, status };
}
