// Checks a query against firestore.indexes.json, which the Firestore emulator does not do.
//
// It is stricter than Firestore in one respect: it relies on index merging only for a query that
// has nothing but equality filters. An index is modeled as a list of "<field> <mode>" keys.

import DECLARED_INDEXES from '../../firestore.indexes.json' with { type: 'json' };

// Any other operator is a range filter, which Firestore serves from the index's sort order.
const MODES_BY_OPERATOR = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

const formatKey = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;
const isRangeFilter = ([, operator]) => !(operator in MODES_BY_OPERATOR);
const isEqualityFilter = ([, operator]) => MODES_BY_OPERATOR[operator] === 'ASCENDING';

/** A matching index starts with `filterKeys`, in any order, and ends with `sortKeys`. */
function buildRequiredIndex({ where = [], orderBy = [] }) {
  const [orderField, direction] = orderBy;
  const order = direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const rangeFields = where.filter(isRangeFilter).map(([field]) => field);
  const sortFields = new Set([orderField, ...rangeFields.sort()].filter(Boolean));
  return {
    filterKeys: where
      .filter((filter) => !isRangeFilter(filter))
      .map(([field, operator]) => `${field} ${MODES_BY_OPERATOR[operator]}`),
    sortKeys: [...sortFields].map((field) => `${field} ${order}`),
  };
}

function matchesIndex(indexKeys, { filterKeys, sortKeys }) {
  const prefix = indexKeys.slice(0, filterKeys.length);
  const suffix = indexKeys.slice(filterKeys.length);
  return filterKeys.every((key) => prefix.includes(key)) && suffix.join() === sortKeys.join();
}

/** An override replaces the automatic indexes. A field inherits its parent map's, then that of *. */
function getFieldIndexes(fieldPath, overrides) {
  const override = overrides.find((candidate) => candidate.fieldPath === fieldPath);
  if (override) return override.indexes;
  if (fieldPath === '*') return AUTOMATIC_INDEXES;
  return getFieldIndexes(fieldPath.split('.').slice(0, -1).join('.') || '*', overrides);
}

function listAvailableIndexes({ collectionId, queryScope, fieldPaths }, declared) {
  const isInCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  const isInScope = (index) => index.queryScope === queryScope;
  const overrides = declared.fieldOverrides.filter(isInCollection);
  const singleFieldIndexes = fieldPaths.flatMap((fieldPath) =>
    getFieldIndexes(fieldPath, overrides)
      .filter(isInScope)
      .map((index) => [formatKey({ ...index, fieldPath })]),
  );
  const compositeIndexes = declared.indexes.filter(isInCollection).filter(isInScope);
  return [...singleFieldIndexes, ...compositeIndexes.map(({ fields }) => fields.map(formatKey))];
}

/**
 * Returns a message that names the index that `query` lacks, or null if it is served.
 * `query` is { path or collectionGroup, where: [[field, operator]], orderBy: [field, direction] }.
 */
export function describeMissingIndex(query, declared = DECLARED_INDEXES) {
  const { path, collectionGroup, where = [], orderBy } = query;
  const fieldPaths = [...where, orderBy].filter(Boolean).map(([field]) => field);
  const collectionId = collectionGroup ?? path.split('/').at(-1);
  const queryScope = collectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const indexes = listAvailableIndexes({ collectionId, queryScope, fieldPaths }, declared);
  const hasIndex = (clauses) =>
    indexes.some((indexKeys) => matchesIndex(indexKeys, buildRequiredIndex(clauses)));

  const isMergeable = (filter) => isEqualityFilter(filter) && hasIndex({ where: [filter] });
  if (hasIndex(query) || (!orderBy && where.every(isMergeable))) return null;

  const { filterKeys, sortKeys } = buildRequiredIndex(query);
  const keys = [...filterKeys, ...sortKeys].join(', ');
  return `firestore.indexes.json has no ${queryScope} index on ${collectionId} (${keys}).`;
}
