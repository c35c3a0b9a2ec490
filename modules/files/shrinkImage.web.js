// Scales and compresses an image on a canvas. expo-image-manipulator resamples in JavaScript here.

import { COLORS } from '@constants/theme';
import { encodeWithinLimit, fitSize } from '@lib/printImages';

function drawBitmap(bitmap, { width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas;
}

// JPEG has no alpha channel, and a canvas encodes transparent pixels as black.
function fillBackground(canvas) {
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = COLORS.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
}

/** Resolves to a data URI of the upright image at `uri`. */
export async function shrinkImage({ uri, mimeType, maxEdge, maxBytes }) {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const canvas = drawBitmap(bitmap, fitSize(bitmap, maxEdge));
  bitmap.close();

  function encodeBase64({ format, quality }) {
    if (format === 'jpeg') fillBackground(canvas);
    return canvas.toDataURL(`image/${format}`, quality).split(',')[1];
  }
  return encodeWithinLimit({ mimeType, maxBytes, encodeBase64 });
}
