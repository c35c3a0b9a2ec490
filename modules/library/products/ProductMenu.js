// Import, and the actions on the user's own products among those that the search shows.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ActionMenu, showError, showUndo } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { formatCount } from '@lib/counts';

import { exportProducts } from '../priceList/priceListFiles';
import { setProductsDeleted } from './productService';
import { useBulkBlocker, useSharingAction } from './useBulkActions';

function ProductMenu({ items }) {
  const navigation = useNavigation();
  const blocker = useBulkBlocker();
  const changeSharing = useSharingAction();
  const { run } = useAsyncAction((action) => action(), { onError: showError });
  const ownProducts = items.filter(({ origin }) => origin === 'own');

  async function deleteProducts(products) {
    await setProductsDeleted(products, true);
    const restoreProducts = () => run(() => setProductsDeleted(products, false));
    showUndo(`Deleted ${formatCount(products.length, 'product')}.`, restoreProducts);
  }

  const createAction = (verb, products, { onPress, ...action }) =>
    products.length > 0 && {
      label: `${verb} ${formatCount(products.length, 'product')}`,
      onPress: () => onPress(products),
      ...action,
    };
  const blockedProps = blocker && { hint: blocker, disabled: true };

  const actions = [
    {
      label: 'Import a price list',
      hint: 'From a CSV or Excel file',
      icon: 'download-outline',
      onPress: () => navigation.navigate(ROUTES.PRODUCT_IMPORT),
    },
    createAction('Export', ownProducts, {
      hint: 'As a CSV file',
      icon: 'share-outline',
      onPress: (products) => run(() => exportProducts(products)),
    }),
    createAction(
      'Share',
      ownProducts.filter(({ shared }) => !shared),
      {
        hint: 'With your team, prices included',
        icon: 'people-outline',
        onPress: (products) => changeSharing(products, true),
        ...blockedProps,
      },
    ),
    createAction(
      'Stop sharing',
      ownProducts.filter(({ shared }) => shared),
      {
        icon: 'lock-closed-outline',
        onPress: (products) => changeSharing(products, false),
        ...blockedProps,
      },
    ),
    createAction('Delete', ownProducts, {
      icon: 'trash-outline',
      isDestructive: true,
      onPress: (products) => run(() => deleteProducts(products)),
      ...blockedProps,
    }),
  ];
  return <ActionMenu label="Product actions" title="Products" actions={actions} />;
}

export default memo(ProductMenu);
