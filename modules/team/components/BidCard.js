// One bid in a comparison: its amount, its difference from the lowest, its terms, and Award.

import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Row, StatusChip, Text } from '@components/common';
import { COLORS } from '@constants/theme';
import { formatShortDate, toCalendarDate } from '@lib/dates';
import { compareAmounts, formatMoney, formatSignedMoney } from '@lib/money';

import AssignmentChip from './AssignmentChip';
import BidDetails from './BidDetails';

function describeDate({ bid, dueAt }) {
  if (bid) return `Submitted ${formatShortDate(toCalendarDate(bid.submittedAt))}`;
  return dueAt ? `Due ${formatShortDate(dueAt)}` : 'No due date';
}

function DifferenceChip({ difference }) {
  if (difference === null) return null;
  if (compareAmounts(difference, 0) === 0) return <StatusChip tone="blue" label="Lowest" />;
  return <StatusChip label={formatSignedMoney(difference)} />;
}

export default function BidCard({ entry, onAward, onRemoveAward, style }) {
  const { assignment, amount, awardedAmount, difference, isScopeChanged } = entry;
  const isAwarded = awardedAmount !== null;
  const isRevised = isAwarded && amount !== null && amount !== awardedAmount;

  return (
    <Card
      role="group"
      aria-label={assignment.assigneeName}
      style={[style, isAwarded && styles.awarded]}
    >
      <Row align="flex-start">
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={2}>
            {assignment.assigneeName}
          </Text>
          <Text variant="caption">{describeDate(assignment)}</Text>
        </View>
        {assignment.status !== 'submitted' && <AssignmentChip assignment={assignment} />}
        {isAwarded && <StatusChip tone="green" icon="checkmark" label="Awarded" />}
      </Row>
      {amount === null && <Text color="secondary">No {assignment.purpose} yet.</Text>}
      {amount !== null && (
        <Row wrap>
          <Text variant="display" isTabular>
            {formatMoney(amount)}
          </Text>
          <DifferenceChip difference={difference} />
        </Row>
      )}
      {assignment.bid && <BidDetails bid={assignment.bid} />}
      {isScopeChanged && (
        <Banner tone="warning" message={`The scope changed after this ${assignment.purpose}.`} />
      )}
      {isRevised && (
        <Banner
          tone="warning"
          message={`Revised since you awarded it at ${formatMoney(awardedAmount)}.`}
          action={{ label: 'Update', onPress: onAward }}
        />
      )}
      {isAwarded && (
        <Button
          variant="secondary"
          label="Remove award"
          onPress={onRemoveAward}
          style={styles.button}
        />
      )}
      {!isAwarded && amount !== null && (
        <Button
          variant="secondary"
          icon="ribbon-outline"
          label="Award"
          onPress={onAward}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  awarded: { borderColor: COLORS.success },
  heading: { flex: 1 },
  button: { marginTop: 'auto' },
});
