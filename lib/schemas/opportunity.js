// Input rules for an opportunity and for offering one.

import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../limits.js';
import { PROJECT_TYPES } from '../projectTypes.js';
import {
  createRequiredTextSchema,
  createStreetAddressSchema,
  createTextSchema,
  EMAIL_SCHEMA,
  OPTIONAL_EMAIL_SCHEMA,
} from './fields.js';

export const OPPORTUNITY_SCHEMA = v.object({
  clientName: createRequiredTextSchema('Client name'),
  clientEmail: OPTIONAL_EMAIL_SCHEMA,
  clientPhone: createTextSchema('Phone'),
  address: createStreetAddressSchema('Job address'),
  projectTypes: v.array(v.picklist(PROJECT_TYPES)),
  notes: createTextSchema('Notes', MAX_TEXT_LENGTH),
  recipientEmail: v.optional(OPTIONAL_EMAIL_SCHEMA, ''),
});

export const OFFER_RECIPIENT_SCHEMA = v.object({ recipientEmail: EMAIL_SCHEMA });
