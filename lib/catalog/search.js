// Searches the built-in and company trade modules for scope lines.
import { BUILT_IN_MODULES } from './modules/index.js';
import { parseQuery } from './searchQuery.js';
import { rankRows } from './searchRanking.js';

const MAX_ROWS = 50;
const DISTINCT_ITEM_COUNT = 5;
const MIN_SCORE_RATIO = 0.4;

function promoteDistinctItems(rows) {
  const leadingRows = [];
  const remainingRows = [];
  for (const row of rows) {
    const isPromoted =
      leadingRows.length < DISTINCT_ITEM_COUNT &&
      leadingRows.every(({ item }) => item !== row.item);
    if (isPromoted) leadingRows.push(row);
    else remainingRows.push(row);
  }
  return [...leadingRows, ...remainingRows];
}

/**
 * Returns `{ module, item, option }` rows for `query`, best first.
 * `companyModules` is indexed once per array identity: pass a new array after a change.
 */
export function searchCatalog(query, companyModules = []) {
  const rows = rankRows(parseQuery(query, [companyModules, BUILT_IN_MODULES]));
  const relevantRows = rows.filter((row) => row.score >= rows[0].score * MIN_SCORE_RATIO);
  return promoteDistinctItems(relevantRows)
    .slice(0, MAX_ROWS)
    .map(({ module, item, option }) => ({ module, item, option }));
}
