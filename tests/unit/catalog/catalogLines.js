// Resolves catalog and preset lines to their composed text and the rules that the text triggers.
import { BUILT_IN_MODULES, BUILT_IN_RULES } from '../../../lib/catalog/index.js';
import { createKeywordMatcher } from '../../../lib/scope/keywords.js';
import { buildOptionFields, composeLineText } from '../../../lib/scope/lineText.js';

const matcher = createKeywordMatcher(BUILT_IN_RULES.map((rule) => rule.keyword));

export const CATALOG_LINES = BUILT_IN_MODULES.flatMap((module) =>
  module.items.flatMap((item) =>
    item.options.map((option) => ({
      path: `${module.id}/${item.id}/${option.id}`,
      item,
      option,
      text: composeLineText(buildOptionFields(item, option)),
    })),
  ),
);

export const LINES_BY_PATH = new Map(CATALOG_LINES.map((line) => [line.path, line]));

export function listPresetLines(preset) {
  return preset.sections.flatMap(({ tradeModuleId, lines }) =>
    lines.map((line) => {
      const path = `${tradeModuleId}/${line.itemId}/${line.optionId}`;
      return { ...line, ...LINES_BY_PATH.get(path), path };
    }),
  );
}

export function listTriggeredRules(lines) {
  const matches = lines.flatMap((line) => matcher.findMatches(line.text));
  const keywords = new Set(matches.map((match) => match.keyword));
  return BUILT_IN_RULES.filter((rule) => keywords.has(rule.keyword));
}

export function listIds(records) {
  return records.map((record) => record.id);
}

export function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
