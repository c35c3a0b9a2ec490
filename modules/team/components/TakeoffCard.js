// An assignee's take-off, which the owner applies to the scope in one tap.

import { StyleSheet } from 'react-native';

import { Button, Card, showUndo, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { formatCount } from '@lib/counts';
import { formatShortDate } from '@lib/dates';
import { applyTakeoff, compareTakeoff } from '@lib/team/takeoffs';
import { editProposal } from '@modules/proposal';

import AssignmentChip from './AssignmentChip';
import TakeoffTable from './TakeoffTable';

export default function TakeoffCard({ assignment, workingCopy }) {
  const { assigneeName, bid, dueAt } = assignment;
  const rows = compareTakeoff(bid?.quantities ?? [], workingCopy.lines);
  const changes = applyTakeoff(rows);
  const changeCountText = formatCount(changes.length, 'quantity', 'quantities');

  function applyQuantities() {
    showUndo(`Applied ${changeCountText}.`, editProposal(workingCopy.proposal.id, changes));
  }

  return (
    <Card
      title={assigneeName}
      action={<AssignmentChip assignment={assignment} style={styles.chip} />}
    >
      {!bid && (
        <Text color="secondary">
          No quantities yet.{dueAt && ` They are due ${formatShortDate(dueAt)}.`}
        </Text>
      )}
      {bid && rows.length === 0 && (
        <Text color="secondary">The measured lines are no longer in the scope.</Text>
      )}
      <TakeoffTable rows={rows} />
      {changes.length > 0 && (
        <Button label={`Apply ${changeCountText}`} onPress={applyQuantities} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { margin: SPACING.sm },
});
