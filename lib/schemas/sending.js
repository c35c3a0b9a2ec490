// The inputs of a send.

import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../limits.js';
import { createTextSchema, EMAIL_SCHEMA } from './fields.js';

export const PROPOSAL_MAIL_SCHEMA = v.object({
  recipient: EMAIL_SCHEMA,
  message: createTextSchema('The message', MAX_TEXT_LENGTH),
});

export const VERSION_NUMBER_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
