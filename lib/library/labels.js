// The wording of library items.

import { formatMoney } from '../money.js';

const SUMMARY_LENGTH = 300;

export const RULE_KIND_LABELS = { note: 'Note', exclusion: 'Exclusion' };

export const PAGE_KIND_LABELS = { upload: 'Uploaded page', cover: 'Cover', intro: 'Intro' };

/** Formats a product's price as "$7.49 / roll". Without a price, returns the unit alone. */
export function formatUnitPrice({ unitPrice, unit }) {
  return [unitPrice && formatMoney(unitPrice), unit].filter(Boolean).join(' / ');
}

/** Returns the start of `body` on one line, for a row's subtitle. */
export function summarizeBody(body) {
  return body.slice(0, SUMMARY_LENGTH).replace(/\s+/g, ' ');
}
