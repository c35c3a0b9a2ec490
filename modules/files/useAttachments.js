// An opportunity's attachments, newest first.

import { useMemo } from 'react';

import { listPermittedKinds } from '@lib/files';
import { useCollection } from '@services/sync';

import { getAttachmentsPath } from './attachmentService';

function createQuery(opportunityId, perms) {
  if (!opportunityId) return null;
  const path = getAttachmentsPath(opportunityId);
  if (!perms) return { path };
  const kinds = listPermittedKinds(perms);
  return kinds.length > 0 ? { path, where: [['kind', 'in', kinds]] } : null;
}

/** An assignee passes their `perms`, because the rules refuse a query for other kinds. */
export function useAttachments(opportunityId, perms) {
  const { documents, status } = useCollection(createQuery(opportunityId, perms));
  const attachments = useMemo(
    () => [...documents].sort((left, right) => right.createdAt - left.createdAt),
    [documents],
  );
  return { attachments, status };
}
