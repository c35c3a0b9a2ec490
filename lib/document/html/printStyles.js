// The style sheet for paper: page size, sheet breaks, the cover, the letter and the footer.

import { FOOTER_HEIGHT, PAGE_MARGINS, PAGE_SIZE } from '../../pdf/pageLayout.js';

// iOS prints a CSS pixel as 0.8 pt and Chromium as 0.75 pt. A full-page box must fit both.
const MAX_POINTS_PER_PIXEL = 0.8;

const { top, right, bottom, left } = PAGE_MARGINS;
const FULL_PAGE_HEIGHT_PX =
  Math.floor((PAGE_SIZE.height - top - bottom) / MAX_POINTS_PER_PIXEL) - 2;
const FOOTER_HEIGHT_PX = Math.floor(FOOTER_HEIGHT / MAX_POINTS_PER_PIXEL);

// Only iOS supports -webkit-touch-callout. It takes its margins from the print options, and since
// iOS 18.2 would subtract those of @page from the remaining area again.
export const PRINT_STYLES = `
@supports not (-webkit-touch-callout: none) {
  @page { size: ${PAGE_SIZE.width}pt ${PAGE_SIZE.height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
}
html { font-size: 12.5px; text-rendering: geometricPrecision; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1px; }
.page-signature { break-before: avoid; }
.new-sheet { page-break-before: always; }
.new-sheet > .block:first-child, .page:first-child > .block:first-child { margin-top: 0; }

.cover { display: flex; flex-direction: column; height: ${FULL_PAGE_HEIGHT_PX}px; overflow: hidden; }
.cover .letterhead { padding-bottom: 1.8rem; border: 0; }
.cover-panel { position: relative; flex: 1; display: flex; flex-direction: column; overflow: hidden; background: var(--brand); color: var(--on-brand); }
.cover-picture { flex: 1; min-height: 0; }
.cover-picture img { display: block; width: 100%; height: 100%; object-fit: cover; }
.cover-drawing { position: absolute; width: 100%; height: 100%; }
.cover-text { position: relative; padding: 2.4rem 2.8rem 2.8rem; }
.cover-text.beside-drawing { width: 66%; padding-right: 1.5rem; }
.cover-text .eyebrow { margin-bottom: 0.6rem; color: inherit; font-size: 1.25rem; font-weight: 400; }
.cover-text h1 { color: inherit; font-size: 3.2rem; line-height: 1.08; letter-spacing: -0.025em; }
.cover-text h1.long { font-size: 1.9rem; line-height: 1.2; }
.tagline { margin-top: 1rem; font-size: 1.1rem; }
.cover-facts { display: grid; grid-template-columns: 5fr 4fr auto; gap: 1.8rem; padding-top: 2.2rem; }
.cover-facts .strong { margin: 0.2rem 0; font-size: 1.25rem; line-height: 1.25; }

.letter { margin: 7rem 11% 0; font-size: 1.18rem; line-height: 1.6; }
.letter h1 { margin-top: 0.5rem; }
.letter-body { margin-top: 2rem; }
.letter-sender { margin-top: 2.4rem; padding-left: 1rem; border-left: 2px solid var(--brand); font-size: 1rem; line-height: 1.5; }
.letter-sender .strong { font-size: 1.12rem; }

.uploaded-page { display: block; width: 100%; height: ${FULL_PAGE_HEIGHT_PX}px; object-fit: contain; }

.footer { height: ${FOOTER_HEIGHT_PX}px; padding-top: 7px; border-top: 1px solid var(--border); color: var(--secondary); font-size: 10px; line-height: 15px; }
.footer p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.footer p:first-child { margin-right: 14%; }

@media screen {
  body { max-width: 816px; margin: 0 auto; padding: min(72px, 5vw); background: var(--paper); }
  .new-sheet { margin-top: 3rem; padding-top: 3rem; border-top: 1px dashed var(--rule); }
}
@media screen and (max-width: 560px) {
  .cover { height: auto; }
  .cover-panel { flex: none; min-height: 18rem; }
  .cover-picture { flex: auto; }
  .cover-text h1 { font-size: 2rem; }
  .cover-facts { grid-template-columns: 1fr; gap: 1rem; }
  .letter { margin: 2rem 0 0; }
  .uploaded-page { height: auto; }
}`;
