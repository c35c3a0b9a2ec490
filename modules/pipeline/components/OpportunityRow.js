// An opportunity in a list: client, project types, address, stage and last update.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { useHasLargeText } from '@hooks/useHasLargeText';
import { formatRecentInstant } from '@lib/dates';
import { formatJobSummary } from '@lib/projectTypes';

import StageChip from './StageChip';

function OpportunityRow({ opportunity, today, isSelected, onOpen, children }) {
  const hasLargeText = useHasLargeText();
  const trailing = (
    <View style={hasLargeText ? styles.trailingRow : styles.trailing}>
      <View>
        <StageChip stage={opportunity.stage} />
      </View>
      <Text variant="label">{formatRecentInstant(opportunity.updatedAt, today)}</Text>
    </View>
  );

  return (
    <ListRow
      title={opportunity.clientName}
      subtitle={formatJobSummary(opportunity)}
      numberOfLines={1}
      trailing={trailing}
      hasChevron={false}
      isSelected={isSelected}
      onPress={() => onOpen(opportunity)}
    >
      {children}
    </ListRow>
  );
}

export default memo(OpportunityRow);

const styles = StyleSheet.create({
  trailingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
});
