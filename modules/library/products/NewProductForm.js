// Creates a product from inside the product picker.

import { StyleSheet } from 'react-native';

import { Button, DialogScrollView, Row, SubmitContext, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { PRODUCT_SCHEMA } from '@lib/schemas/library';

import { createItem } from '../libraryService';
import ProductFields, { BLANK_PRODUCT } from './ProductFields';

export default function NewProductForm({ initialName, onCreate, onCancel }) {
  const form = useSchemaForm({
    schema: PRODUCT_SCHEMA,
    defaultValues: { ...BLANK_PRODUCT, name: initialName },
    onSubmit: (fields) => onCreate({ ...fields, id: createItem('products', fields) }),
  });

  return (
    <DialogScrollView contentContainerStyle={styles.content}>
      <Text role="heading" aria-level={3} variant="strong">
        New product
      </Text>
      <SubmitContext value={form.submit}>
        <ProductFields form={form} />
      </SubmitContext>
      <Row justify="flex-end" wrap>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button variant="success" label="Save and use" onPress={form.submit} />
      </Row>
    </DialogScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
