// In these tests, a query that no declared index serves fails as it would in production.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCollection, runTransaction } from '../../functions/shared/documents.js';
import { setUpBackend } from './support/backend.js';

const UNINDEXED_QUERY = {
  collectionGroup: 'members',
  where: [['admin', '==', true]],
  orderBy: ['name', 'desc'],
  limit: 1,
};
const EXPECTED_ERROR = /no COLLECTION_GROUP index on members \(admin ASCENDING, name DESCENDING\)/;

setUpBackend();

test('indexes: an unindexed query is rejected', async () => {
  await assert.rejects(readCollection(UNINDEXED_QUERY), EXPECTED_ERROR);
});

test('indexes: an unindexed query is rejected inside a transaction', async () => {
  const result = runTransaction((transaction) => readCollection(UNINDEXED_QUERY, transaction));

  await assert.rejects(result, EXPECTED_ERROR);
});
