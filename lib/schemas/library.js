// The input rules of the Library's editors.

import * as v from 'valibot';

import { RULE_KIND_LABELS } from '../library/labels.js';
import { MAX_BODY_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';
import { describeAmountError, parseAmount } from '../money.js';
import { PROJECT_TYPES } from '../projectTypes.js';
import { describeQuantityError, parseQuantity } from '../scope/quantity.js';
import { createRequiredTextSchema, createTextSchema } from './fields.js';

/** Returns a schema whose output is `parse(text)`, which is null for blank text. */
function createParsedTextSchema(parse, describeError) {
  const isValid = (text) => text.trim() === '' || parse(text) !== null;
  return v.pipe(
    v.string(),
    v.check(isValid, ({ input }) => describeError(input)),
    v.transform(parse),
  );
}

export const PRODUCT_SCHEMA = v.object({
  name: createRequiredTextSchema('Name'),
  sku: createTextSchema('SKU'),
  unit: createTextSchema('Unit'),
  unitPrice: createParsedTextSchema(parseAmount, describeAmountError),
});

// Loose objects keep the aliases, measure and waste of a copied built-in module.
const MODULE_OPTION_SCHEMA = v.looseObject({ label: createRequiredTextSchema('Option') });

export const MODULE_ITEM_SCHEMA = v.looseObject({
  label: createRequiredTextSchema('Item'),
  options: v.pipe(v.array(MODULE_OPTION_SCHEMA), v.nonEmpty('Add at least one option.')),
});

export const TRADE_MODULE_SCHEMA = v.object({
  name: createRequiredTextSchema('Name'),
  items: v.pipe(v.array(MODULE_ITEM_SCHEMA), v.nonEmpty('Add at least one item.')),
});

export const PRESET_SCHEMA = v.object({
  name: createRequiredTextSchema('Name'),
  groupName: createTextSchema('Heading'),
  description: createTextSchema('Description', MAX_TEXT_LENGTH),
  projectType: v.picklist(PROJECT_TYPES, 'Choose a project type.'),
  sections: v.pipe(v.array(v.looseObject({})), v.nonEmpty('Add at least one line.')),
});

export const KEYWORD_RULE_SCHEMA = v.object({
  keyword: v.pipe(
    createTextSchema('Keyword', MAX_TEXT_LENGTH),
    v.regex(/[^,\s]/, 'Keyword is required.'),
  ),
  kind: v.picklist(Object.keys(RULE_KIND_LABELS)),
  text: createRequiredTextSchema('Text', MAX_TEXT_LENGTH),
});

export const STANDARD_INFO_SCHEMA = v.object({
  title: createRequiredTextSchema('Title'),
  body: createRequiredTextSchema('Text', MAX_BODY_LENGTH),
  enabled: v.boolean(),
});

function createPageSchema(kind, entries) {
  return v.object({
    kind: v.literal(kind),
    title: createRequiredTextSchema('Title'),
    body: createTextSchema('Text', MAX_BODY_LENGTH),
    file: v.nullable(v.looseObject({})),
    ...entries,
  });
}

export const CUSTOM_PAGE_SCHEMA = v.variant('kind', [
  createPageSchema('upload', { file: v.looseObject({}, 'Add a PDF or an image.') }),
  createPageSchema('cover'),
  createPageSchema('intro', { body: createRequiredTextSchema('Text', MAX_BODY_LENGTH) }),
]);

export const PRESET_LINE_SCHEMA = v.pipe(
  v.object({
    tradeModuleId: v.string('Choose a trade.'),
    // The fields of the chosen item and option. A custom line has none.
    line: v.nullable(v.looseObject({})),
    quantity: createParsedTextSchema(parseQuantity, describeQuantityError),
    freeText: createTextSchema('Details', MAX_TEXT_LENGTH),
  }),
  v.forward(
    v.check(
      ({ line, freeText }) => Boolean(line?.itemLabel || freeText),
      'Choose an item and an option, or describe the work here.',
    ),
    ['freeText'],
  ),
);
