// The entry point of lib/ for Node. The app imports the individual files.

export { grandTotal, parseAmount } from './money.js';
export { searchCatalog } from './catalog/search.js';
