// File limits, categories and names.

import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import {
  findFileProblem,
  getFileCategory,
  getStoredFileName,
  listAttachmentKinds,
  listPermittedKinds,
  normalizeFileMetadata,
  sanitizeFileName,
} from '../../lib/files.js';
import { MAX_FILE_BYTES, MAX_NAME_LENGTH, MAX_VIDEO_BYTES } from '../../lib/limits.js';

const PDF = { id: 'a1', name: 'Plan.pdf', mimeType: 'application/pdf', sizeBytes: 1 };
const VIDEO = { id: 'b2', name: 'Walk.mov', mimeType: 'video/quicktime', sizeBytes: 1 };

test('a file of exactly its limit is accepted', () => {
  assert.equal(findFileProblem({ ...PDF, sizeBytes: MAX_FILE_BYTES }), null);
  assert.equal(findFileProblem({ ...VIDEO, sizeBytes: MAX_VIDEO_BYTES }), null);
});

test('a file one byte over 25 MB is refused with its size and the limit', () => {
  assert.equal(
    findFileProblem({ ...PDF, sizeBytes: MAX_FILE_BYTES + 1 }),
    '“Plan.pdf” is 25.1 MB. A file can be up to 25 MB.',
  );
});

test('a video one byte over 100 MB is refused with its size and the limit', () => {
  assert.equal(
    findFileProblem({ ...VIDEO, sizeBytes: MAX_VIDEO_BYTES + 1 }),
    '“Walk.mov” is 100.1 MB. A video can be up to 100 MB.',
  );
});

test('an empty file is refused', () => {
  assert.equal(findFileProblem({ ...PDF, sizeBytes: 0 }), '“Plan.pdf” is empty.');
});

test('a file of another category is refused with the accepted ones', () => {
  assert.match(findFileProblem(VIDEO, ['image', 'pdf']), /Choose a JPEG or PNG image or a PDF\.$/);
});

test('a missing or generic MIME type is inferred from the extension', () => {
  for (const mimeType of [undefined, '', 'application/octet-stream']) {
    assert.equal(normalizeFileMetadata({ name: 'SCAN.PDF', mimeType }).mimeType, 'application/pdf');
  }
});

test('a long name is truncated to the limit and keeps its extension', () => {
  const { name } = normalizeFileMetadata({ name: `${'x'.repeat(300)}.pdf` });
  assert.equal(name.length, MAX_NAME_LENGTH);
  assert.ok(name.endsWith('….pdf'));
});

test('truncation does not split a surrogate pair', () => {
  assert.ok(normalizeFileMetadata({ name: `${'🔨'.repeat(150)}.pdf` }).name.isWellFormed());
});

test('an SVG is not treated as an image', () => {
  assert.equal(getFileCategory({ mimeType: 'image/svg+xml' }), 'other');
});

test('the default attachment kind follows the category', () => {
  const defaultKinds = ['image/jpeg', 'video/mp4', 'application/pdf', 'application/zip'].map(
    (mimeType) => listAttachmentKinds({ mimeType })[0],
  );
  assert.deepEqual(defaultKinds, ['photo', 'video', 'plan', 'other']);
});

test('the photos permission covers only photos and video', () => {
  assert.deepEqual(listPermittedKinds(['scope', 'photos', 'pricing']), ['photo', 'video']);
});

test('a stored file name has the extension of its MIME type', () => {
  assert.equal(getStoredFileName({ id: 'a1', name: 'IMG.HEIC', mimeType: 'image/jpeg' }), 'a1.jpg');
});

test('a file id cannot name another directory', () => {
  assert.equal(getStoredFileName({ ...PDF, id: '../x' }), '___x.pdf');
});

test('a shared file name has no reserved characters', () => {
  assert.equal(sanitizeFileName('Bath 1/2: 36" vanity.pdf'), 'Bath 1_2_ 36_ vanity.pdf');
});

test('a shared file name fits in 255 bytes', () => {
  assert.ok(Buffer.byteLength(sanitizeFileName(`${'王'.repeat(200)}.pdf`)) <= 255);
});

test('a file name loses the characters that Android rejects in a URI', () => {
  assert.equal(sanitizeFileName('Plan [rev^2].pdf'), 'Plan _rev_2_.pdf');
});
