// Input rules for signing in, signing up and the profile.

import * as v from 'valibot';

import { createRequiredTextSchema, EMAIL_SCHEMA } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;

export const ROLE_TAG_LABELS = {
  contractor: 'Contractor',
  estimator: 'Estimator',
  sales: 'Sales',
  lead_provider: 'Lead provider',
  manager: 'Manager',
  consultant: 'Consultant',
};

export const PROFILE_SCHEMA = v.object({
  name: createRequiredTextSchema('Your name'),
  companyName: createRequiredTextSchema('Company name'),
  roleTag: v.picklist(Object.keys(ROLE_TAG_LABELS), 'Choose your role.'),
});

export const USER_NAME_SCHEMA = v.pick(PROFILE_SCHEMA, ['name']);

export const EMAIL_FORM_SCHEMA = v.object({ email: EMAIL_SCHEMA });

export const PASSWORD_SIGN_IN_SCHEMA = v.object({
  email: EMAIL_SCHEMA,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export const LINK_SIGN_IN_SCHEMA = v.object({
  email: EMAIL_SCHEMA,
  link: v.pipe(
    v.string(),
    // Mail apps wrap long links and put angle brackets around them.
    v.transform((link) => link.replace(/[\s<>]/g, '')),
    v.nonEmpty('Paste the link from the e-mail.'),
  ),
});

export const LINK_SIGN_UP_SCHEMA = v.object({ ...PROFILE_SCHEMA.entries, email: EMAIL_SCHEMA });

export const PASSWORD_SIGN_UP_SCHEMA = v.object({
  ...LINK_SIGN_UP_SCHEMA.entries,
  password: v.pipe(
    v.string(),
    v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  ),
});

/** Returns the schema of the confirmation that deletes the account at `accountEmail`. */
export function createDeletionSchema(accountEmail) {
  const message = 'That isn’t the address of this account.';
  return v.object({ email: v.pipe(EMAIL_SCHEMA, v.value(accountEmail, message)) });
}
