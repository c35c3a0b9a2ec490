// The Library: products, presets, trade modules, keyword rules, standard info and custom pages.

export { default as LibraryHost } from './LibraryHost';
export { default as LibraryItemView } from './LibraryItemView';
export { default as LibraryView } from './LibraryView';
export { default as ProductImportView } from './ProductImportView';
export { default as ProductPicker } from './ProductPicker';
export {
  createItem,
  getKeywordRules,
  getPresets,
  getTradeModules,
  savePreset,
} from './libraryService';
export { getProduct } from './products/productService';
export { useProductDownload } from './products/useProductSync';
export { default as OptionDropdowns } from './tradeModules/OptionDropdowns';
export {
  useCustomPages,
  useKeywordRules,
  useLibraryStatus,
  usePresets,
  useStandardInfo,
  useTradeModules,
} from './useLibrary';
