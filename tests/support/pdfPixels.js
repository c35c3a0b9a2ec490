// Rasterizes a page of a PDF, to measure where something is printed.

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const COLOR_MATCHERS = {
  red: ([red, green, blue]) => red > 220 && green < 40 && blue < 40,
  blue: ([red, green, blue]) => red < 40 && green < 40 && blue > 220,
  nonWhite: (channels) => channels.some((channel) => channel < 250),
};

async function rasterizePage(bytes, pageNumber) {
  const data = new Uint8Array(bytes);
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  await pdf.destroy();
  return image;
}

/** Resolves to the box, in points from the top left, around the pixels of a COLOR_MATCHERS key. */
export async function findColorBounds(bytes, { pageNumber = 1, color }) {
  const { data, width, height } = await rasterizePage(bytes, pageNumber);
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * 4;
      if (!COLOR_MATCHERS[color](data.subarray(offset, offset + 3))) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = y + 1;
    }
  }
  if (bounds.right === 0) throw new Error(`Page ${pageNumber} has no ${color} pixel.`);
  return { ...bounds, aspectRatio: (bounds.right - bounds.left) / (bounds.bottom - bounds.top) };
}
