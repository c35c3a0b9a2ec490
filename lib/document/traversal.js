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
