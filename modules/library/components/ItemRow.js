// A library item in its list.

import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Row } from '@components/common';
import { SPACING } from '@constants/theme';
import { getItemTitle } from '@lib/library/items';

import BuiltInToggle from './BuiltInToggle';

function ItemRow({ tab, item, isSelected, onSelect }) {
  const { RowActions = BuiltInToggle } = tab;
  return (
    <ListRow
      title={getItemTitle(item)}
      subtitle={tab.describeItem(item)}
      color={item.isInForce ? undefined : 'secondary'}
      isSelected={isSelected}
      onPress={() => onSelect(item)}
      actions={
        <Row gap="xs" style={styles.actions}>
          <RowActions tab={tab} item={item} />
        </Row>
      }
    />
  );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
  actions: { paddingRight: SPACING.sm },
});
