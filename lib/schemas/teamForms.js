// The team's forms: they turn typed text into the input of the callables in team.js.

import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../limits.js';
import { describeQuantityError, parseQuantity } from '../scope/quantity.js';
import { hasRequiredPerms, PURPOSES, REQUIRED_PERMS_MESSAGE } from '../team/assignments.js';
import { createTextSchema, EMAIL_SCHEMA } from './fields.js';
import { AMOUNT_SCHEMA } from './pricing.js';
import { ASSIGNMENT_TERMS_ENTRIES, BID_TEXT_ENTRIES, EMAIL_LIST_SCHEMA } from './team.js';

/** Splits typed or pasted addresses, dropping the display name of each "Name <address>". */
export function splitAddresses(text) {
  const entries = text.replace(/"[^"]*"(?=\s*<)/g, '').split(/[,;\n>]/);
  return entries.flatMap((entry) => {
    const words = entry.split(/[\s<]+/).filter(Boolean);
    const isAddress = (word, index) => word.includes('@') || index === words.length - 1;
    return entry.includes('<') ? words.filter(isAddress) : words;
  });
}

const findInvalidAddress = (addresses) => addresses.find((address) => !v.is(EMAIL_SCHEMA, address));

const TYPED_EMAIL_LIST_SCHEMA = v.pipe(
  createTextSchema('The list of addresses', MAX_TEXT_LENGTH),
  v.transform(splitAddresses),
  v.check(
    (addresses) => !findInvalidAddress(addresses),
    ({ input }) => `“${findInvalidAddress(input)}” is not an e-mail address.`,
  ),
  EMAIL_LIST_SCHEMA,
);

function createTermsFormSchema(entries) {
  return v.pipe(
    v.object({ ...ASSIGNMENT_TERMS_ENTRIES, purpose: v.picklist(PURPOSES), ...entries }),
    v.forward(v.check(hasRequiredPerms, REQUIRED_PERMS_MESSAGE), ['perms']),
  );
}

export const ASSIGN_FORM_SCHEMA = createTermsFormSchema({ emails: TYPED_EMAIL_LIST_SCHEMA });
export const TERMS_FORM_SCHEMA = createTermsFormSchema();
export const BID_FORM_SCHEMA = v.object({ ...BID_TEXT_ENTRIES, amount: AMOUNT_SCHEMA });

const OPTIONAL_QUANTITY_SCHEMA = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (text) => text === '' || parseQuantity(text) !== null,
    ({ input }) => describeQuantityError(input),
  ),
  v.transform(parseQuantity),
);

/** `quantities` has one text for each line. A blank one becomes null. */
export const TAKEOFF_FORM_SCHEMA = v.object({ quantities: v.array(OPTIONAL_QUANTITY_SCHEMA) });
