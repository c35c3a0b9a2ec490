// The style sheet of the homeowner's page, on top of the document's own styles and tokens.

const LAYOUT_STYLES = `
[hidden] { display: none !important; }
html { font-size: 100%; -webkit-text-size-adjust: 100%; scroll-padding: 1rem 0 6rem; }
body { border-top: 4px solid var(--brand); background: var(--paper); }
main { max-width: 48rem; margin: 0 auto; padding: 1.25rem 1.25rem 2.5rem; }
:focus-visible { outline: 2px solid var(--brand-text); outline-offset: 2px; }
.letterhead { padding: 0; border: 0; }
.company-name { font-size: 1.15rem; }
.hero { margin-top: 1.25rem; overflow: hidden; border-radius: 12px 12px 0 0; background: var(--brand); color: var(--on-brand); }
.hero img { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: cover; }
.hero-text { padding: 1.75rem 1.3rem 1.5rem; }
.hero h1 { margin-top: 0.25rem; color: inherit; }
.hero a { display: inline-flex; align-items: center; min-height: 44px; margin: 0.4rem 0 -0.7rem; color: inherit; text-underline-offset: 3px; outline-color: currentColor; }
.facts { margin: 0; border-radius: 0 0 12px 12px; }
.fact-grid { flex: 3; grid-template-columns: 1fr 1fr; }
.block { margin-top: 2.5rem; }
.intro .heading { margin-bottom: 0.8rem; }
.photo { overflow: hidden; border-radius: 6px; }
.photo img { object-fit: cover; }
.attachment {
  display: flex; justify-content: space-between; gap: 1rem; margin-top: 2rem; padding: 0.9rem 1rem;
  border: 1px solid var(--border); border-radius: 8px; color: var(--brand-text); text-decoration: none;
}
.attachment span { flex: none; font-weight: 600; }
.attachment + .attachment { margin-top: 0.5rem; }
.questions { margin-top: 2.5rem; padding: 1.3rem; border-radius: 12px; background: var(--surface); }
.buttons { display: flex; gap: 0.75rem; margin-top: 1rem; }
.buttons .button { flex: 1; }
.message { max-width: 26rem; margin: 16vh auto; text-align: center; }
.message h1 { font-size: 1.6rem; }
.message .buttons { margin-top: 1.5rem; }
`;

const NOTICE_STYLES = `
.notice { margin-top: 1.25rem; padding: 1rem 1.3rem; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.notice-title { margin-bottom: 0.15rem; color: var(--heading); font-size: 1.1rem; font-weight: 600; }
.notice.warning { border-color: var(--warning-border); background: var(--warning-surface); }
.notice.warning .notice-title { color: var(--warning); }
.notice.success { border-color: transparent; background: var(--added-surface); }
.notice.success .notice-title { color: var(--added); }
.error { margin-top: 1rem; padding: 0.75rem 1rem; border-radius: 6px; background: var(--removed-surface); color: var(--removed); }
`;

const CONTROL_STYLES = `
button, input, textarea { color: inherit; font: inherit; }
.button {
  display: flex; align-items: center; justify-content: center; min-height: 48px; padding: 0.5rem 1.25rem;
  border: 1px solid var(--rule); border-radius: 6px; background: var(--paper); color: var(--heading);
  font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.primary { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }
.button:active { opacity: 0.8; }
.button:disabled, [aria-busy], [aria-busy] ~ #accept .primary { opacity: 0.5; cursor: default; }
form .button { width: 100%; min-height: 52px; margin-top: 1rem; }
.text-button { min-width: 64px; min-height: 44px; border: 0; background: none; color: var(--brand-text); font-weight: 600; cursor: pointer; }
input[type='checkbox'] { flex: none; width: 22px; height: 22px; margin-top: 1px; accent-color: var(--brand-text); }
.choice, .consent { display: flex; gap: 0.8rem; cursor: pointer; }
.choice { margin-top: 0.75rem; padding: 0.9rem 1rem; border: 1px solid var(--border); border-radius: 8px; }
.choice:has(:checked) { border-color: var(--brand-text); box-shadow: 0 0 0 1px var(--brand-text); }
.choice-details { display: block; color: var(--secondary); font-size: 0.9rem; }
.consent { margin-top: 0.6rem; padding: 0.7rem 0; }
.field { display: block; margin-top: 1.1rem; }
.label { display: block; color: var(--heading); font-size: 0.9rem; font-weight: 500; }
.field input[type='text'], .field textarea {
  display: block; width: 100%; min-height: 48px; margin-top: 0.35rem; padding: 0.65rem 0.8rem;
  border: 1px solid var(--secondary); border-radius: 6px; resize: vertical;
}
.form-note { margin-top: 0.75rem; text-align: center; }
#decline { margin-top: 1.5rem; border-top: 1px solid var(--border); }
#decline summary { padding: 0.9rem 0; color: var(--secondary); cursor: pointer; }
#decline .field { margin-top: 0; }
#decision + .questions { margin-top: 1.25rem; }
#action-bar {
  position: fixed; z-index: 1; inset: auto 0 0; display: flex; align-items: center; justify-content: space-between; gap: 1rem;
  padding: 0.7rem max(1.25rem, 50% - 21rem); border-top: 1px solid var(--border); background: var(--paper);
}
#action-bar span { display: block; line-height: 1.25; }
#action-bar .strong { font-size: 1.2rem; font-variant-numeric: tabular-nums; white-space: nowrap; }
`;

const SIGNATURE_STYLES = `
.signature-header { display: flex; align-items: center; justify-content: space-between; }
.segments { display: flex; }
.segments label { position: relative; }
.segments input { position: absolute; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.segments span { display: block; padding: 0 1rem; border-bottom: 2px solid transparent; color: var(--secondary); font-weight: 500; line-height: 42px; }
.segments :checked + span { border-color: var(--brand-text); color: var(--brand-text); }
.segments :focus-visible + span { outline: 2px solid var(--brand-text); }
.pad { position: relative; padding: 0 0.8rem; border: 1px solid var(--secondary); border-radius: 6px; }
.pad .typed-signature, .pad .drawn-signature { display: flex; width: 100%; max-width: 30rem; height: auto; margin: 0 auto; aspect-ratio: 3; }
.pad .typed-signature { align-items: flex-end; justify-content: center; color: var(--heading); text-align: center; }
.pad .drawn-signature { touch-action: none; cursor: crosshair; }
.pad .drawn-signature path { stroke-width: 2.2px; }
.pad-hint { border-top: 1px solid var(--border); color: var(--secondary); font-size: 0.84rem; line-height: 44px; -webkit-user-select: none; user-select: none; }
.pad .text-button { position: absolute; right: 0; bottom: 0; }
`;

const MEDIA_STYLES = `
@media (prefers-reduced-motion: no-preference) { html:focus-within { scroll-behavior: smooth; } }
@media screen and (max-width: 560px) {
  .contact { display: none; }
  .fact-grid { grid-template-columns: 1fr; gap: 0.4rem; padding-top: 0.7rem; border-top: 1px solid var(--border); }
  .fact-grid .fact { display: flex; align-items: baseline; justify-content: space-between; gap: 1rem; text-align: right; }
  .fact-grid dt { flex: none; }
  .row .row-note + .amount { min-width: 6rem; }
  .photo-row { grid-template-columns: 1fr 1fr; }
}
@media screen and (min-width: 800px) {
  body { background: var(--surface); }
  main { margin: 2rem auto; padding: 2.5rem 3rem 3rem; border: 1px solid var(--border); border-radius: 12px; background: var(--paper); }
}
@media print { #action-bar, #accept, #decline, .questions { display: none; } }
`;

export const PAGE_STYLES = [
  LAYOUT_STYLES,
  NOTICE_STYLES,
  CONTROL_STYLES,
  SIGNATURE_STYLES,
  MEDIA_STYLES,
].join('');
