// The layout of every mail, as HTML and as plain text.
//
// `content` is { heading, paragraphs, brand?: { name, color }, facts?: [{ label, value }],
// action?: { label, url }, footnote? }. Every value is plain text.

import { deriveBrandPalette } from '../../lib/document/brandColor.js';
import { html } from '../../lib/html.js';

const COLORS = {
  page: '#F1F5F9',
  card: '#FFFFFF',
  panel: '#F8FAFC',
  border: '#E2E8F0',
  heading: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
};
const DEFAULT_BRAND = { name: 'Miterline', color: '#0F1B2D' };
const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail clients drop style sheets and `white-space`, so styles are inline and breaks are elements.
function renderLines(text) {
  return text.split(/\r?\n/).map((line, index) => (index === 0 ? line : html`<br />${line}`));
}

function renderParagraph(text) {
  return html`<p style="margin: 0 0 16px">${renderLines(text)}</p>`;
}

function renderFact({ label, value }) {
  return html`<tr>
    <td valign="top" nowrap style="padding: 5px 16px 5px 0; color: ${COLORS.secondary}">
      ${label}
    </td>
    <td align="right" style="padding: 5px 0; font-weight: 600">${value}</td>
  </tr>`;
}

function renderFacts(facts) {
  const style = `margin: 8px 0 24px; padding: 11px 16px; font-size: 15px; border-radius: 8px;
    background: ${COLORS.panel}; border: 1px solid ${COLORS.border}`;
  return html`<table role="presentation" width="100%" style="${style}">
    ${facts.map(renderFact)}
  </table>`;
}

function renderAction({ label, url }, brand) {
  const { fill, textOnFill } = deriveBrandPalette(brand.color);
  const style = `display: block; margin: 8px 0 16px; padding: 14px 24px; border-radius: 6px;
    background: ${fill}; color: ${textOnFill}; font-weight: 600; text-align: center;
    text-decoration: none`;
  return html`<a href="${url}" style="${style}">${label}</a>`;
}

function renderCard({ brand = DEFAULT_BRAND, heading, paragraphs, facts = [], action }) {
  const cardStyle = `padding: 24px 24px 12px; border-radius: 12px; background: ${COLORS.card};
    border: 1px solid ${COLORS.border}; border-top: 4px solid ${brand.color}`;
  const brandStyle = `margin: 0; padding-bottom: 16px; font-size: 17px; font-weight: 600;
    color: ${COLORS.heading}; border-bottom: 1px solid ${COLORS.border}`;
  const headingStyle = `margin: 24px 0 16px; font-size: 22px; line-height: 1.3; font-weight: 600;
    color: ${COLORS.heading}`;
  return html`<div style="${cardStyle}">
    <p style="${brandStyle}">${brand.name}</p>
    <h1 style="${headingStyle}">${heading}</h1>
    ${paragraphs.map(renderParagraph)} ${facts.length > 0 && renderFacts(facts)}
    ${action && renderAction(action, brand)}
  </div>`;
}

export function renderMailHtml(content) {
  const columnStyle = `max-width: 560px; margin: 0 auto; font: 16px/1.5 ${FONT_FAMILY};
    color: ${COLORS.body}; overflow-wrap: break-word`;
  const footnoteStyle = `margin: 16px 24px; font-size: 13px; text-align: center;
    color: ${COLORS.secondary}`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.heading}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: ${COLORS.page}">
        <div style="${columnStyle}">
          ${renderCard(content)}
          <p style="${footnoteStyle}">${renderLines(content.footnote ?? '')}</p>
        </div>
      </body>
    </html>`;
  return String(page);
}

export function renderMailText({ heading, paragraphs, facts = [], action, footnote }) {
  const blocks = [
    heading,
    ...paragraphs,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
