// Stores sample files in the local Media, and attaches them to opportunities.

import { randomUUID } from 'node:crypto';

import { getStoredFileName, listAttachmentKinds } from '../../lib/files.js';
import { writeDocuments } from './arrange.js';
import { STACK } from './stack.js';

/** Resolves to the FileRef of the stored `buffer`. */
export async function arrangeFile({ name, mimeType, buffer }) {
  const file = { id: randomUUID(), name, mimeType, sizeBytes: buffer.length };
  const storageKey = getStoredFileName(file);
  const request = { method: 'PUT', headers: { 'Content-Type': mimeType }, body: buffer };
  const response = await fetch(`${STACK.servicesUrl}/media/${storageKey}`, request);
  if (!response.ok) throw new Error(`PUT of ${storageKey} returned HTTP ${response.status}.`);
  return { ...file, storageKey };
}

/** `upload` is the argument of arrangeFile. The attachment has the id of the resolved FileRef. */
export async function arrangeAttachment(opportunity, upload) {
  const file = await arrangeFile(upload);
  const [kind] = listAttachmentKinds(file);
  const attachment = { kind, file, uploadedBy: opportunity.ownerId, createdAt: Date.now() };
  await writeDocuments({ [`opportunities/${opportunity.id}/attachments/${file.id}`]: attachment });
  return file;
}
