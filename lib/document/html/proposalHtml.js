// Renders a proposal document as a self-contained HTML file, for printing or for a preview.

import { html, trustMarkup } from '../../html.js';
import { renderChangesPage } from './changesPage.js';
import { createContentStyles } from './contentStyles.js';
import { renderCoverPage } from './coverPage.js';
import { FONT_STYLES } from './fonts/fontStyles.js';
import { renderPhotosPage, renderUploadPage } from './imagePages.js';
import { renderFooter } from './letterhead.js';
import { PRINT_STYLES } from './printStyles.js';
import { renderScopePage } from './scopePage.js';
import { renderSignaturePage } from './signaturePage.js';
import { renderIntroPage, renderStandardInfoPage, renderTermsPage } from './textPages.js';

// A page without `startsSheet` continues below the previous page, unless that one `endsSheet`.
const PAGE_LAYOUTS = {
  cover: { render: renderCoverPage, startsSheet: true, endsSheet: true },
  intro: { render: renderIntroPage, startsSheet: true, endsSheet: true },
  upload: { render: renderUploadPage, startsSheet: true, endsSheet: true },
  changes: { render: renderChangesPage, startsSheet: true },
  scope: { render: renderScopePage, startsSheet: true },
  photos: { render: renderPhotosPage },
  standardInfo: { render: renderStandardInfoPage },
  terms: { render: renderTermsPage },
  signature: { render: renderSignaturePage },
};

/** Returns the document's pages. A signed copy has a signature page even if it was switched off. */
export function listPrintedPages({ pages }, acceptance) {
  const lacksSignature = acceptance && !pages.some((page) => page.kind === 'signature');
  return lacksSignature ? [...pages, { id: 'signature', kind: 'signature' }] : pages;
}

function renderPages(pages, context) {
  return pages
    .map((page) => ({
      kind: page.kind,
      markup: PAGE_LAYOUTS[page.kind].render(page, context),
    }))
    .filter(({ markup }) => markup)
    .map(({ kind, markup }, index, renderedPages) => {
      const isNewSheet =
        index > 0 &&
        (PAGE_LAYOUTS[kind].startsSheet || PAGE_LAYOUTS[renderedPages[index - 1].kind].endsSheet);
      return html`<div class="page page-${kind} ${isNewSheet && 'new-sheet'}">${markup}</div>`;
    });
}

/**
 * `images` holds data URIs by file id; a file without one is omitted. `pages` restricts the output
 * to some pages. `hasFooterSheet` appends a sheet that holds only the footer, for assemblePdf.
 */
export function renderProposalHtml(
  document,
  {
    images = {},
    acceptance = null,
    pages = listPrintedPages(document, acceptance),
    hasFooterSheet = false,
  } = {},
) {
  const styles = FONT_STYLES + createContentStyles(document.company.brandColor) + PRINT_STYLES;
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="format-detection" content="telephone=no, address=no, email=no, date=no" />
          <title>${document.title}</title>
          ${trustMarkup(`<style>${styles}</style>`)}
        </head>
        <body>
          <main>${renderPages(pages, { document, images, acceptance })}</main>
          ${hasFooterSheet && renderFooter(document)}
        </body>
      </html>`,
  );
}
