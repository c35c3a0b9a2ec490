// The entry point of lib/ for Node. The app imports the individual files.

export { grandTotal, parseAmount } from './money.js';
export { searchCatalog } from './catalog/search.js';
export { keywordMatches } from './scope/keywords.js';
export { parseLength } from './scope/length.js';
export { readPriceList } from './priceList/readPriceList.js';
