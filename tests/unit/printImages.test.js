// The size and encoding of printed images.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  encodeWithinLimit,
  fitSize,
  getPrintImageLimits,
  PRINT_IMAGE_LIMITS,
} from '../../lib/printImages.js';

/** Resolves to the chosen encoding, for an encoder that gives 750 bytes at quality 1. */
async function chooseEncoding(mimeType, maxBytes) {
  let lastEncoding;
  function encodeBase64(encoding) {
    lastEncoding = encoding;
    return 'A'.repeat(encoding.quality * 1000);
  }
  await encodeWithinLimit({ mimeType, maxBytes, encodeBase64 });
  return lastEncoding;
}

test('a large image is scaled down in proportion', () => {
  assert.deepEqual(fitSize({ width: 3024, height: 4032 }, 1000), { width: 750, height: 1000 });
});

test('a small image is not scaled up', () => {
  assert.deepEqual(fitSize({ width: 240, height: 30 }, 600), { width: 240, height: 30 });
});

test('a photo gets the best JPEG quality that fits', async () => {
  assert.deepEqual(await chooseEncoding('image/jpeg', 500), { format: 'jpeg', quality: 0.6 });
});

test('a PNG logo stays a PNG, so that it keeps its transparency', async () => {
  const { format } = await chooseEncoding('image/png', PRINT_IMAGE_LIMITS.logo.maxBytes);
  assert.equal(format, 'png');
});

test('a PNG that is too large becomes a JPEG', async () => {
  assert.equal((await chooseEncoding('image/png', 700)).format, 'jpeg');
});

test('each image gets the limits of its largest use', () => {
  const [logo, cover, photo] = [{ id: 'logo' }, { id: 'cover' }, { id: 'photo' }];
  const document = { company: { logo }, pages: [{ file: cover }, { files: [cover, photo] }] };
  assert.deepEqual(
    [logo, cover, photo].map((file) => getPrintImageLimits(document, file)),
    [PRINT_IMAGE_LIMITS.logo, PRINT_IMAGE_LIMITS.page, PRINT_IMAGE_LIMITS.photo],
  );
});
