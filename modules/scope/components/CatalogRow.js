// A catalog line in the search list. Once added, it shows its quantity, and a press removes it.

import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ListRow } from '@components/common';
import { SPACING } from '@constants/theme';
import { useOptimisticValue } from '@hooks/useOptimisticValue';
import { composeLineText } from '@lib/scope/lineText';

import QuantityField from './QuantityField';

function describePlacement({ module, isAdded, isInGroup }) {
  if (isAdded) return `Added to ${module.name}`;
  return isInGroup ? `${module.name} · already in the scope` : module.name;
}

function CatalogRow({ module, item, option, addedLine, isInGroup, onToggle }) {
  const title = composeLineText({ itemLabel: item.label, optionLabel: option.label });
  const [isAdded, setIsAdded] = useOptimisticValue(Boolean(addedLine), () =>
    onToggle({ module, item, option }),
  );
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
      aria-checked={isAdded}
      title={title}
      subtitle={describePlacement({ module, isAdded, isInGroup })}
      numberOfLines={3}
      leading={
        <Icon
          name={isAdded ? 'checkmark-circle' : 'add-circle-outline'}
          size={24}
          color={isAdded ? 'success' : 'accent'}
        />
      }
      actions={quantityField}
      hasChevron={false}
      onPress={() => setIsAdded(!isAdded)}
    />
  );
}

export default memo(CatalogRow);

const styles = StyleSheet.create({
  quantity: { width: 104, margin: SPACING.sm, marginLeft: 0 },
});
