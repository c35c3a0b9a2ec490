// Flat lists of the lines and files in a proposal document.

import { indexById } from '../collections.js';

/** Returns [{ group, section, line }] in print order. */
export function listLines({ groups }) {
  return groups.flatMap((group) =>
    group.sections.flatMap((section) => section.lines.map((line) => ({ group, section, line }))),
  );
}

export function isPdfFile(file) {
  return file.mimeType === 'application/pdf';
}

/** Returns each FileRef of `document` once: the logo, photos and uploaded pages. */
export function listDocumentFiles({ company, pages }) {
  const pageFiles = pages.flatMap((page) => page.files ?? [page.file]);
  return [...indexById([company.logo, ...pageFiles].filter(Boolean)).values()];
}

/** Returns `document` with each FileRef replaced by the one in `files` that has its id, if any. */
export function replaceDocumentFiles(document, files) {
  const filesById = indexById(files);
  const replaceFile = (file) => filesById.get(file?.id) ?? file;
  const pages = document.pages.map((page) => ({
    ...page,
    ...(page.file && { file: replaceFile(page.file) }),
    ...(page.files && { files: page.files.map(replaceFile) }),
  }));
  const company = { ...document.company, logo: replaceFile(document.company.logo) };
  return { ...document, company, pages };
}
