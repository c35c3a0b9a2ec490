// The Products tab.

import { Card, SwitchRow } from '@components/common';
import { formatCount } from '@lib/counts';
import { formatUnitPrice } from '@lib/library/labels';
import { formatAmount } from '@lib/money';
import { PRODUCT_SCHEMA } from '@lib/schemas/library';

import DetailField from '../components/DetailField';
import ListHeading from '../components/ListHeading';
import { defineTab } from '../defineTab';
import ProductFields, { BLANK_PRODUCT } from './ProductFields';
import ProductMenu from './ProductMenu';
import ProductRow from './ProductRow';
import { useBulkBlocker, useSharingAction } from './useBulkActions';

function SharingCard({ product }) {
  const blocker = useBulkBlocker();
  const changeSharing = useSharingAction();
  return (
    <Card>
      <SwitchRow
        label="Share with my team"
        hint={blocker ?? 'Teammates can use it and see its price.'}
        value={product.shared}
        disabled={blocker !== null}
        onChange={(shared) => changeSharing([product], shared)}
      />
    </Card>
  );
}

function ProductEditorFields({ form, item }) {
  return (
    <>
      <Card>
        <ProductFields form={form} />
      </Card>
      {item && <SharingCard product={item} />}
    </>
  );
}

function ProductDetails({ item }) {
  return (
    <Card>
      <DetailField label="Name" value={item.name} />
      <DetailField label="SKU" value={item.sku} />
      <DetailField label={item.unitPrice ? 'Price' : 'Unit'} value={formatUnitPrice(item)} />
    </Card>
  );
}

function ProductCountHeading({ items, status }) {
  if (items.length === 0) return null;
  const count = formatCount(items.length, 'product');
  return <ListHeading title={status === 'loading' ? `${count} · Updating…` : count} />;
}

export const PRODUCTS_TAB = defineTab({
  collection: 'products',
  label: 'Products',
  noun: 'product',
  icon: 'pricetag-outline',
  purpose:
    'Keep the fixtures and materials you quote, with their prices, and pick them for a scope line.',
  schema: PRODUCT_SCHEMA,
  blankValues: BLANK_PRODUCT,
  toFormValues: ({ name, sku, unit, unitPrice }) => ({
    name,
    sku,
    unit,
    unitPrice: unitPrice === null ? '' : formatAmount(unitPrice),
  }),
  // A cached product already has its search text.
  toSearchEntries: (products) => products,
  isCopyable: false,
  isGroupedByOrigin: false,
  Fields: ProductEditorFields,
  Details: ProductDetails,
  Row: ProductRow,
  ListActions: ProductMenu,
  ListHeader: ProductCountHeading,
});
