// Stores sample files and attaches them to opportunities.

import { randomUUID } from 'node:crypto';

import { getAttachmentsPath } from '../../lib/documentPaths.js';
import { writeDocuments } from './arrangers.js';

/** Uploads `file`, which is { name, mimeType, bytes }. Resolves to its FileRef. */
export async function storeFile({ media }, file, kind) {
  const { name, mimeType, bytes } = file;
  const storageKey = await media.upload(file, kind);
  return { id: randomUUID(), storageKey, name, mimeType, sizeBytes: bytes.length };
}

/** The attachment has the id of the FileRef `file`. */
export function attachFile(opportunity, file, kind) {
  const attachment = { kind, file, uploadedBy: opportunity.ownerId, createdAt: Date.now() };
  return writeDocuments({ [`${getAttachmentsPath(opportunity.id)}/${file.id}`]: attachment });
}
