// Input rules for offers, assignments, team membership and product sharing.

import * as v from 'valibot';

import {
  MAX_FILE_BYTES,
  MAX_INVITEE_COUNT,
  MAX_NAME_LENGTH,
  MAX_PRICE_LIST_ROW_COUNT,
  MAX_PROPOSAL_LINE_COUNT,
  MAX_TEXT_LENGTH,
} from '../limits.js';
import { PERMS, PURPOSES } from '../team/assignments.js';
import {
  CALENDAR_DATE_SCHEMA,
  createTextSchema,
  EMAIL_SCHEMA,
  ID_SCHEMA,
  STORAGE_KEY_SCHEMA,
} from './fields.js';
import { AMOUNT_SCHEMA } from './pricing.js';

const removeDuplicates = (values) => [...new Set(values)];

function createActionSchema(actions, entries) {
  return v.object({ action: v.picklist(actions), ...entries });
}

function createIdListSchema(maxCount) {
  return v.pipe(v.array(ID_SCHEMA), v.maxLength(maxCount), v.transform(removeDuplicates));
}

export const EMAIL_LIST_SCHEMA = v.pipe(
  v.array(EMAIL_SCHEMA),
  v.transform(removeDuplicates),
  v.nonEmpty('Enter at least one e-mail address.'),
  v.maxLength(MAX_INVITEE_COUNT, `Assign at most ${MAX_INVITEE_COUNT} people at once.`),
);

export const ASSIGNMENT_TERMS_ENTRIES = {
  perms: v.pipe(
    v.array(v.picklist(PERMS)),
    v.transform((perms) => PERMS.filter((perm) => perms.includes(perm))),
  ),
  dueAt: v.nullish(CALENDAR_DATE_SCHEMA, null),
  // An empty list means the whole scope.
  sectionIds: v.nullish(createIdListSchema(MAX_PROPOSAL_LINE_COUNT), []),
};

export const BID_TEXT_ENTRIES = {
  inclusions: v.nullish(createTextSchema('Inclusions', MAX_TEXT_LENGTH), ''),
  exclusions: v.nullish(createTextSchema('Exclusions', MAX_TEXT_LENGTH), ''),
};

const UPLOADED_FILE_SCHEMA = v.object({
  id: ID_SCHEMA,
  storageKey: STORAGE_KEY_SCHEMA,
  name: createTextSchema('The file name'),
  mimeType: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_FILE_BYTES)),
});

const TAKEOFF_QUANTITY_SCHEMA = v.object({
  lineId: ID_SCHEMA,
  quantity: v.pipe(v.string(), v.regex(/^\d{1,9}(\.\d{1,4})?$/)),
  unit: createTextSchema('The unit'),
});

const BID_SCHEMA = v.object({
  ...BID_TEXT_ENTRIES,
  amount: v.nullish(AMOUNT_SCHEMA, null),
  quantities: v.nullish(
    v.pipe(v.array(TAKEOFF_QUANTITY_SCHEMA), v.maxLength(MAX_PROPOSAL_LINE_COUNT)),
    [],
  ),
  file: v.nullish(UPLOADED_FILE_SCHEMA, null),
  // What the assignee had on screen, which may have changed by the time the bid arrives.
  sectionIds: ASSIGNMENT_TERMS_ENTRIES.sectionIds,
  scopeHash: v.nullish(v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)), null),
});

// `requestId` is made by the client. A request that is repeated with the same id has no effect.

export const OFFER_ACTION_SCHEMA = v.variant('action', [
  createActionSchema(['offer'], {
    opportunityId: ID_SCHEMA,
    email: EMAIL_SCHEMA,
    requestId: ID_SCHEMA,
  }),
  createActionSchema(['accept', 'decline', 'withdraw'], { opportunityId: ID_SCHEMA }),
]);

export const ASSIGNMENT_ACTION_SCHEMA = v.variant('action', [
  createActionSchema(['assign'], {
    ...ASSIGNMENT_TERMS_ENTRIES,
    proposalId: ID_SCHEMA,
    emails: EMAIL_LIST_SCHEMA,
    purpose: v.picklist(PURPOSES),
    requestId: ID_SCHEMA,
  }),
  createActionSchema(['setTerms'], {
    ...ASSIGNMENT_TERMS_ENTRIES,
    proposalId: ID_SCHEMA,
    assignmentId: ID_SCHEMA,
  }),
  createActionSchema(['revoke', 'restore'], { proposalId: ID_SCHEMA, assignmentId: ID_SCHEMA }),
  createActionSchema(['accept'], { proposalId: ID_SCHEMA }),
  createActionSchema(['submit'], { proposalId: ID_SCHEMA, bid: BID_SCHEMA, requestId: ID_SCHEMA }),
]);

export const TEAM_ACTION_SCHEMA = v.variant('action', [
  createActionSchema(['invite'], { email: EMAIL_SCHEMA, requestId: ID_SCHEMA }),
  createActionSchema(['cancelInvitation'], { email: EMAIL_SCHEMA }),
  createActionSchema(['accept', 'decline', 'leave'], { companyId: ID_SCHEMA }),
  createActionSchema(['setAdmin'], { userId: ID_SCHEMA, admin: v.boolean() }),
  createActionSchema(['remove'], { userId: ID_SCHEMA }),
]);

export const SHARE_PRODUCTS_SCHEMA = v.object({
  productIds: v.pipe(createIdListSchema(MAX_PRICE_LIST_ROW_COUNT), v.nonEmpty()),
  shared: v.boolean(),
});
