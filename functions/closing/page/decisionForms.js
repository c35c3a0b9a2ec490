// The forms with which a homeowner accepts or declines. They work without scripts, except drawing.

import { renderHeading } from '../../../lib/document/html/blocks.js';
import { getDocumentNoun } from '../../../lib/document/labels.js';
import { html } from '../../../lib/html.js';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../../lib/limits.js';
import { getConsentText } from '../../../lib/sending/acceptance.js';
import { SIGNATURE_LIMITS } from '../../../lib/sending/signature.js';

function renderError(error, intent) {
  return error?.intent === intent && html`<p class="error" role="alert">${error.message}</p>`;
}

function renderKindOption(kind, label, signature) {
  return html`<label>
    <input
      type="radio"
      name="signatureKind"
      value="${kind}"
      ${signature.kind === kind && 'checked'}
    />
    <span>${label}</span>
  </label>`;
}

function renderSignatureField(signature) {
  return html`<div id="signature" class="field" hidden>
    <div class="signature-header">
      <span id="signature-label" class="label">Signature</span>
      <div class="segments" role="radiogroup" aria-labelledby="signature-label">
        ${renderKindOption('typed', 'Type', signature)}${renderKindOption('drawn', 'Draw', signature)}
      </div>
    </div>
    <div id="typed-pad" class="pad">
      <p id="typed-signature" class="typed-signature"></p>
      <p class="pad-hint">Your name, typed, is your signature</p>
    </div>
    <div id="drawn-pad" class="pad">
      <svg
        class="drawn-signature"
        viewBox="0 0 ${SIGNATURE_LIMITS.width} ${SIGNATURE_LIMITS.height}"
        role="img"
        aria-label="Signature pad"
      >
        <path />
      </svg>
      <p class="pad-hint">Sign above with your finger</p>
      <button id="clear-signature" class="text-button" type="button">Clear</button>
    </div>
    <input type="hidden" name="signaturePath" value="${signature.path}" />
  </div>`;
}

export function renderAcceptForm({ document, values, error, isPreview }, total) {
  return html`<form id="accept" class="block" method="post" action="#accept">
    ${renderHeading('Accept and sign')}
    <input type="hidden" name="intent" value="accept" />
    <label class="field">
      <span class="label">Full name</span>
      <input
        type="text"
        name="signerName"
        value="${values.signerName}"
        maxlength="${MAX_NAME_LENGTH}"
        autocomplete="name"
        autocapitalize="words"
        required
      />
    </label>
    ${renderSignatureField(values.signature)}
    <label class="consent">
      <input type="checkbox" name="consent" required ${values.hasConsented && 'checked'} />
      <span>${getConsentText(document)}</span>
    </label>
    ${renderError(error, 'accept')}
    <button class="button primary" ${isPreview && 'disabled'}>
      <span>Accept for <span data-total>${total}</span></span>
    </button>
    <p class="caption form-note">No payment is taken here. You can ask to sign on paper instead.</p>
  </form>`;
}

export function renderDeclineForm({ document, values, error, isPreview }) {
  return html`<details id="decline" ${error?.intent === 'decline' && 'open'}>
    <summary>Not going ahead?</summary>
    <form method="post" action="#decline">
      <input type="hidden" name="intent" value="decline" />
      <label class="field">
        <span class="label">Reason (optional)</span>
        <textarea name="reason" rows="3" maxlength="${MAX_TEXT_LENGTH}">${values.reason}</textarea>
      </label>
      ${renderError(error, 'decline')}
      <button class="button" ${isPreview && 'disabled'}>
        Decline this ${getDocumentNoun(document)}
      </button>
    </form>
  </details>`;
}
