// The fields of a product form.

import { StyleSheet } from 'react-native';

import { FormField, Row } from '@components/common';

export const BLANK_PRODUCT = { name: '', sku: '', unit: 'EA', unitPrice: '' };

export default function ProductFields({ form: { control } }) {
  return (
    <>
      <FormField control={control} name="name" label="Name" />
      <FormField control={control} name="sku" label="SKU (optional)" kind="verbatim" />
      <Row align="flex-start" gap="md">
        <FormField
          control={control}
          name="unitPrice"
          label="Price (optional)"
          kind="decimal"
          prefix="$"
          style={styles.price}
        />
        <FormField control={control} name="unit" label="Unit" kind="verbatim" style={styles.unit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { flex: 3 },
  unit: { flex: 2 },
});
