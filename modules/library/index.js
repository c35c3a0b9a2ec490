// The Library: products, presets, trade modules, keyword rules, standard info and custom pages.

export { default as LibraryHost } from './LibraryHost';
export { default as ProductPicker } from './ProductPicker';
export { getKeywordRules, getPresets, getTradeModules, savePreset } from './libraryService';
export {
  useCustomPages,
  useKeywordRules,
  useLibraryStatus,
  usePresets,
  useStandardInfo,
  useTradeModules,
} from './useLibrary';
