// Reads a top-level document as the device last knew it, even if it is deleted or now denied.

import { useDocument, useStoredDocuments } from '@services/sync';

/** Returns { collection, id, document, status }. `path` may be null. */
export function useLastKnownDocument(path) {
  const [collection, id] = path?.split('/') ?? [];
  const { status } = useDocument(path);
  const [document = null] = useStoredDocuments(path ? { path: collection, id } : null);
  return { collection, id, document, status };
}
