// Scales and compresses an image on phones. The manipulator applies the EXIF orientation.

import { ImageManipulator } from 'expo-image-manipulator';

import { encodeWithinLimit, fitSize } from '@lib/printImages';

/** Resolves to a data URI of the upright image at `uri`. */
export async function shrinkImage({ uri, mimeType, maxEdge, maxBytes }) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let scaled;
  try {
    original = await context.renderAsync();
    scaled = await context.resize(fitSize(original, maxEdge)).renderAsync();
    const encodeBase64 = async ({ format, quality }) =>
      (await scaled.saveAsync({ format, compress: quality, base64: true })).base64;
    return await encodeWithinLimit({ mimeType, maxBytes, encodeBase64 });
  } finally {
    // A decoded phone photo holds about 50 MB of native memory until it is released.
    [scaled, original, context].forEach((sharedObject) => sharedObject?.release());
  }
}
