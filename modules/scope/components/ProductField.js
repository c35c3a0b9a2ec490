// A line's product, which opens the product picker, and the button that removes it.

import { StyleSheet } from 'react-native';

import { FieldFrame, IconButton, ListRow } from '@components/common';
import { COLORS, RADII } from '@constants/theme';

import { useBuilder } from '../BuilderContext';

export default function ProductField({ line, disabled, onChoose }) {
  const { commands } = useBuilder();
  const removeButton = (
    <IconButton
      icon="close-outline"
      label="Remove product"
      onPress={() => commands.setLineProduct(line.id, null)}
    />
  );

  return (
    <FieldFrame label="Product">
      <ListRow
        icon="cube-outline"
        title={line.productName || 'Choose a product'}
        disabled={disabled}
        onPress={onChoose}
        actions={line.productName ? removeButton : null}
        style={styles.row}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.control, borderWidth: 1, borderColor: COLORS.borderStrong },
});
