// Adds, changes and deletes an opportunity's attachments. An attachment has the id of its file.

import { getAttachmentsPath } from '@lib/documentPaths';
import { listAttachmentKinds } from '@lib/files';
import { createDocument, getSyncUserId, updateDocument } from '@services/sync';

import { deleteDocumentWithFile } from './fileDocuments';
import { enqueueUpload } from './uploads';

function createTarget(opportunityId, { id, kind, file }) {
  const path = `${getAttachmentsPath(opportunityId)}/${id}`;
  return { file, kind, path, field: 'file', discardFields: { deleted: true } };
}

export function addAttachment(opportunityId, file) {
  const [kind] = listAttachmentKinds(file);
  const target = createTarget(opportunityId, { id: file.id, kind, file });
  createDocument(target.path, { kind, file, uploadedBy: getSyncUserId(), createdAt: Date.now() });
  enqueueUpload(target);
}

export function setAttachmentKind(opportunityId, attachment, kind) {
  updateDocument(createTarget(opportunityId, attachment).path, { kind });
}

export function deleteAttachment(opportunityId, attachment) {
  deleteDocumentWithFile({
    ...createTarget(opportunityId, attachment),
    message: `Deleted ${attachment.file.name}.`,
  });
}
