// Input rules for the company profile.

import * as v from 'valibot';

import { MAX_BODY_LENGTH, MAX_TAX_RATE_PCT } from '../limits.js';
import { parseTaxRate } from '../money.js';
import {
  createRequiredTextSchema,
  createStreetAddressSchema,
  createTextSchema,
  OPTIONAL_EMAIL_SCHEMA,
} from './fields.js';

const TAX_RATE_SCHEMA = v.pipe(
  v.string(),
  v.transform((text) => parseTaxRate(text.trim() || '0')),
  v.string(`Enter a rate from 0 to ${MAX_TAX_RATE_PCT}, with up to three decimals.`),
);

export const COMPANY_SCHEMA = v.object({
  name: createRequiredTextSchema('Company name'),
  licenseNumber: createTextSchema('License number'),
  phone: createTextSchema('Phone'),
  email: OPTIONAL_EMAIL_SCHEMA,
  website: createTextSchema('Website'),
  address: createStreetAddressSchema('Address'),
  brandColor: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i, 'Choose a color.')),
  taxRatePct: TAX_RATE_SCHEMA,
  termsText: createTextSchema('Terms', MAX_BODY_LENGTH),
});
