// The homeowner's page for a frozen version: its pages in their order, then the price and answer.

import { renderHeading, renderParagraphs } from '../../../lib/document/html/blocks.js';
import { renderChanges } from '../../../lib/document/html/changesPage.js';
import { renderLetterhead } from '../../../lib/document/html/letterhead.js';
import { renderAcceptedUpgrades, renderAllowances } from '../../../lib/document/html/prices.js';
import { renderClauses, renderScope } from '../../../lib/document/html/scope.js';
import { renderFacts } from '../../../lib/document/html/scopePage.js';
import { renderAcceptance } from '../../../lib/document/html/signaturePage.js';
import { renderStandardInfoPage, renderTermsPage } from '../../../lib/document/html/textPages.js';
import { getDocumentKind, summarizePrice } from '../../../lib/document/labels.js';
import { html } from '../../../lib/html.js';
import { describeAcceptance } from '../../../lib/sending/acceptance.js';
import { PROPOSAL_FILE_ID } from '../linkFiles.js';
import { renderAcceptForm, renderDeclineForm } from './decisionForms.js';
import { DECISION_SCRIPT, VIEW_SCRIPT } from './pageScripts.js';
import { renderContactButtons, renderPageShell } from './pageShell.js';
import { renderFixedPrice, renderSelectablePrice } from './priceSection.js';
import { renderStatusNotices } from './statusNotice.js';

function renderIntro({ title, body }) {
  return html`<section class="block intro">
    ${title && renderHeading(title)}${renderParagraphs(body)}
  </section>`;
}

function renderPhotos({ files }, { fileUrls }) {
  const photos = files
    .filter(({ id }) => fileUrls[id])
    .map(
      ({ id }, index) =>
        html`<a class="photo" href="${fileUrls[id]}"
          ><img src="${fileUrls[id]}" alt="Job photo ${index + 1}" loading="lazy"
        /></a>`,
    );
  if (photos.length === 0) return null;
  return html`<section class="block">
    ${renderHeading('Job photos')}
    <div class="photo-row">${photos}</div>
  </section>`;
}

function renderUpload({ title, file }, { fileUrls }) {
  const url = fileUrls[file.id];
  return url && html`<a class="attachment" href="${url}"><b>${title}</b><span>Open</span></a>`;
}

// The cover becomes the page's header, and the signature block its form.
const PAGE_RENDERERS = {
  intro: renderIntro,
  changes: (page, { document }) => renderChanges(page, document),
  scope: (page, { document }) => [
    renderScope(document),
    renderClauses(document),
    renderAllowances(document),
    renderAcceptedUpgrades(document),
  ],
  photos: renderPhotos,
  standardInfo: renderStandardInfoPage,
  terms: renderTermsPage,
  upload: renderUpload,
};

function renderHero({ document, version, fileUrls }) {
  const cover = document.pages.find((page) => page.kind === 'cover');
  const photoUrl = cover?.file && fileUrls[cover.file.id];
  const pdfUrl = fileUrls[PROPOSAL_FILE_ID];
  const pdfLabel = version.signedPdfKey ? 'Download the signed PDF' : 'Download the PDF';
  return html`<div class="hero">
    ${photoUrl && html`<img src="${photoUrl}" alt="" />`}
    <div class="hero-text">
      <p>${getDocumentKind(document)}</p>
      <h1>${document.title}</h1>
      ${cover?.body && html`<div class="spaced">${renderParagraphs(cover.body)}</div>`}
      ${pdfUrl && html`<a href="${pdfUrl}">${pdfLabel}</a>`}
    </div>
  </div>`;
}

function renderOpenDecision(page) {
  const { document, values } = page;
  const total = summarizePrice(document, values.upgradeIds).total.value;
  return html`<div id="action-bar" hidden>
      <p><span class="caption">Total</span><span class="strong" data-total>${total}</span></p>
      <a class="button primary" href="#decision">Review and sign</a>
    </div>
    <div id="decision">
      ${[renderSelectablePrice(document, values.upgradeIds), renderAcceptForm(page, total), renderDeclineForm(page)]}
    </div>`;
}

function renderClosedDecision({ document, version }) {
  return [
    renderFixedPrice(document, version.decision?.upgradeIds),
    version.status === 'accepted' && renderAcceptance(document, describeAcceptance(version)),
  ];
}

function renderQuestions(document) {
  const { sender, company } = document;
  return html`<section class="questions">
    <h2>Questions?</h2>
    <p class="secondary">
      ${[sender.name, company.name].filter(Boolean).join(' at ')} is glad to help.
    </p>
    ${renderContactButtons(document)}
  </section>`;
}

/** `page` is a link context with { fileUrls, isPreview, values (of the forms), error }. */
export function renderProposalPage(page) {
  const { document, blocker, fileUrls } = page;
  return renderPageShell({
    title: `${document.title} · ${document.company.name}`,
    brandColor: document.company.brandColor,
    script: blocker ? VIEW_SCRIPT : VIEW_SCRIPT + DECISION_SCRIPT,
    body: [
      renderLetterhead(document, fileUrls),
      renderStatusNotices(page),
      renderHero(page),
      renderFacts(document),
      document.pages.map((documentPage) => PAGE_RENDERERS[documentPage.kind]?.(documentPage, page)),
      blocker ? renderClosedDecision(page) : renderOpenDecision(page),
      renderQuestions(document),
    ],
  });
}
