// The lazily loaded chunk that holds the CSV and .xlsx libraries.

export { openPriceList } from '@lib/priceList/readPriceList';
export { writePriceList } from '@lib/priceList/writePriceList';
