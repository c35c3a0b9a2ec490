// Makes the Admin SDK reject a query that no declared index serves, as production Firestore does.

import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { describeMissingIndex } from '../../support/queryIndexes.js';

// A Query has no public accessor for its clauses, so they are recorded while it is built.
const descriptionsByQuery = new WeakMap();

function getDescription(query) {
  return { path: query.path, where: [], ...descriptionsByQuery.get(query) };
}

function recordClause(prototype, methodName, describeResult) {
  const buildQuery = prototype[methodName];
  prototype[methodName] = function buildRecordedQuery(...args) {
    const query = buildQuery.apply(this, args);
    descriptionsByQuery.set(query, describeResult(this, args));
    return query;
  };
}

function checkIndexBeforeRead(prototype, methodName, getTarget) {
  const readTarget = prototype[methodName];
  prototype[methodName] = function readCheckedTarget(...args) {
    const target = getTarget(this, args);
    const message = target instanceof Query && describeMissingIndex(getDescription(target));
    if (message) throw new Error(message);
    return readTarget.apply(this, args);
  };
}

export function enforceIndexes() {
  recordClause(Firestore.prototype, 'collectionGroup', (database, [collectionGroup]) => ({
    collectionGroup,
  }));
  recordClause(Query.prototype, 'where', (query, filter) => {
    const description = getDescription(query);
    return { ...description, where: [...description.where, filter] };
  });
  recordClause(Query.prototype, 'orderBy', (query, [field, direction = 'asc']) => {
    const isImplicitOrder = field === '__name__' && direction === 'asc';
    return { ...getDescription(query), ...(!isImplicitOrder && { orderBy: [field, direction] }) };
  });
  for (const methodName of ['limit', 'select', 'startAfter']) {
    recordClause(Query.prototype, methodName, getDescription);
  }
  checkIndexBeforeRead(Query.prototype, 'get', (query) => query);
  checkIndexBeforeRead(Query.prototype, 'count', (query) => query);
  checkIndexBeforeRead(Transaction.prototype, 'get', (transaction, [target]) => target);
}
