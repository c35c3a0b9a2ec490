// Rules for files: their categories, attachment kinds, names and size limits.

import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES, MAX_NAME_LENGTH, MAX_VIDEO_BYTES } from './limits.js';

const BYTES_PER_KILOBYTE = 1024;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['avif', 'image/avif'],
  ['bmp', 'image/bmp'],
  ['mp4', 'video/mp4'],
  ['mov', 'video/quicktime'],
  ['webm', 'video/webm'],
  ['pdf', 'application/pdf'],
]);

export const IMAGE_MIME_TYPES = [...new Set(MIME_TYPES_BY_EXTENSION.values())].filter((mimeType) =>
  mimeType.startsWith('image/'),
);

export const FILE_CATEGORIES = ['image', 'video', 'pdf', 'other'];

export const ATTACHMENT_KIND_LABELS = {
  photo: 'Photo',
  video: 'Video',
  plan: 'Plan',
  design: 'Design',
  other: 'Other',
};

const KINDS_BY_CATEGORY = {
  image: ['photo', 'plan', 'design', 'other'],
  video: ['video'],
  pdf: ['plan', 'design', 'other'],
  other: ['other', 'plan', 'design'],
};

const KINDS_BY_PERMISSION = { photos: ['photo', 'video'], files: ['plan', 'design', 'other'] };

const CATEGORY_NAMES = { image: 'a JPEG or PNG image', video: 'a video', pdf: 'a PDF' };

/** Returns one of FILE_CATEGORIES. An image format that cannot be printed, as SVG, is 'other'. */
export function getFileCategory({ mimeType }) {
  if (IMAGE_MIME_TYPES.includes(mimeType)) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType === 'application/pdf' ? 'pdf' : 'other';
}

/** Returns true for an image format that the server or a teammate's browser cannot decode. */
export function needsJpegConversion({ mimeType }) {
  return ['image/heic', 'image/heif', 'image/bmp'].includes(mimeType);
}

/** Returns the attachment kinds that `file` can have. The first is its default. */
export function listAttachmentKinds(file) {
  return KINDS_BY_CATEGORY[getFileCategory(file)];
}

/** Returns the attachment kinds that an assignee with `perms` can read. */
export function listPermittedKinds(perms) {
  return perms.flatMap((permission) => KINDS_BY_PERMISSION[permission] ?? []);
}

/** Returns the lowercase extension of `name` without its dot, or '' if it has none. */
function getNameExtension(name) {
  return /\.([a-z0-9]{1,8})$/i.exec(name)?.[1].toLowerCase() ?? '';
}

/** Returns a unique name to store `file` under. Native players choose a decoder by extension. */
export function getStoredFileName({ id, name, mimeType }) {
  const knownEntry = [...MIME_TYPES_BY_EXTENSION].find(([, type]) => type === mimeType);
  const extension = knownEntry?.[0] ?? getNameExtension(name);
  // `id` can come from another user's document, so it must not be able to name a directory.
  return `${id.replace(/[^\w-]/g, '_')}.${extension || 'bin'}`;
}

/** Shortens `name` to `maxLength` UTF-16 code units, and keeps its extension. */
function truncateFileName(name, maxLength) {
  if (name.length <= maxLength) return name;
  const extension = getNameExtension(name);
  const suffix = extension ? `….${extension}` : '…';
  return name.slice(0, maxLength - suffix.length).replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

/** Returns `name` as a file system accepts it: no reserved characters, at most 255 UTF-8 bytes. */
export function sanitizeFileName(name) {
  // Android parses a file's address with java.net.URI, which also rejects brackets and carets.
  return truncateFileName(name.replace(/[\\/:*?"<>|%#[\]^\r\n\t]|^\./g, '_'), 85);
}

/** Returns a picker's `name` and `mimeType` as a FileRef holds them. Pickers can omit the type. */
export function normalizeFileMetadata({ name, mimeType }) {
  const isTypeKnown = Boolean(mimeType) && mimeType !== UNKNOWN_MIME_TYPE;
  const inferredType = MIME_TYPES_BY_EXTENSION.get(getNameExtension(name)) ?? UNKNOWN_MIME_TYPE;
  return {
    name: truncateFileName(name, MAX_NAME_LENGTH),
    mimeType: isTypeKnown ? mimeType.replace('image/jpg', 'image/jpeg') : inferredType,
  };
}

/** Rounds up, so that a size just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}

/** Returns a message that says why `file` cannot be added, or null. Reads only its metadata. */
export function findFileProblem(file, acceptedCategories = FILE_CATEGORIES) {
  const category = getFileCategory(file);
  if (!acceptedCategories.includes(category)) {
    const acceptedNames = acceptedCategories.map((accepted) => CATEGORY_NAMES[accepted]);
    return `“${file.name}” can’t be used here. Choose ${acceptedNames.join(' or ')}.`;
  }
  if (file.sizeBytes === 0) return `“${file.name}” is empty.`;

  const [subject, maxBytes] =
    category === 'video' ? ['A video', MAX_VIDEO_BYTES] : ['A file', MAX_FILE_BYTES];
  if (file.sizeBytes <= maxBytes) return null;
  const size = formatFileSize(file.sizeBytes);
  return `“${file.name}” is ${size}. ${subject} can be up to ${formatFileSize(maxBytes)}.`;
}

/** Returns the file name `name` without its extension. */
export function getNameStem(name) {
  const extension = getNameExtension(name);
  return extension ? name.slice(0, name.lastIndexOf('.')) : name;
}
