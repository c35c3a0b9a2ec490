// Evaluates a query on the device as Firestore does on the server.
//
// A query is { path, where?: [[field, operator, value]], orderBy?: [field, direction], limit? }.
// A single document is the query { path, id }. `dependsOn` is the path of a document without which
// the server can have no results; by default it is the top-level document of `path`.

import { splitDocumentPath } from './paths.js';

// Firestore's range filters match only values of the operand's type.
const OPERATORS = {
  '==': (value, operand) => value === operand,
  '!=': (value, operand) => value !== undefined && value !== null && value !== operand,
  '<': (value, operand) => typeof value === typeof operand && value < operand,
  '>': (value, operand) => typeof value === typeof operand && value > operand,
  '>=': (value, operand) => typeof value === typeof operand && value >= operand,
  in: (value, operands) => operands.includes(value),
  'array-contains': (values, operand) => Array.isArray(values) && values.includes(operand),
};

const STATUSES_WORST_FIRST = ['denied', 'unavailable', 'loading'];

export function createDocumentQuery(documentPath) {
  const { collectionPath, id } = splitDocumentPath(documentPath);
  return { path: collectionPath, id };
}

/** Returns a string that identifies `query` and parses back to it. */
export function serializeQuery({ path, id, where, orderBy, limit, dependsOn }) {
  return JSON.stringify({ path, id, where, orderBy, limit, dependsOn });
}

/** A detached document is one that the server no longer returns, kept under its unsynced edits. */
export function isVisible(document) {
  return !document.deleted && !document.isDetached;
}

export function matchesQuery(document, { id, where = [] }) {
  if (id) return document.id === id;
  return where.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand));
}

function compareValues(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareInQueryOrder(left, right, { orderBy = ['id', 'asc'] }) {
  const [field, direction] = orderBy;
  const order = compareValues(left[field], right[field]) || compareValues(left.id, right.id);
  return direction === 'desc' ? -order : order;
}

/** Returns the visible documents in `documentsById` that `query` selects. */
export function evaluateQuery(documentsById, query) {
  return Object.values(documentsById)
    .filter((document) => isVisible(document) && matchesQuery(document, query))
    .sort((left, right) => compareInQueryOrder(left, right, query))
    .slice(0, query.limit);
}

/** Returns the status of a view that needs all the queries whose `statuses` are given. */
export function mergeStatuses(statuses) {
  return STATUSES_WORST_FIRST.find((status) => statuses.includes(status)) ?? 'ready';
}
