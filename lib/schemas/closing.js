// The inputs with which a sent version is accepted or declined.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../limits.js';
import { SIGNATURE_LIMITS } from '../sending/signature.js';
import { CALENDAR_DATE_SCHEMA, createRequiredTextSchema, createTextSchema } from './fields.js';

const DRAWING_MESSAGE = 'Draw your signature in the box, or choose to type it.';
const MIN_SEGMENT_COUNT = 3;

const SIGNATURE_PATH_SCHEMA = v.pipe(
  v.string(DRAWING_MESSAGE),
  v.maxLength(SIGNATURE_LIMITS.maxPathLength, DRAWING_MESSAGE),
  v.regex(/^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/, DRAWING_MESSAGE),
  v.check((path) => path.split('L').length > MIN_SEGMENT_COUNT, DRAWING_MESSAGE),
);

const ACCEPTANCE_ENTRIES = {
  signerName: createRequiredTextSchema('Full name'),
  upgradeIds: v.array(v.string()),
};

export const SIGNED_ACCEPTANCE_SCHEMA = v.object({
  ...ACCEPTANCE_ENTRIES,
  signature: v.variant('kind', [
    v.object({ kind: v.literal('typed') }),
    v.object({ kind: v.literal('drawn'), path: SIGNATURE_PATH_SCHEMA }),
  ]),
  hasConsented: v.literal(true, 'Check the box to agree to sign electronically.'),
});

export const PAPER_ACCEPTANCE_SCHEMA = v.object({
  ...ACCEPTANCE_ENTRIES,
  signedOn: v.pipe(
    CALENDAR_DATE_SCHEMA,
    v.check((date) => isValid(parseISO(date)), 'Choose a date.'),
  ),
});

export const REJECTION_SCHEMA = v.object({
  reason: createTextSchema('The reason', MAX_TEXT_LENGTH),
});
