// The catalog lines offered before anything is typed: recent, frequent, then usual for the job.
//
// A usage history is [{ moduleId, itemId, optionId, useCount }], most recently used first.

import { findById } from '../collections.js';

const MAX_HISTORY_LENGTH = 100;
const RECENT_ROW_COUNT = 5;
const FREQUENT_ROW_COUNT = 10;
const TYPICAL_ROW_COUNT = 20;

export function getCatalogKey({ moduleId, itemId, optionId }) {
  return `${moduleId}/${itemId}/${optionId}`;
}

export function getCatalogIds({ module, item, option }) {
  return { moduleId: module.id, itemId: item.id, optionId: option.id };
}

/** Returns the catalog keys of the lines in the group `groupId`. */
export function collectGroupKeys({ sections, lines }, groupId) {
  const moduleIds = new Map(
    sections
      .filter((section) => section.groupId === groupId)
      .map(({ id, tradeModuleId }) => [id, tradeModuleId]),
  );
  return new Set(
    lines
      .filter(({ sectionId }) => moduleIds.has(sectionId))
      .map(({ sectionId, itemId, optionId }) =>
        getCatalogKey({ moduleId: moduleIds.get(sectionId), itemId, optionId }),
      ),
  );
}

/** Returns `history` after one more use of the line with `catalogIds`. */
export function recordUsage(history, catalogIds) {
  const isSameLine = (entry) => getCatalogKey(entry) === getCatalogKey(catalogIds);
  const useCount = (history.find(isSameLine)?.useCount ?? 0) + 1;
  const otherEntries = history.filter((entry) => !isSameLine(entry));
  return [{ ...catalogIds, useCount }, ...otherEntries].slice(0, MAX_HISTORY_LENGTH);
}

function sortByUseCount(entries) {
  return [...entries].sort((left, right) => right.useCount - left.useCount);
}

function countPresetLines(presets) {
  const entriesByKey = new Map();
  for (const { tradeModuleId, lines } of presets.flatMap(({ sections }) => sections)) {
    for (const { itemId, optionId } of lines) {
      const catalogIds = { moduleId: tradeModuleId, itemId, optionId };
      const key = getCatalogKey(catalogIds);
      entriesByKey.set(key, {
        ...catalogIds,
        useCount: (entriesByKey.get(key)?.useCount ?? 0) + 1,
      });
    }
  }
  return [...entriesByKey.values()];
}

/** Adds { module, item, option } to each entry, and drops those that `modules` no longer has. */
function resolveEntries(entries, modules) {
  return entries.flatMap((entry) => {
    const module = findById(modules, entry.moduleId);
    const item = module && findById(module.items, entry.itemId);
    const option = item && findById(item.options, entry.optionId);
    return option ? [{ ...entry, module, item, option }] : [];
  });
}

/**
 * Returns { recent, frequent, typical }, each a list of { module, item, option } rows. Typical
 * lines are those of `presets` whose catalog key is not in `usedKeys`.
 */
export function listSuggestions({ history, modules, presets, usedKeys }) {
  const historyRows = resolveEntries(history, modules);
  const recent = historyRows.slice(0, RECENT_ROW_COUNT);
  const frequent = sortByUseCount(historyRows.slice(RECENT_ROW_COUNT)).slice(0, FREQUENT_ROW_COUNT);

  const excludedKeys = new Set([...usedKeys, ...[...recent, ...frequent].map(getCatalogKey)]);
  const presetEntries = countPresetLines(presets).filter(
    (entry) => !excludedKeys.has(getCatalogKey(entry)),
  );
  const typical = sortByUseCount(resolveEntries(presetEntries, modules)).slice(
    0,
    TYPICAL_ROW_COUNT,
  );
  return { recent, frequent, typical };
}
