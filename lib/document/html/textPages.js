// The pages that hold the company's own words: the intro letter, standard info and terms.

import { formatLongDate } from '../../dates.js';
import { html } from '../../html.js';
import { renderDottedList, renderHeadedBlocks, renderHeading, renderParagraphs } from './blocks.js';
import { renderLetterhead } from './letterhead.js';

const MAX_UNBREAKABLE_TERMS_LENGTH = 1200;

export function renderIntroPage({ title, body }, { document, images }) {
  const { company, sender } = document;
  return html`${renderLetterhead(document, images)}
    <div class="letter">
      <p class="secondary">${formatLongDate(document.date)}</p>
      ${title && html`<h1>${title}</h1>`}
      <div class="letter-body">${renderParagraphs(body)}</div>
      <div class="letter-sender unbreakable">
        <p class="strong">${sender.name}</p>
        <p>${company.name}</p>
        <p class="secondary">${renderDottedList([company.phone, sender.email])}</p>
      </div>
    </div>`;
}

export function renderStandardInfoPage({ items }) {
  const topics = items.map(({ title, body }, index) => {
    const heading = html`${index === 0 && renderHeading('Good to know')}
      <div class="trade-heading"><h3>${title}</h3></div>`;
    const paragraphs = renderParagraphs(body).map(
      (paragraph) => html`<div class="topic-text">${paragraph}</div>`,
    );
    return html`<div class="trade">${renderHeadedBlocks(heading, paragraphs)}</div>`;
  });
  return html`<section class="block">${topics}</section>`;
}

export function renderTermsPage({ body }) {
  return html`<section
    class="block terms ${body.length <= MAX_UNBREAKABLE_TERMS_LENGTH && 'unbreakable'}"
  >
    ${renderHeadedBlocks(renderHeading('Terms'), renderParagraphs(body))}
  </section>`;
}
