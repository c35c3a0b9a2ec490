// What an owner may write in their own documents: which fields, of which types and sizes.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  MAX_AMOUNT,
  MAX_BODY_LENGTH,
  MAX_FILE_BYTES,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VIDEO_BYTES,
} from '../../lib/limits.js';
import { stampFields } from '../../lib/stamps.js';
import { CLIENT_FIELDS, FILE } from './support/fixtures.js';
import {
  createSiblingAs,
  deleteAsServer,
  filterAllowed,
  postMessageAs,
  setDocumentAs,
  updateDocumentAs,
} from './support/rulesHarness.js';

// A field type has the largest value that it accepts, and values that it must refuse.
const defineType = (largest, ...invalid) => ({ largest, invalid });
const defineText = (length) => defineType('é'.repeat(length), 'x'.repeat(length + 1), 7);
const defineList = (size) => defineType(Array(size).fill('x'), Array(size + 1).fill('x'), 'x');
const defineEnum = (value) => defineType(value, 'unknown');

const NAME = defineText(MAX_NAME_LENGTH);
const TEXT = defineText(MAX_TEXT_LENGTH);
const BODY = defineText(MAX_BODY_LENGTH);
const BOOLEAN = defineType(true, 'true');
const NUMBER = defineType(1.5, '1');
const INSTANT = defineType(new Date(), Date.now());
const AMOUNT = defineType(MAX_AMOUNT, '100000000.00', '-1.00', '1.005', 5);
const DECIMAL = defineType('999999999.9999', '1,000', 5);
const TAX_RATE = defineType('29.875', '30.001', '8.8755', 8);
const CALENDAR_DATE = defineType('2027-03-14', '03/14/2027', new Date());
const FILE_REF = defineType(
  { ...FILE, name: NAME.largest, sizeBytes: MAX_FILE_BYTES },
  { ...FILE, sizeBytes: MAX_FILE_BYTES + 1 },
  { ...FILE, mimeType: 'video/mp4', sizeBytes: MAX_VIDEO_BYTES + 1 },
  { ...FILE, storageKey: { nested: true } },
  { ...FILE, unitPrice: '5.00' },
  'kitchen.jpg',
);

const UPDATE_ONLY_FIELD_TYPES = {
  'users/owner': { name: NAME },
  'companies/acme': {
    name: NAME,
    logo: FILE_REF,
    brandColor: defineType('#2563EB', 'blue'),
    taxRatePct: TAX_RATE,
    termsText: BODY,
    phone: NAME,
    email: NAME,
    website: NAME,
    address: NAME,
    licenseNumber: NAME,
  },
};

const CREATABLE_FIELD_TYPES = {
  'products/private': { name: NAME, sku: NAME, unit: NAME, unitPrice: AMOUNT, updatedAt: INSTANT },
  'tradeModules/item': { name: NAME, items: defineList(1000) },
  'presets/item': {
    name: NAME,
    groupName: NAME,
    description: TEXT,
    projectType: NAME,
    sections: defineList(1000),
  },
  'keywordRules/item': { keyword: TEXT, kind: defineEnum('exclusion'), text: TEXT },
  'standardInfo/item': { title: NAME, body: BODY, enabled: BOOLEAN, sort: NUMBER },
  'customPages/item': { kind: defineEnum('upload'), title: NAME, body: BODY, file: FILE_REF },
  'opportunities/job': {
    clientName: NAME,
    address: NAME,
    projectTypes: defineList(20),
    searchTokens: defineList(500),
    stage: defineEnum('lost'),
    stageHistory: defineList(1000),
    updatedAt: INSTANT,
  },
  'opportunities/job/private/details': { clientEmail: NAME, clientPhone: NAME, notes: TEXT },
  'opportunities/job/attachments/plan': { kind: defineEnum('other'), file: FILE_REF },
  'proposals/draft': {
    title: NAME,
    number: NAME,
    pricingMethod: defineEnum('none'),
    pageOrder: defineList(200),
    hiddenPages: defineList(200),
    photoIds: defineList(200),
    coverPhotoId: NAME,
    validUntil: CALENDAR_DATE,
    startDate: CALENDAR_DATE,
    duration: NAME,
    editedVersion: NUMBER,
    updatedAt: INSTANT,
  },
  'proposals/draft/groups/group': {
    name: NAME,
    projectType: NAME,
    sort: NUMBER,
    room: defineType({ lengthFt: 12, widthFt: 10 }, '12 x 10'),
  },
  'proposals/draft/sections/section': {
    groupId: NAME,
    tradeModuleId: NAME,
    name: NAME,
    sort: NUMBER,
  },
  'proposals/draft/lines/line': {
    sectionId: NAME,
    itemId: NAME,
    optionId: NAME,
    itemLabel: NAME,
    optionLabel: NAME,
    quantity: DECIMAL,
    unit: NAME,
    measure: NAME,
    hasWaste: BOOLEAN,
    isQuantityTyped: BOOLEAN,
    productId: NAME,
    productName: NAME,
    freeText: TEXT,
    supply: defineEnum('others'),
    text: defineText(6000),
    sort: NUMBER,
  },
  'proposals/draft/clauses/rule': {
    sectionId: NAME,
    kind: defineEnum('note'),
    text: TEXT,
    keyword: TEXT,
    matchedWord: TEXT,
    removed: BOOLEAN,
  },
  'proposals/draft/prices/proposal': {
    lumpSum: AMOUNT,
    ballparkLow: AMOUNT,
    ballparkHigh: AMOUNT,
    taxRatePct: TAX_RATE,
    companyTaxRatePct: TAX_RATE,
    payments: defineList(50),
  },
  'proposals/draft/prices/section': {
    kind: defineEnum('upgrade'),
    amount: AMOUNT,
    isTyped: BOOLEAN,
    basis: defineEnum('unit'),
    title: NAME,
    description: TEXT,
    sort: NUMBER,
  },
  'proposals/draft/costs/line': {
    kind: defineEnum('bid'),
    markupPct: DECIMAL,
    unitPrice: AMOUNT,
    amount: AMOUNT,
    label: NAME,
    sectionIds: defineList(1000),
  },
};

const MESSAGE_FIELD_TYPES = { authorName: NAME, body: TEXT, attachment: FILE_REF };

function buildLargestFields(fieldTypes) {
  const entries = Object.entries(fieldTypes).map(([name, type]) => [name, type.largest]);
  const { fields, stamps } = stampFields(Object.fromEntries(entries), '0m5000000-device');
  return { ...fields, stamps };
}

function listInvalidFields(fieldTypes) {
  return Object.entries(fieldTypes).flatMap(([name, type]) =>
    type.invalid.map((value) => ({ [name]: value })),
  );
}

for (const [path, fieldTypes] of Object.entries(CREATABLE_FIELD_TYPES)) {
  test(`${path} can be created with every field at its limit`, async () => {
    await deleteAsServer(path);
    const fields = { ...CLIENT_FIELDS[path], ...buildLargestFields(fieldTypes) };
    await assertSucceeds(setDocumentAs('owner', path, fields));
  });
}

const FIELD_TYPES = { ...UPDATE_ONLY_FIELD_TYPES, ...CREATABLE_FIELD_TYPES };
for (const [path, fieldTypes] of Object.entries(FIELD_TYPES)) {
  const updateFields = (fields) => updateDocumentAs('owner', path, fields);

  test(`${path} can be updated with every field at its limit`, async () => {
    await assertSucceeds(updateFields(buildLargestFields(fieldTypes)));
  });

  test(`${path} refuses a value of the wrong type or size`, async () => {
    assert.deepEqual(await filterAllowed(listInvalidFields(fieldTypes), updateFields), []);
  });

  test(`${path} refuses a field that is not listed`, async () => {
    await assertFails(updateFields({ price: '5.00' }));
  });
}

test('a message can be posted with every field at its limit', async () => {
  await assertSucceeds(postMessageAs('scopeAssignee', buildLargestFields(MESSAGE_FIELD_TYPES)));
});

test('a message refuses a value of the wrong type or size', async () => {
  const postMessage = (fields) => postMessageAs('owner', fields);
  assert.deepEqual(await filterAllowed(listInvalidFields(MESSAGE_FIELD_TYPES), postMessage), []);
});

test('a message refuses null in a field that its readers display', async () => {
  const nullFields = [{ authorName: null }, { body: null }, { thread: null }];
  const postMessage = (fields) => postMessageAs('owner', fields);
  assert.deepEqual(await filterAllowed(nullFields, postMessage), []);
});

test('a video may be larger than other files', async () => {
  const file = { ...FILE, mimeType: 'video/mp4', sizeBytes: MAX_VIDEO_BYTES };
  await assertSucceeds(createSiblingAs('owner', 'opportunities/job/attachments/video', { file }));
});

test('a file can be recorded before its upload has a storage key', async () => {
  const file = { ...FILE, storageKey: null };
  await assertSucceeds(createSiblingAs('owner', 'opportunities/job/attachments/photo', { file }));
});

test('the sync fields must have their types', async () => {
  const invalidFields = [{ deleted: 'no' }, { stamps: [] }, { formatVersion: '1' }];
  const updateFields = (fields) => updateDocumentAs('owner', 'proposals/draft', fields);
  assert.deepEqual(await filterAllowed(invalidFields, updateFields), []);
});
