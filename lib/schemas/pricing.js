// The input rules of the Pricing & layout screen's forms.

import * as v from 'valibot';

import { describeAmountError, parseAmount } from '../money.js';
import { createRequiredTextSchema } from './fields.js';

/** A required amount: typed text in, a decimal string out. */
export const AMOUNT_SCHEMA = v.pipe(
  v.string(),
  v.check(
    (text) => parseAmount(text) !== null,
    ({ input }) => describeAmountError(input) ?? 'Enter an amount.',
  ),
  v.transform(parseAmount),
);

export const ALLOWANCE_SCHEMA = v.object({
  basis: v.picklist(['flat', 'unit']),
  amount: AMOUNT_SCHEMA,
});

export const PAYMENT_TEMPLATE_SCHEMA = v.object({
  name: createRequiredTextSchema('Template name'),
});
