// The Library's tabs, in order.

import { CUSTOM_PAGES_TAB } from './customPages/customPagesTab';
import { KEYWORD_RULES_TAB } from './keywordRules/keywordRulesTab';
import { PRESETS_TAB } from './presets/presetsTab';
import { PRODUCTS_TAB } from './products/productsTab';
import { STANDARD_INFO_TAB } from './standardInfo/standardInfoTab';
import { TRADE_MODULES_TAB } from './tradeModules/tradeModulesTab';

const TABS = [
  PRODUCTS_TAB,
  PRESETS_TAB,
  TRADE_MODULES_TAB,
  KEYWORD_RULES_TAB,
  STANDARD_INFO_TAB,
  CUSTOM_PAGES_TAB,
];

export const TAB_OPTIONS = TABS.map(({ collection, label }) => ({ value: collection, label }));

/** `tabId` is a collection name. Any other value selects the first tab. */
export function findTab(tabId) {
  return TABS.find(({ collection }) => collection === tabId) ?? TABS[0];
}
