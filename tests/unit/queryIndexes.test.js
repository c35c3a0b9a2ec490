// The checker that validates the tests' queries against firestore.indexes.json.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeMissingIndex } from '../support/queryIndexes.js';

const BY_OWNER = ['ownerId', '==', 'sample'];
const BY_STAGE = ['stage', 'in', ['new']];
const BY_TAG = ['tags', 'array-contains', 'tile'];
const RECENT = ['updatedAt', '>', 0];
const NEWEST_FIRST = ['updatedAt', 'desc'];

const OWNER_FIELD = { fieldPath: 'ownerId', order: 'ASCENDING' };
const STAGE_FIELD = { fieldPath: 'stage', order: 'ASCENDING' };
const TAGS_FIELD = { fieldPath: 'tags', arrayConfig: 'CONTAINS' };
const NEWEST_FIELD = { fieldPath: 'updatedAt', order: 'DESCENDING' };

const NO_INDEXES = { indexes: [], fieldOverrides: [] };

function declareIndex(fields, collectionGroup = 'jobs') {
  return { ...NO_INDEXES, indexes: [{ collectionGroup, queryScope: 'COLLECTION', fields }] };
}

function declareOverride(fieldPath, indexes) {
  return { ...NO_INDEXES, fieldOverrides: [{ collectionGroup: 'jobs', fieldPath, indexes }] };
}

const createQuery = (where, orderBy) => ({ path: 'users/sample/jobs', where, orderBy });

const LIST_FIELDS = [OWNER_FIELD, STAGE_FIELD, NEWEST_FIELD];
const LIST_INDEX = declareIndex(LIST_FIELDS);
const LIST_QUERY = createQuery([BY_STAGE, BY_OWNER], NEWEST_FIRST);
const GROUP_INDEX = declareOverride('ownerId', [
  { queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' },
]);
const GROUP_QUERY = { collectionGroup: 'jobs', where: [BY_OWNER] };
const TAG_QUERY = createQuery([BY_OWNER, BY_TAG]);

const SERVED_CASES = [
  ['a whole collection whose fields are all exempt', createQuery(), declareOverride('*', [])],
  ['several equality filters', createQuery([BY_OWNER, BY_STAGE]), NO_INDEXES],
  ['a range and an order on one field', createQuery([RECENT], NEWEST_FIRST), NO_INDEXES],
  ['array-contains alone', createQuery([BY_TAG]), NO_INDEXES],
  ['filters in another order than their index', LIST_QUERY, LIST_INDEX],
  ['array-contains in a composite index', TAG_QUERY, declareIndex([TAGS_FIELD, OWNER_FIELD])],
  ['a collection group filter with its override', GROUP_QUERY, GROUP_INDEX],
];

const UNSERVED_CASES = [
  ['an equality and a range without an index', createQuery([BY_OWNER, RECENT]), NO_INDEXES],
  ['array-contains and an equality without an index', TAG_QUERY, NO_INDEXES],
  ['the opposite sort direction', { ...LIST_QUERY, orderBy: ['updatedAt', 'asc'] }, LIST_INDEX],
  ['fewer filters than the index has', createQuery([BY_OWNER], NEWEST_FIRST), LIST_INDEX],
  ['more filters than the index has', LIST_QUERY, declareIndex([OWNER_FIELD, NEWEST_FIELD])],
  ['an index on another collection', LIST_QUERY, declareIndex(LIST_FIELDS, 'products')],
  ['a collection group filter without an override', GROUP_QUERY, NO_INDEXES],
  ['a filter whose automatic index an override replaced', createQuery([BY_OWNER]), GROUP_INDEX],
  ['a subfield of an exempt map', createQuery([['bid.id', '==', 1]]), declareOverride('bid', [])],
  ['a field that the wildcard exempts', createQuery([BY_OWNER]), declareOverride('*', [])],
];

for (const [title, query, declared] of SERVED_CASES) {
  test(`indexes: accepts ${title}`, () => {
    assert.equal(describeMissingIndex(query, declared), null);
  });
}

for (const [title, query, declared] of UNSERVED_CASES) {
  test(`indexes: rejects ${title}`, () => {
    assert.match(describeMissingIndex(query, declared), /has no \w+ index on jobs/);
  });
}

test('indexes: the message lists the fields of the missing index', () => {
  assert.equal(
    describeMissingIndex(createQuery([BY_TAG], NEWEST_FIRST), NO_INDEXES),
    'firestore.indexes.json has no COLLECTION index on jobs (tags CONTAINS, updatedAt DESCENDING).',
  );
});
