// The rules for text that is typed in the scope builder.

import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '../limits.js';
import { createRequiredTextSchema, createTextSchema } from './fields.js';

export const LINE_DETAILS_SCHEMA = createTextSchema('Details', MAX_TEXT_LENGTH);
export const LINE_DESCRIPTION_SCHEMA = createRequiredTextSchema('Description', MAX_TEXT_LENGTH);

export const CUSTOM_LINE_SCHEMA = v.object({ freeText: LINE_DESCRIPTION_SCHEMA });

export const NAME_FORM_SCHEMA = v.object({ name: createRequiredTextSchema('Name') });

export const SAVE_PRESET_SCHEMA = v.object({
  ...NAME_FORM_SCHEMA.entries,
  description: createTextSchema('Description', MAX_TEXT_LENGTH),
});
