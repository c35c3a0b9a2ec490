// The layout and wording with which a proposal is complete before anything is set up.

import { addCalendarDays } from '../dates.js';
import { DEFAULT_PAGE_ORDER } from './pages.js';

const DEFAULT_VALID_DAY_COUNT = 30;

export const DEFAULT_INTRO = {
  title: 'Thank you for the opportunity',
  body: [
    'Dear {client},',
    'Thank you for taking the time to tell us about your project. We know that choosing who works in your home is a big decision, and we are glad to be considered.',
    'The following pages set out the work we propose, trade by trade, so that you can see exactly what is included. Please read them with your own plans in mind. If anything is missing, or is not quite as you pictured it, tell us and we will revise it.',
    'We would be happy to go through it together, and we look forward to working with you.',
  ].join('\n\n'),
};

export const DEFAULT_CHANGE_ORDER_INTRO = {
  title: 'An update to your project',
  body: [
    'Dear {client},',
    'This version revises the proposal that you accepted. The following pages describe the whole job as it now stands.',
    'Please look it over, and tell us if anything is not as we discussed.',
  ].join('\n\n'),
};

export function getDefaultValidUntil(today) {
  return addCalendarDays(today, DEFAULT_VALID_DAY_COUNT);
}

/** Returns the layout fields of a new proposal. `pageDefaults` is the user's last arrangement. */
export function createProposalDefaults({ pageDefaults, today }) {
  return {
    pricingMethod: pageDefaults?.pricingMethod ?? 'lump_sum',
    pageOrder: pageDefaults?.pageOrder ?? DEFAULT_PAGE_ORDER,
    hiddenPages: pageDefaults?.hiddenPages ?? [],
    photoIds: [],
    coverPhotoId: null,
    validUntil: getDefaultValidUntil(today),
    startDate: null,
    duration: '',
  };
}
