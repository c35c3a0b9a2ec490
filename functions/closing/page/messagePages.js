// The states of the homeowner's page that show nothing of a proposal.

import { DEFAULT_BRAND_COLOR } from '../../../lib/document/brandColor.js';
import { html } from '../../../lib/html.js';
import { renderContactButtons, renderPageShell } from './pageShell.js';

function renderMessagePage({ title, message, document = null }) {
  const body = html`<div class="message">
    ${document && html`<p class="eyebrow">${document.company.name}</p>`}
    <h1>${title}</h1>
    <p class="secondary spaced">${message}</p>
    ${document && renderContactButtons(document)}
  </div>`;
  return renderPageShell({
    title,
    brandColor: document?.company.brandColor ?? DEFAULT_BRAND_COLOR,
    body,
  });
}

export function renderNotFoundPage() {
  return renderMessagePage({
    title: 'This link doesn’t work',
    message: 'Check that you opened the whole link, or ask your contractor to send it again.',
  });
}

export function renderPendingPage() {
  return renderMessagePage({
    title: 'Your proposal is almost ready',
    message: 'Please open this link again in a couple of minutes.',
  });
}

export function renderWithdrawnPage(document) {
  return renderMessagePage({
    title: 'This link has been withdrawn',
    message:
      'The proposal can no longer be viewed or accepted here. Get in touch for a current one.',
    document,
  });
}

export function renderErrorPage() {
  return renderMessagePage({
    title: 'Something went wrong',
    message:
      'Please go back and try again. If you were signing, the page shows whether it went through.',
  });
}
