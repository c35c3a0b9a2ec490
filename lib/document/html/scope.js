// The scope of work: groups, their sections and lines, and the job's notes and exclusions.

import { html } from '../../html.js';
import { formatPrice } from '../../pricing/totals.js';
import { listLineMarks } from '../labels.js';
import { renderHeadedBlocks, renderHeading, renderParagraphs } from './blocks.js';

// A longer list may span pages, since moving it whole could leave much of a page blank.
const MAX_UNBROKEN_CLAUSE_COUNT = 5;

// A section with at most this many paragraphs moves to the next page whole.
const MAX_UNBREAKABLE_PARAGRAPH_COUNT = 5;

const QUANTITY_PATTERN = /(\d[\d,.]{0,16} [A-Z]{2,4}\b)/;

// Splitting on a capturing pattern puts each quantity with its unit at an odd index.
function renderWithUnbrokenQuantities(text) {
  return text
    .split(QUANTITY_PATTERN)
    .map((part, index) => (index % 2 === 1 ? html`<span class="quantity">${part}</span>` : part));
}

function renderMarks(line) {
  return listLineMarks(line).map((mark) => html` <span class="mark">${mark}</span>`);
}

function renderLineParagraphs(line) {
  const [firstLine, ...otherLines] = line.text.trim().split('\n');
  const label = firstLine.startsWith(line.label) ? line.label : '';
  const description = renderWithUnbrokenQuantities(firstLine.slice(label.length));
  return [
    html`<p class="line"><b>${label}</b>${description}${renderMarks(line)}</p>`,
    ...renderParagraphs(otherLines.join('\n')).map(
      (paragraph) => html`<div class="line-detail">${paragraph}</div>`,
    ),
  ];
}

function renderSection(section, { method, groupHeading }) {
  const paragraphs = section.lines.flatMap(renderLineParagraphs);
  const heading = html`${groupHeading}
    <div class="trade-heading">
      <h3>${section.name}</h3>
      ${method === 'per_section' && html`<p class="amount">${formatPrice(section.price)}</p>`}
    </div>`;

  return html`<div
    class="trade ${paragraphs.length <= MAX_UNBREAKABLE_PARAGRAPH_COUNT && 'unbreakable'}"
  >
    ${renderHeadedBlocks(heading, paragraphs)}
  </div>`;
}

function renderGroup(group, method) {
  const heading = html`<div class="heading group-heading">
    <h2>${group.name}</h2>
    ${method === 'per_product' ? html`<p class="amount">${formatPrice(group.price)}</p>` : html`<p>Scope of work</p>`}
  </div>`;
  const sections = group.sections.map((section, index) =>
    renderSection(section, { method, groupHeading: index === 0 && heading }),
  );
  return html`<section class="block ${method === 'per_section' && 'priced-sections'}">
    ${sections.length > 0 ? sections : heading}
  </section>`;
}

export function renderScope({ groups, pricing }) {
  return groups.map((group) => renderGroup(group, pricing.method));
}

function renderClauseList({ title, texts, className }) {
  if (texts.length === 0) return null;
  const clauses = texts.map((text) => html`<div class="clause">${renderParagraphs(text)}</div>`);
  const breakClassName = texts.length <= MAX_UNBROKEN_CLAUSE_COUNT ? 'unbreakable' : '';
  return html`<section class="block ${className} ${breakClassName}">
    ${renderHeadedBlocks(renderHeading(title), clauses)}
  </section>`;
}

export function renderClauses({ notes, exclusions }) {
  return [
    renderClauseList({ title: 'Notes', texts: notes, className: 'notes' }),
    renderClauseList({ title: 'Exclusions', texts: exclusions, className: 'exclusions' }),
  ];
}
