// The cover: letterhead, the job photo or a line drawing, the title, and the parties.

import { formatLongDate } from '../../dates.js';
import { html } from '../../html.js';
import { formatProposalNumber, getDocumentKind } from '../labels.js';
import { renderFact, renderParagraphs } from './blocks.js';
import { renderLetterhead } from './letterhead.js';

const LONG_TITLE_LENGTH = 60;

// The distance of each edge in a door casing's profile from the casing's outer edge.
const CASING_EDGE_OFFSETS = [0, 14, 20, 46, 118, 126, 150, 164, 170];

function renderCasingDrawing() {
  const edges = CASING_EDGE_OFFSETS.map((offset) => `M0 ${56 + offset}H${616 - offset}V900`);
  return html`<svg
    class="cover-drawing"
    viewBox="0 0 672 900"
    preserveAspectRatio="xMaxYMin slice"
    aria-hidden="true"
  >
    <path d="M0 56H616L446 226H0Z" fill="currentColor" fill-opacity="0.05" />
    <path d="M616 56V900H446V226Z" fill="currentColor" fill-opacity="0.1" />
    <path
      d="${edges.join('')}M616 56L446 226"
      fill="none"
      stroke="currentColor"
      stroke-opacity="0.3"
    />
  </svg>`;
}

export function renderCoverPage(page, { document, images }) {
  const { title, client, company, sender } = document;
  const photoUri = page.file && images[page.file.id];

  return html`<div class="cover">
    ${renderLetterhead(document, images)}
    <div class="cover-panel">
      <div class="cover-picture">
        ${photoUri ? html`<img src="${photoUri}" alt="Job photo" />` : renderCasingDrawing()}
      </div>
      <div class="cover-text ${!photoUri && 'beside-drawing'}">
        <p class="eyebrow">${getDocumentKind(document)}</p>
        <h1 class="${title.length > LONG_TITLE_LENGTH && 'long'}">${title}</h1>
        ${page.body && html`<div class="tagline">${renderParagraphs(page.body)}</div>`}
      </div>
    </div>
    <dl class="cover-facts">
      ${renderFact({ label: 'Prepared for', value: client.name, details: [client.address] })}
      ${renderFact({ label: 'Prepared by', value: sender.name || company.name, details: [sender.name && company.name] })}
      ${renderFact({ label: 'Date', value: formatLongDate(document.date), details: [`No. ${formatProposalNumber(document)}`] })}
    </dl>
  </div>`;
}
