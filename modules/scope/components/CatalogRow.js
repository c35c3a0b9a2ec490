// A catalog line in the search list. Once added, it shows its quantity, and a press removes it.

import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ListRow } from '@components/common';
import { SPACING } from '@constants/theme';
import { composeLineText } from '@lib/scope/lineText';

import QuantityField from './QuantityField';

function describePlacement({ module, addedLine, isInGroup }) {
  if (addedLine) return `Added to ${module.name}`;
  return isInGroup ? `${module.name} · already in the scope` : module.name;
}

function CatalogRow({ module, item, option, addedLine, isInGroup, onToggle }) {
  const title = composeLineText({ itemLabel: item.label, optionLabel: option.label });
  // The check mark shows at once, and the field follows in an interruptible render.
  const hasQuantityField = useDeferredValue(Boolean(addedLine));
  const quantityField = addedLine && hasQuantityField && (
    <QuantityField
      key={addedLine.id}
      line={addedLine}
      label={`Quantity of ${title}`}
      isLabelHidden
      suffix={addedLine.unit}
      style={styles.quantity}
    />
  );

  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(addedLine)}
      title={title}
      subtitle={describePlacement({ module, addedLine, isInGroup })}
      numberOfLines={3}
      leading={
        <Icon
          name={addedLine ? 'checkmark-circle' : 'add-circle-outline'}
          size={24}
          color={addedLine ? 'success' : 'accent'}
        />
      }
      actions={quantityField}
      hasChevron={false}
      onPress={() => onToggle({ module, item, option })}
    />
  );
}

export default memo(CatalogRow);

const styles = StyleSheet.create({
  quantity: { width: 104, margin: SPACING.sm, marginLeft: 0 },
});
