// Field schemas from which the form and callable schemas are composed.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_STORAGE_KEY_LENGTH } from '../limits.js';

/** Returns a schema for trimmed, possibly blank text. `label` names the field in its message. */
export function createTextSchema(label, maxLength = MAX_NAME_LENGTH) {
  const message = `${label} can have at most ${maxLength.toLocaleString('en-US')} characters.`;
  return v.pipe(v.string(`${label} must be text.`), v.trim(), v.maxLength(maxLength, message));
}

export function createRequiredTextSchema(label, maxLength) {
  return v.pipe(createTextSchema(label, maxLength), v.nonEmpty(`${label} is required.`));
}

function joinAddressLines(text) {
  return text.replace(/[\s,]*\n[\s,]*/g, ', ');
}

/** Returns a schema for a street address, whose lines it joins with commas. */
export function createStreetAddressSchema(label) {
  const textSchema = createTextSchema(label);
  // The commas add characters, so the length is checked again.
  return v.pipe(textSchema, v.transform(joinAddressLines), textSchema);
}

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';
const EMAIL_ADDRESS_SCHEMA = v.pipe(v.string(), v.rfcEmail(), v.regex(/@.+\.[a-z\d-]{2,}$/));

// Addresses are often pasted from a mail app, as "Name <address>" or "mailto:address".
function extractAddress(text) {
  return text.replace(/^[^<>]*<([^<>]+)>$/, '$1').replace(/^mailto:/, '');
}

export const OPTIONAL_EMAIL_SCHEMA = v.pipe(
  createTextSchema('E-mail'),
  v.toLowerCase(),
  v.transform(extractAddress),
  v.check((address) => address === '' || v.is(EMAIL_ADDRESS_SCHEMA, address), EMAIL_MESSAGE),
);

export const EMAIL_SCHEMA = v.pipe(OPTIONAL_EMAIL_SCHEMA, v.nonEmpty(EMAIL_MESSAGE));

/** A Firestore document id: one path segment, so it cannot address another document. */
export const ID_SCHEMA = v.pipe(v.string(), v.regex(/^[A-Za-z\d][\w-]{0,127}$/));

export const STORAGE_KEY_SCHEMA = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(MAX_STORAGE_KEY_LENGTH),
);

// isoDate checks only the format, and accepts February 31.
export const CALENDAR_DATE_SCHEMA = v.pipe(
  v.string(),
  v.isoDate('Choose a date.'),
  v.check((calendarDate) => isValid(parseISO(calendarDate)), 'Choose a date.'),
);
