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
  return kinds.length > 0 ? { path, where: [['kind', 'in', kinds]] } : null;
}

// `createdAt` is the time of the sync, so it would shuffle files that were added offline or
// together. Its stamp is the time at which each was added.
function compareNewestFirst(left, right) {
  return right.stamps.createdAt.localeCompare(left.stamps.createdAt, 'en');
}

/** An assignee passes their `perms`, because the rules refuse a query for other kinds. */
export function useAttachments(opportunityId, perms) {
  const { documents, status } = useCollection(createQuery(opportunityId, perms));
  const attachments = useMemo(() => [...documents].sort(compareNewestFirst), [documents]);
  return { attachments, status };
}
