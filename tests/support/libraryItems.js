// Sample library documents.

export { buildLibraryDocuments } from '../../dev/seed/libraryBuilder.js';

export const SAMPLE_PRODUCT = { name: 'Bar faucet', sku: 'BF-1', unit: 'EA', unitPrice: '129.00' };
