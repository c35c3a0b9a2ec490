// The Firestore collections that hold library items.

export const LIBRARY_COLLECTIONS = [
  'products',
  'tradeModules',
  'presets',
  'keywordRules',
  'standardInfo',
  'customPages',
];
