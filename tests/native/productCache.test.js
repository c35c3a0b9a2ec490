// When a product list reads from the server.

import { createProductCache } from '../../modules/library/products/productCache';
import { fetchProductPage } from '../../modules/library/products/productRemote';
import { SAMPLE_PRODUCT } from '../support/libraryItems';

jest.mock('../../modules/library/products/productRemote');

const UPDATED_AT = 5000;
const DOCUMENT = { ...SAMPLE_PRODUCT, id: 'faucet', updatedAt: UPDATED_AT, stamps: {} };

/** The server has one full page of products, so the page after it is empty. */
function openEmptyCache() {
  fetchProductPage
    .mockReset()
    .mockResolvedValueOnce({ documents: [DOCUMENT], nextPageToken: 'second-page' })
    .mockResolvedValue({ documents: [], nextPageToken: null });
  const cacheKey = expect.getState().currentTestName;
  return createProductCache({ userId: 'user', origin: 'own', where: [], cacheKey }, jest.fn());
}

async function openDownloadedCache() {
  const cache = openEmptyCache();
  await cache.refreshThrough(UPDATED_AT, { isDownloadRequested: true });
  fetchProductPage.mockClear();
  return cache;
}

test('a list that is not on the device is not read until a download is requested', async () => {
  await openEmptyCache().refreshThrough(UPDATED_AT, { isDownloadRequested: false });

  expect(fetchProductPage).not.toHaveBeenCalled();
});

test('a list on the device reads its changes without a request', async () => {
  const cache = await openDownloadedCache();

  await cache.refreshThrough(UPDATED_AT + 1, { isDownloadRequested: false });

  expect(fetchProductPage).toHaveBeenCalledTimes(1);
});

test('an unchanged list that ends with a full page is not read again', async () => {
  const cache = await openDownloadedCache();

  await cache.refreshThrough(UPDATED_AT, { isDownloadRequested: true });

  expect(fetchProductPage).not.toHaveBeenCalled();
});
