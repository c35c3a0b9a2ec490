// Generated images and PDFs for tests of the printed proposal.

import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';

const PHONE_PHOTO_SIZE = [4032, 3024];
const NOISE_CELL_SIZE = 4;
const JPEG_START_MARKER_LENGTH = 2;

// An APP1 segment whose only EXIF entry is Orientation = 6: rotate 90 degrees clockwise.
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a canvas of equal vertical stripes, one for each of `colors`. */
function drawStripes([width, height], colors) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const stripeWidth = width / colors.length;
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index * stripeWidth, 0, stripeWidth, height);
  });
  return canvas;
}

export function createRedPng(width, height) {
  return drawStripes([width, height], ['red']).toBuffer('image/png');
}

/** Returns a 4032 x 3024 JPEG with orientation 6. Shown upright, it is red above blue. */
export function createSidewaysJpeg() {
  const jpeg = drawStripes(PHONE_PHOTO_SIZE, ['red', 'blue']).toBuffer('image/jpeg');
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    ORIENTATION_SEGMENT,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}

/** Returns a phone-size JPEG of noise, which compresses worse than a photo. `seed` varies it. */
export function createNoiseJpeg(seed) {
  const noise = createCanvas(...PHONE_PHOTO_SIZE.map((length) => length / NOISE_CELL_SIZE));
  const pixels = noise.getContext('2d').createImageData(noise.width, noise.height);
  let state = seed;
  for (let index = 0; index < pixels.data.length; index += 1) {
    state = Math.imul(state, 1664525) + 1013904223;
    const isAlphaChannel = index % 4 === 3;
    pixels.data[index] = isAlphaChannel ? 255 : state >>> 24;
  }
  noise.getContext('2d').putImageData(pixels, 0, 0);

  const photo = createCanvas(...PHONE_PHOTO_SIZE);
  photo.getContext('2d').drawImage(noise, 0, 0, ...PHONE_PHOTO_SIZE);
  return photo.toBuffer('image/jpeg', 60);
}

/** Resolves to a PDF with one page for each of `pageTexts`. `security` encrypts it. */
export async function createTextPdf(pageTexts, security) {
  const pdf = await PDFDocument.create();
  pageTexts.forEach((text) => pdf.addPage().drawText(text, { x: 72, y: 700 }));
  if (security) pdf.encrypt(security);
  return Buffer.from(await pdf.save());
}
