// The scripts of the homeowner's page. These functions run in the browser from their source text,
// so each refers only to its parameters and to browser globals.

import { appendSignaturePoint, SIGNATURE_LIMITS } from '../../../lib/sending/signature.js';

// Mail scanners load pages and run scripts, so only input from a person reports a view.
function reportViewOnInput() {
  const listeners = new AbortController();
  function reportView(event) {
    if (!event.isTrusted) return;
    listeners.abort();
    navigator.sendBeacon(location.href, new URLSearchParams({ intent: 'view' }));
  }
  for (const eventName of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(eventName, reportView, { passive: true, signal: listeners.signal });
  }
}

function enableActionBar() {
  const actionBar = document.getElementById('action-bar');
  const observer = new IntersectionObserver((entries) => {
    const { isIntersecting, boundingClientRect } = entries[entries.length - 1];
    actionBar.hidden = isIntersecting || boundingClientRect.top < 0;
  });
  observer.observe(document.getElementById('decision'));
}

function enableLiveTotals() {
  const form = document.getElementById('upgrades');
  const totals = document.getElementById('totals');
  const errorMessage = document.getElementById('totals-error');
  let latestRequest;

  async function fetchTotals() {
    const response = await fetch(`?totals&${new URLSearchParams(new FormData(form))}`);
    return response.json();
  }

  function showTotals({ markup, total }) {
    totals.innerHTML = markup;
    for (const element of document.querySelectorAll('[data-total]')) element.textContent = total;
    for (const input of form.querySelectorAll('input')) input.defaultChecked = input.checked;
  }

  form?.addEventListener('change', async () => {
    totals.setAttribute('aria-busy', 'true');
    const request = fetchTotals();
    latestRequest = request;
    const [result] = await Promise.allSettled([request]);
    if (request !== latestRequest) return;
    errorMessage.hidden = result.status === 'fulfilled';
    if (result.status === 'fulfilled') showTotals(result.value);
    else form.reset();
    totals.removeAttribute('aria-busy');
  });

  document.getElementById('accept').addEventListener('submit', (event) => {
    if (totals.hasAttribute('aria-busy')) event.preventDefault();
  });
}

function enableSignatureField(appendPoint, limits) {
  const form = document.getElementById('accept');
  const { signerName, signatureKind, signaturePath } = form.elements;
  const drawing = document.querySelector('#drawn-pad svg');

  function renderSignature() {
    document.getElementById('typed-pad').hidden = signatureKind.value !== 'typed';
    document.getElementById('drawn-pad').hidden = signatureKind.value !== 'drawn';
    document.getElementById('typed-signature').textContent = signerName.value;
    drawing.querySelector('path').setAttribute('d', signaturePath.value);
  }

  function setPath(path) {
    signaturePath.value = path;
    renderSignature();
  }

  function addPoint({ clientX, clientY }, isStrokeStart) {
    const { left, top, width, height } = drawing.getBoundingClientRect();
    const point = { x: (clientX - left) / width, y: (clientY - top) / height, isStrokeStart };
    setPath(appendPoint(signaturePath.value, point, limits));
  }

  drawing.addEventListener('pointerdown', (event) => {
    drawing.setPointerCapture(event.pointerId);
    addPoint(event, true);
  });
  drawing.addEventListener('pointermove', (event) => {
    if (event.isPrimary && drawing.hasPointerCapture(event.pointerId)) addPoint(event, false);
  });
  document.getElementById('clear-signature').addEventListener('click', () => setPath(''));
  form.addEventListener('input', renderSignature);
  document.getElementById('signature').hidden = false;
  renderSignature();
}

export const VIEW_SCRIPT = `(${reportViewOnInput})();`;

export const DECISION_SCRIPT = `
(${enableActionBar})();
(${enableLiveTotals})();
(${enableSignatureField})(${appendSignaturePoint}, ${JSON.stringify(SIGNATURE_LIMITS)});`;
