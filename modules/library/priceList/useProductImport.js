// The state of an import: the picked price list, its preview, and the two actions.

import { useMemo, useState } from 'react';

import { showError, showNotice } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { formatCount } from '@lib/counts';
import { planImport } from '@lib/priceList/importPlan';
import { extractProducts } from '@lib/priceList/products';
import { RefusalError } from '@services/sync';

import { importProducts } from '../products/productService';
import { useProducts } from '../products/useProducts';
import { pickPriceList } from './priceListFiles';

const RETRY_HINT = 'Import the file again to finish. Nothing is added twice.';

function createPreview({ products, problems }, existingProducts) {
  const plan = planImport(products, existingProducts);
  const fileProblem = problems.find(({ rowNumber }) => rowNumber === null)?.message;
  return {
    ...plan,
    problems,
    fileProblem,
    writeCount: plan.creations.length + plan.updates.length,
  };
}

export function useProductImport({ onImported }) {
  const { items } = useProducts();
  const [priceList, setPriceList] = useState(null);
  // The products at the start of a running import. Its own writes must not change its preview.
  const [initialProducts, setInitialProducts] = useState(null);
  const existingProducts = initialProducts ?? items;

  const contents = useMemo(
    () =>
      priceList && extractProducts(priceList.sheets[priceList.sheetIndex].rows, priceList.layout),
    [priceList],
  );
  const preview = useMemo(
    () => contents && createPreview(contents, existingProducts),
    [contents, existingProducts],
  );

  const pickAction = useAsyncAction(async () => {
    const picked = await pickPriceList();
    if (picked?.problem) throw new RefusalError(picked.problem);
    if (picked) setPriceList(picked);
  });

  async function runImport() {
    setInitialProducts(items);
    await importProducts(contents.products);
    showNotice(`Imported ${formatCount(preview.writeCount, 'product')}.`);
    onImported();
  }

  const importAction = useAsyncAction(runImport, {
    onError(message) {
      setInitialProducts(null);
      showError(`${message} ${RETRY_HINT}`);
    },
  });

  return { priceList, setPriceList, preview, pickAction, importAction };
}
