// Writes custom pages together with their files, and checks a picked file.

import { getFileCategory } from '@lib/files';
import { getItemPath } from '@lib/library/items';
import { deleteDocumentWithFile, enqueueUpload, readFileBytes, saveFile } from '@modules/files';
import { inspectPdf } from '@services/pdf';
import { createId } from '@services/sync';

import { createItem, updateItem } from '../libraryService';

const COLLECTION = 'customPages';

function createFileTarget(pageId, file) {
  return { file, kind: 'page', path: getItemPath(COLLECTION, pageId), field: 'file' };
}

/** Resolves to the reason why the staged `file` cannot be printed, or to null. */
export async function findPageFileProblem(file, services) {
  if (getFileCategory(file) !== 'pdf') return null;
  const { problem } = await inspectPdf(await readFileBytes(file, services));
  return problem;
}

export function createPage(fields) {
  // A proposal uses the cover and the intro with the lowest ids, so ids follow creation order.
  const pageId = createItem(COLLECTION, fields, `${Date.now()}-${createId()}`);
  if (!fields.file) return;
  const discardFields = fields.kind === 'upload' ? { deleted: true } : { file: null };
  enqueueUpload({ ...createFileTarget(pageId, fields.file), discardFields });
}

export function updatePage(page, { file = page.file, ...fields }) {
  updateItem(COLLECTION, page.id, fields);
  if (file?.id !== page.file?.id) {
    saveFile({ ...createFileTarget(page.id, file), previousFile: page.file });
  }
}

export function deletePage(page, message) {
  deleteDocumentWithFile({ ...createFileTarget(page.id, page.file), message });
}
