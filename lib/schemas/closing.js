// The inputs with which a sent version is accepted or declined.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { addCalendarDays, getToday } from '../dates.js';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { SIGNATURE_LIMITS } from '../sending/signature.js';
import { CALENDAR_DATE_SCHEMA, createRequiredTextSchema, createTextSchema } from './fields.js';

const PATH_PATTERN = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3}){3,}$/;

// A single tap has too few segments to match.
function isDrawing(path) {
  return path.length <= SIGNATURE_LIMITS.maxPathLength && PATH_PATTERN.test(path);
}

const SIGNATURE_SCHEMA = v.pipe(
  v.variant('kind', [
    v.object({ kind: v.literal('typed') }),
    v.object({ kind: v.literal('drawn'), path: v.string() }),
  ]),
  v.check(
    ({ kind, path }) => kind === 'typed' || isDrawing(path),
    'Draw your signature in the box, or choose to type it.',
  ),
);

const ACCEPTANCE_ENTRIES = {
  signerName: createRequiredTextSchema('Full name'),
  upgradeIds: v.array(v.string()),
};

export const SIGNED_ACCEPTANCE_SCHEMA = v.object({
  ...ACCEPTANCE_ENTRIES,
  signature: SIGNATURE_SCHEMA,
  hasConsented: v.literal(true, 'Check the box to agree to sign electronically.'),
});

export const DEVICE_ACCEPTANCE_SCHEMA = v.object({
  ...SIGNED_ACCEPTANCE_SCHEMA.entries,
  signedAt: v.pipe(v.number(), v.safeInteger()),
});

export const PAPER_ACCEPTANCE_SCHEMA = v.object({
  ...ACCEPTANCE_ENTRIES,
  signedOn: v.pipe(
    v.string('Choose a date.'),
    CALENDAR_DATE_SCHEMA,
    v.check((date) => isValid(parseISO(date)), 'Choose a date.'),
    // The server's date can be one day behind the device's.
    v.check((date) => date <= addCalendarDays(getToday(), 1), 'This date is in the future.'),
  ),
});

export const REJECTION_SCHEMA = v.object({
  reason: createTextSchema('The reason', MAX_TEXT_LENGTH),
});
