// The strict schema of a proposal document, which the server receives from a client.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { FORMAT_VERSION } from '../formatVersion.js';
import { MAX_FROZEN_DOCUMENT_BYTES, MAX_NAME_LENGTH, MAX_PAYMENT_COUNT } from '../limits.js';
import { parseTaxRate } from '../money.js';
import { hasFixedPrice, PRICING_METHODS } from '../pricing/methods.js';
import { CALENDAR_DATE_SCHEMA } from '../schemas/fields.js';
import { CHANGE_KIND_LABELS } from './changes.js';
import { listLines } from './traversal.js';

const MAX_PAGE_COUNT = 200;

const NAME = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));

// Composed text can exceed the limit of the field it came from; the send checks limit the total.
const TEXT = v.pipe(v.string(), v.maxLength(MAX_FROZEN_DOCUMENT_BYTES));

const DATE = v.pipe(
  CALENDAR_DATE_SCHEMA,
  v.check((date) => isValid(parseISO(date)), 'The date does not exist.'),
);
const POSITIVE_INTEGER = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const OPTIONAL_AMOUNT = v.nullable(v.pipe(v.string(), v.regex(/^\d{1,8}(\.\d{1,2})?$/)));
const CALCULATED_AMOUNT = v.pipe(v.string(), v.regex(/^-?\d{1,15}\.\d{2}$/));
const DECIMAL = v.pipe(v.string(), v.regex(/^\d{1,9}(\.\d{1,4})?$/));
const TAX_RATE = v.pipe(
  v.string(),
  v.regex(/^\d{1,2}(\.\d{1,3})?$/),
  v.check((rate) => parseTaxRate(rate) !== null, 'taxRatePct is out of range.'),
);

const FILE = v.strictObject({
  id: NAME,
  storageKey: v.nullable(TEXT),
  name: TEXT,
  mimeType: NAME,
  sizeBytes: v.number(),
});

const LINE = v.strictObject({
  id: NAME,
  label: NAME,
  text: TEXT,
  supply: v.nullable(v.picklist(['owner', 'others'])),
  allowance: v.nullable(
    v.strictObject({
      basis: v.picklist(['flat', 'unit']),
      amount: v.unwrap(OPTIONAL_AMOUNT),
      quantity: v.nullable(DECIMAL),
      unit: NAME,
    }),
  ),
});

const PRICED_ENTRIES = { id: NAME, name: NAME, price: OPTIONAL_AMOUNT };
const SECTION = v.strictObject({ ...PRICED_ENTRIES, lines: v.array(LINE) });
const GROUP = v.strictObject({ ...PRICED_ENTRIES, sections: v.array(SECTION) });

const UPGRADE = v.strictObject({
  id: NAME,
  title: NAME,
  description: TEXT,
  amount: OPTIONAL_AMOUNT,
  isAccepted: v.optional(v.literal(true)),
});

const PAYMENT = v.strictObject({
  label: NAME,
  basis: v.picklist(['percent', 'amount']),
  value: v.nullable(DECIMAL),
});

const PRICING = v.strictObject({
  method: v.picklist(PRICING_METHODS),
  lumpSum: OPTIONAL_AMOUNT,
  ballparkLow: OPTIONAL_AMOUNT,
  ballparkHigh: OPTIONAL_AMOUNT,
  taxRatePct: v.nullable(TAX_RATE),
  upgrades: v.array(UPGRADE),
  payments: v.pipe(v.array(PAYMENT), v.maxLength(MAX_PAYMENT_COUNT)),
  paymentBaseTotal: v.optional(CALCULATED_AMOUNT),
});

const CHANGE = v.strictObject({
  kind: v.picklist(Object.keys(CHANGE_KIND_LABELS)),
  location: TEXT,
  before: v.nullable(TEXT),
  after: v.nullable(TEXT),
});

const PRICE_CHANGE = v.strictObject({
  before: CALCULATED_AMOUNT,
  after: CALCULATED_AMOUNT,
  difference: CALCULATED_AMOUNT,
});

function createPageSchema(kind, entries = {}) {
  return v.strictObject({ id: NAME, kind: v.literal(kind), ...entries });
}

const PAGE = v.variant('kind', [
  createPageSchema('cover', { body: TEXT, file: v.nullable(FILE) }),
  createPageSchema('intro', { title: TEXT, body: TEXT }),
  createPageSchema('changes', {
    baseVersion: POSITIVE_INTEGER,
    isChangeOrder: v.boolean(),
    entries: v.array(CHANGE),
    price: v.nullable(PRICE_CHANGE),
  }),
  createPageSchema('scope'),
  createPageSchema('photos', { files: v.array(FILE) }),
  createPageSchema('standardInfo', { items: v.array(v.strictObject({ title: NAME, body: TEXT })) }),
  createPageSchema('terms', { body: TEXT }),
  createPageSchema('signature'),
  createPageSchema('upload', { title: TEXT, file: FILE }),
]);

const COMPANY = v.strictObject({
  name: NAME,
  logo: v.nullable(FILE),
  brandColor: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
  phone: NAME,
  email: NAME,
  website: NAME,
  address: NAME,
  licenseNumber: NAME,
});

function hasOneScopePage(pages) {
  return pages.filter((page) => page.kind === 'scope').length === 1;
}

function matchesPricingMethod(document) {
  const { method, lumpSum, ballparkLow, ballparkHigh, taxRatePct, upgrades, payments } =
    document.pricing;
  const sections = document.groups.flatMap((group) => group.sections);
  const hasAllowances = listLines(document).some(({ line }) => line.allowance);
  return (
    (method === 'lump_sum' || lumpSum === null) &&
    (method === 'ballpark' || (ballparkLow === null && ballparkHigh === null)) &&
    (method === 'per_product' || document.groups.every((group) => group.price === null)) &&
    (method === 'per_section' || sections.every((section) => section.price === null)) &&
    (hasFixedPrice(method) || payments.length === 0) &&
    (method !== 'none' || (upgrades.length === 0 && !hasAllowances)) &&
    (method === 'none') === (taxRatePct === null)
  );
}

export const DOCUMENT_SCHEMA = v.pipe(
  v.strictObject({
    formatVersion: v.literal(FORMAT_VERSION),
    title: NAME,
    number: NAME,
    version: POSITIVE_INTEGER,
    date: DATE,
    validUntil: v.nullable(DATE),
    startDate: v.nullable(DATE),
    duration: NAME,
    company: COMPANY,
    sender: v.strictObject({ name: NAME, email: NAME }),
    client: v.strictObject({ name: NAME, email: NAME, phone: NAME, address: NAME }),
    pricing: PRICING,
    groups: v.array(GROUP),
    notes: v.array(TEXT),
    exclusions: v.array(TEXT),
    pages: v.pipe(
      v.array(PAGE),
      v.maxLength(MAX_PAGE_COUNT),
      v.check(hasOneScopePage, 'pages must contain exactly one scope page.'),
    ),
  }),
  v.check(matchesPricingMethod, 'The amounts in the document do not match pricing.method.'),
);

/** The images of a document, as raster data URIs by file id. */
export const IMAGES_SCHEMA = v.record(
  NAME,
  v.pipe(v.string(), v.regex(/^data:image\/(?:jpeg|png|webp|gif);base64,/)),
);
