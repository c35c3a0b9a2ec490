// Markup that several pages share: paragraphs, headed blocks, facts and amount rows.

import { html } from '../../html.js';

/** Returns one <p> per line of `text`. A line that follows a blank line is spaced apart. */
export function renderParagraphs(text) {
  const lines = text.trim().split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    if (!line.trim()) return [];
    const followsBlankLine = index > 0 && !lines[index - 1].trim();
    return [html`<p class="${followsBlankLine && 'spaced'}">${line}</p>`];
  });
}

/** WebKit ignores `break-after: avoid`, so `heading` shares an unbreakable box with one block. */
export function renderHeadedBlocks(heading, [firstBlock, ...otherBlocks]) {
  return html`<div class="unbreakable">${heading}${firstBlock}</div>
    ${otherBlocks}`;
}

export function renderHeading(title, caption) {
  return html`<div class="heading">
    <h2>${title}</h2>
    ${caption && html`<p>${caption}</p>`}
  </div>`;
}

export function renderTitle(eyebrow, title) {
  return html`<div class="title">
    <p class="eyebrow">${eyebrow}</p>
    <h1>${title}</h1>
  </div>`;
}

/** Joins the non-blank `texts` with dots. <bdi> stops right-to-left text from reordering them. */
export function renderDottedList(texts) {
  return texts.filter(Boolean).map((text, index) => html`${index > 0 && ' · '}<bdi>${text}</bdi>`);
}

export function renderFact({ label, value, details = [] }) {
  return html`<div class="fact">
    <dt>${label}</dt>
    <dd class="strong"><bdi>${value}</bdi></dd>
    ${details.filter(Boolean).map((detail) => html`<dd><bdi>${detail}</bdi></dd>`)}
  </div>`;
}

/** Renders `label` and `details` on the left, then an optional `note`, then `value`. */
export function renderAmountRow({ label, details, note, value, className }) {
  return html`<div class="row ${className}">
    <div class="row-label">
      <p>${label}</p>
      ${details && html`<div class="secondary">${details}</div>`}
    </div>
    ${note && html`<p class="row-note">${note}</p>`}
    <p class="amount">${value}</p>
  </div>`;
}

export function renderTotals({ rows, total }) {
  return html`<div class="totals unbreakable">
    ${rows.map(renderAmountRow)} ${renderAmountRow({ ...total, className: 'grand-total' })}
  </div>`;
}
