// An opportunity in a list: client, project types, address, stage and last update.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { formatRecentInstant } from '@lib/dates';
import { formatJobSummary } from '@lib/projectTypes';

import StageChip from './StageChip';

function OpportunityRow({ opportunity, today, isSelected, onOpen, children }) {
  const trailing = (
    <View style={styles.trailing}>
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
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
});
