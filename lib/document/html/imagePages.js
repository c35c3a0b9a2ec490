// Job photos, three across, and uploaded images that fill a page of their own.

import { html } from '../../html.js';
import { renderHeadedBlocks, renderHeading } from './blocks.js';

const PHOTOS_PER_ROW = 3;
const MAX_UNBREAKABLE_ROW_COUNT = 2;

export function renderPhotosPage({ files }, { images }) {
  const photos = files
    .filter((file) => images[file.id])
    .map(
      (file, index) =>
        html`<div class="photo">
          <img src="${images[file.id]}" alt="Job photo ${index + 1}" />
        </div>`,
    );
  if (photos.length === 0) return null;

  const rows = Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) => {
    const startIndex = rowIndex * PHOTOS_PER_ROW;
    return html`<div class="photo-row unbreakable">
      ${photos.slice(startIndex, startIndex + PHOTOS_PER_ROW)}
    </div>`;
  });
  return html`<section class="block ${rows.length <= MAX_UNBREAKABLE_ROW_COUNT && 'unbreakable'}">
    ${renderHeadedBlocks(renderHeading('Job photos'), rows)}
  </section>`;
}

/** Renders nothing for an uploaded PDF, whose pages are merged after printing. */
export function renderUploadPage({ title, file }, { images }) {
  if (!images[file.id]) return null;
  return html`<img class="uploaded-page" src="${images[file.id]}" alt="${title}" />`;
}
