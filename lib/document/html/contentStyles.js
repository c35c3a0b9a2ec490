// The style sheet of the document's blocks, on paper and on the web. Sizes scale with the root font.

import { deriveBrandPalette } from '../brandColor.js';

function createTokens(brandColor) {
  const { fill, textOnFill, text } = deriveBrandPalette(brandColor);
  return `
:root {
  --brand: ${fill}; --on-brand: ${textOnFill}; --brand-text: ${text};
  --heading: #0F172A; --body: #1E293B; --secondary: #475569;
  --paper: #FFFFFF; --surface: #F1F5F9; --border: #E2E8F0; --rule: #94A3B8;
  --warning: #92400E; --warning-surface: #FFFBEB; --warning-border: #FCD34D;
  --added: #166534; --added-surface: #DCFCE7; --removed: #B91C1C; --removed-surface: #FEE2E2;
  --altered: #1D4ED8; --altered-surface: #DBEAFE;
}`;
}

// For text copied from the PDF, ligatures are off and text boxes are positioned: positioned boxes
// are painted in source order, whereas floats are painted before all other text.
const TEXT_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  color: var(--body); line-height: 1.45; overflow-wrap: anywhere; font-variant-ligatures: none;
  font-family: Inter, -apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif;
}
h1, h2, h3, p, dl { position: relative; }
h1, h2, h3, .strong { color: var(--heading); font-weight: 600; }
b { color: var(--heading); font-weight: 500; }
h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 1.25rem; line-height: 1.25; letter-spacing: -0.01em; }
h3 { font-size: 1rem; }
.secondary { color: var(--secondary); }
.caption, dt { color: var(--secondary); font-size: 0.84rem; }
.spaced { margin-top: 0.8em; }
.eyebrow { color: var(--brand-text); font-weight: 600; margin-bottom: 0.2rem; }
.amount { white-space: nowrap; text-align: right; font-variant-numeric: tabular-nums; }
.unbreakable, .row, .line, .line-detail, .clause { break-inside: avoid; }
`;

const HEADER_STYLES = `
.letterhead {
  display: flex; align-items: center; gap: 1.1rem; padding-bottom: 1rem;
  border-bottom: 2px solid var(--brand); color: var(--secondary); font-size: 0.84rem;
}
.logo { flex: none; max-width: 30%; max-height: 4.4rem; }
.identity { flex: 1; }
.company-name { color: var(--heading); font-size: 1.35rem; font-weight: 600; line-height: 1.3; letter-spacing: -0.01em; }
.contact { max-width: 36%; text-align: right; }
.title { margin-top: 1.8rem; }
.facts { display: flex; gap: 1.5rem; margin-top: 1.2rem; padding: 1.1rem 1.3rem; background: var(--surface); border-radius: 4px; }
.client { flex: 2; }
.fact-grid { flex: 3; display: grid; grid-template-columns: repeat(3, auto); gap: 0.7rem 1.2rem; align-content: start; }
`;

// Section headings float, because WebKit slices lines of text in a flex item that spans pages.
const SCOPE_STYLES = `
.block { margin-top: 2.1rem; }
.heading {
  display: flex; justify-content: space-between; align-items: baseline; gap: 0 1.5rem;
  padding-bottom: 0.5rem; border-bottom: 1px solid var(--heading);
}
.heading p { flex: none; color: var(--secondary); font-size: 0.84rem; }
.heading .amount { color: var(--heading); font-size: 1.25rem; font-weight: 600; }
.trade::after { content: ''; display: block; clear: both; }
.trade + .trade { margin-top: 0.45rem; }
.trade-heading { padding-top: 0.65rem; }
.trade + .trade .trade-heading { border-top: 1px solid var(--border); }
.trade-heading h3 { float: left; width: 21%; color: var(--brand-text); }
.trade-heading .amount { float: right; color: var(--heading); font-weight: 600; }
.line, .line-detail, .topic-text { margin-left: 25%; }
.line, .line-detail, .clause { padding-bottom: 0.24rem; }
.line, .clause { display: list-item; }
.clause { margin-left: 1.1rem; }
.priced-sections .line, .priced-sections .line-detail { margin-right: 16%; }
::marker { color: var(--rule); }
.mark {
  padding: 0.1rem 0.4rem; border-radius: 3px; background: var(--surface);
  color: var(--secondary); font-size: 0.8rem; font-weight: 500; white-space: nowrap;
}
.notes .heading, .terms .heading { margin-bottom: 0.7rem; }
.exclusions {
  padding: 1rem 1.3rem 0.9rem; border: 1px solid var(--warning-border); border-radius: 4px;
  background: var(--warning-surface); -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
.exclusions .heading { border: 0; }
.exclusions h2 { color: var(--warning); }
.exclusions ::marker { color: var(--warning); }
.terms, .clause { font-size: 0.94rem; }
.quantity { white-space: nowrap; }
`;

const PRICE_STYLES = `
.row { display: flex; align-items: baseline; gap: 1rem; padding: 0.5rem 0; border-bottom: 1px solid var(--border); }
.row-label { flex: 1; }
.row-note { max-width: 40%; color: var(--secondary); text-align: right; }
.row .amount { min-width: 6.5rem; }
.row.strong { border: 0; }
.totals { background: var(--surface); }
.totals .row { padding-inline: 1.3rem; }
.grand-total {
  align-items: center; margin-top: -1px; padding-block: 0.9rem; border: 0;
  background: var(--brand); color: var(--on-brand); font-size: 1.15rem; font-weight: 600;
}
.grand-total .amount { font-size: 1.7rem; letter-spacing: -0.02em; }
.upgrade::before {
  content: ''; flex: none; align-self: flex-start; box-sizing: border-box; width: 1rem; height: 1rem;
  margin-top: 0.22rem; border: 1px solid var(--secondary); border-radius: 2px;
}
.chosen::before { padding: 2px; background: var(--brand-text) content-box; }
.change { padding: 0.65rem 0; border-bottom: 1px solid var(--border); }
.change-kind { float: left; width: 5.4rem; padding: 0.15rem 0; border-radius: 3px; font-size: 0.84rem; font-weight: 600; text-align: center; }
.change-text { margin-left: 6.6rem; }
.added { color: var(--added); background: var(--added-surface); }
.removed { color: var(--removed); background: var(--removed-surface); }
.altered { color: var(--altered); background: var(--altered-surface); }
`;

const PHOTO_AND_SIGNATURE_STYLES = `
.photo-row { display: grid; grid-template-columns: repeat(3, 1fr); gap: 0.7rem; padding-top: 0.7rem; }
.photo { position: relative; aspect-ratio: 1; background: var(--surface); }
.photo img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
.signers { display: flex; gap: 1rem 2.5rem; margin-top: 0.4rem; }
.signer { flex: 1; }
.signature-space { display: flex; align-items: flex-end; min-height: 4rem; border-bottom: 1px solid var(--secondary); }
.signature-labels { display: grid; grid-template-columns: 5fr 2fr; margin-top: 0.3rem; }
.typed-signature { font: italic 2rem/1.3 'Snell Roundhand', Georgia, 'Times New Roman', serif; }
.drawn-signature { width: 100%; height: 5.5rem; }
.drawn-signature path {
  fill: none; stroke: var(--heading); stroke-width: 1.6px; stroke-linecap: round;
  stroke-linejoin: round; vector-effect: non-scaling-stroke;
}
.acceptance-facts .fact { margin-top: 0.6rem; }
`;

const NARROW_SCREEN_STYLES = `
@media screen and (max-width: 560px) {
  .letterhead, .heading, .grand-total { flex-wrap: wrap; }
  .heading p { flex: initial; }
  .contact { width: 100%; max-width: none; text-align: left; }
  .facts, .signers { flex-direction: column; gap: 0.7rem; }
  .fact-grid { grid-template-columns: 1fr 1fr; }
  .trade-heading { display: flex; justify-content: space-between; gap: 1rem; margin-bottom: 0.3rem; }
  .trade-heading h3 { width: auto; }
  .block .line, .block .line-detail { margin-inline: 1.1rem 0; }
  .topic-text { margin-left: 0; }
  .row .amount { min-width: 0; }
  .grand-total .row-label { flex: auto; }
  .grand-total .amount { font-size: 1.3rem; white-space: normal; }
}`;

/** `brandColor` must be a validated hex color, because it is interpolated unescaped. */
export function createContentStyles(brandColor) {
  return [
    createTokens(brandColor),
    TEXT_STYLES,
    HEADER_STYLES,
    SCOPE_STYLES,
    PRICE_STYLES,
    PHOTO_AND_SIGNATURE_STYLES,
    NARROW_SCREEN_STYLES,
  ].join('');
}
