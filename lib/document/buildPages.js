// Builds the document's page list. An enabled page that has no content is omitted.

import { hasFixedPrice } from '../pricing/methods.js';
import { compareDocuments } from './changes.js';
import { DEFAULT_CHANGE_ORDER_INTRO, DEFAULT_INTRO } from './defaults.js';
import { arrangePages } from './pages.js';
import { isPdfFile } from './traversal.js';

export function toFileRef(file) {
  if (!file) return null;
  const { id, storageKey = null, name, mimeType, sizeBytes } = file;
  return { id, storageKey, name, mimeType, sizeBytes };
}

function fillClientName(text, clientName) {
  return (text ?? '').replace(/\{\s*client\s*\}/gi, () => clientName).trim();
}

function findPhoto(attachments, photoId) {
  return toFileRef(attachments.find(({ id, kind }) => id === photoId && kind === 'photo')?.file);
}

function buildCover({ customPage }, { proposal, attachments, clientName }) {
  const libraryFile = toFileRef(customPage?.file);
  const libraryPhoto = libraryFile && !isPdfFile(libraryFile) ? libraryFile : null;
  return {
    body: fillClientName(customPage?.body, clientName),
    file: findPhoto(attachments, proposal.coverPhotoId) ?? libraryPhoto,
  };
}

function buildIntro({ customPage }, { clientName, baseVersion }) {
  const defaultIntro =
    baseVersion?.status === 'accepted' ? DEFAULT_CHANGE_ORDER_INTRO : DEFAULT_INTRO;
  const intro = customPage?.body?.trim() ? customPage : defaultIntro;
  return {
    title: fillClientName(intro.title, clientName),
    body: fillClientName(intro.body, clientName),
  };
}

function buildChanges(page, { content, baseVersion }) {
  if (!baseVersion) return null;

  const { entries, price } = compareDocuments(
    JSON.parse(baseVersion.documentJson),
    content,
    baseVersion.decision?.upgradeIds,
  );
  if (entries.length === 0 && (price === null || price.difference === '0.00')) return null;
  return {
    baseVersion: baseVersion.version,
    isChangeOrder: baseVersion.status === 'accepted',
    entries,
    price,
  };
}

function buildPhotos(page, { proposal, attachments }) {
  const files = (proposal.photoIds ?? []).map((id) => findPhoto(attachments, id)).filter(Boolean);
  return files.length > 0 ? { files } : null;
}

function buildStandardInfo(page, { standardInfo, clientName }) {
  const items = standardInfo
    .filter((item) => item.enabled)
    .sort((left, right) => (left.sort ?? 0) - (right.sort ?? 0))
    .map(({ title, body }) => ({ title, body: fillClientName(body, clientName) }));
  return items.length > 0 ? { items } : null;
}

function buildTerms(page, { termsText, clientName }) {
  const body = fillClientName(termsText, clientName);
  return body ? { body } : null;
}

function buildUpload({ title, customPage }) {
  return customPage.file ? { title, file: toFileRef(customPage.file) } : null;
}

const PAGE_BUILDERS = {
  cover: buildCover,
  intro: buildIntro,
  changes: buildChanges,
  scope: () => ({}),
  photos: buildPhotos,
  standardInfo: buildStandardInfo,
  terms: buildTerms,
  signature: (page, { content }) => (hasFixedPrice(content.pricing.method) ? {} : null),
  upload: buildUpload,
};

export function buildPages(sources) {
  return arrangePages(sources.proposal, sources.customPages)
    .filter((page) => page.isEnabled)
    .flatMap((page) => {
      const fields = PAGE_BUILDERS[page.kind](page, sources);
      return fields ? [{ id: page.id, kind: page.kind, ...fields }] : [];
    });
}
