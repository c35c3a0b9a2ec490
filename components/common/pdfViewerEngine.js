// The PDF viewer's calls to pdf.js. It needs a DOM, so Hermes must never load this file.

import { getDocument, TextLayer, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A WebView on a file: URL cannot start a Worker. Once imported, the worker runs in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// iOS refuses a canvas of more than 16 million pixels, and limits the memory of all together.
const MAX_CANVAS_PIXEL_COUNT = 12_000_000;
const MIN_PIXEL_RATIO = 2;

function wrapPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (viewport.width * viewport.height));

  /** Resolves to a canvas that is sharp at `cssWidth`. Rejects when `signal` aborts. */
  async function renderCanvas(cssWidth, signal) {
    const pixelWidth = cssWidth * Math.max(window.devicePixelRatio, MIN_PIXEL_RATIO);
    const scaled = page.getViewport({ scale: Math.min(pixelWidth / viewport.width, maxScale) });
    const canvas = document.createElement('canvas');
    canvas.width = scaled.width;
    canvas.height = scaled.height;
    const renderTask = page.render({ canvas, viewport: scaled });
    signal.addEventListener('abort', () => renderTask.cancel());
    await renderTask.promise;
    return canvas;
  }

  /** Resolves to an element of transparent, selectable text that lies over the canvas. */
  async function renderTextLayer(cssWidth) {
    const container = document.createElement('div');
    container.className = 'pdf-text';
    container.style.setProperty('--total-scale-factor', cssWidth / viewport.width);
    const textContentSource = page.streamTextContent();
    await new TextLayer({ textContentSource, container, viewport }).render();
    return container;
  }

  return { aspectRatio: viewport.width / viewport.height, renderCanvas, renderTextLayer };
}

/** `data` is a Uint8Array or a binary string. */
export async function openPdf(data) {
  const options = { data, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS };
  const pdf = await getDocument(options).promise;
  const getPage = async (pageNumber) => wrapPage(await pdf.getPage(pageNumber));
  const { aspectRatio } = await getPage(1);
  return { pageCount: pdf.numPages, aspectRatio, getPage, close: () => pdf.destroy() };
}
