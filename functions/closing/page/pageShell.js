// The HTML document around every state of the homeowner's page, and the parts that states share.

import { createContentStyles } from '../../../lib/document/html/contentStyles.js';
import { html, trustMarkup } from '../../../lib/html.js';
import { PAGE_STYLES } from './pageStyles.js';

/** Returns { markup, styles, script }, from which the response derives its security policy. */
export function renderPageShell({ title, brandColor, body, script = '' }) {
  const styles = createContentStyles(brandColor) + PAGE_STYLES;
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${brandColor}" />
        <meta name="format-detection" content="telephone=no" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${trustMarkup(`<style>${styles}</style>`)}
      </head>
      <body>
        <main>${body}</main>
        ${script && trustMarkup(`<script>${script}</script>`)}
      </body>
    </html>`;
  return { markup: String(markup), styles, script };
}

export function renderContactButtons({ company, sender }) {
  const phoneNumber = company.phone.split(/[a-z]/i)[0].replace(/[^\d+]/g, '');
  const email = sender.email || company.email;
  return html`<div class="buttons">
    ${phoneNumber && html`<a class="button" href="tel:${phoneNumber}">Call</a>`}
    ${email && html`<a class="button" href="mailto:${encodeURIComponent(email).replace('%40', '@')}">E-mail</a>`}
  </div>`;
}
