// The bundled catalog: trade modules, presets, keyword rules and units of measure.
import rules from './rules.json' with { type: 'json' };

export { BUILT_IN_MODULES } from './modules/index.js';
export { BUILT_IN_PRESETS } from './presets/index.js';

export const BUILT_IN_RULES = rules;

export const UNITS = [
  'EA',
  'SF',
  'LF',
  'SY',
  'SQ',
  'CY',
  'TON',
  'HR',
  'DAY',
  'WK',
  'MO',
  'LS',
  'SET',
  'PR',
  'ROOM',
  'LOAD',
  'GAL',
];
