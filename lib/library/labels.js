// The wording of library items.

import { formatMoney } from '../money.js';

export const RULE_KIND_LABELS = { note: 'Note', exclusion: 'Exclusion' };

export const PAGE_KIND_LABELS = { upload: 'Uploaded page', cover: 'Cover', intro: 'Intro' };

/** Formats a product's price as "$7.49 / roll". Without a price, returns the unit alone. */
export function formatUnitPrice({ unitPrice, unit }) {
  return [unitPrice && formatMoney(unitPrice), unit].filter(Boolean).join(' / ');
}
