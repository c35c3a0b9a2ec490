// The owner's view of what assignees have submitted: bids side by side, and take-offs to apply.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryState, Screen, ScrollPane, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { isLive } from '@lib/team/assignments';
import { compareBids } from '@lib/team/bids';
import { requirePro } from '@modules/plan';
import { useWorkingCopy } from '@modules/proposal';
import { mergeStatuses } from '@services/sync';

import AssignDialog from './AssignDialog';
import { useAssignments } from './assignmentHooks';
import AssignmentsPanel from './AssignmentsPanel';
import BidComparison from './components/BidComparison';
import SectionHeading from './components/SectionHeading';
import TakeoffCard from './components/TakeoffCard';

// Wide enough for three bids in a row.
const MAX_CONTENT_WIDTH = 1040;

function SubmissionList({ assignments, workingCopy }) {
  const comparisons = useMemo(
    () => compareBids(assignments, workingCopy),
    [assignments, workingCopy],
  );
  const takeoffs = assignments.filter((entry) => entry.purpose === 'takeoff' && isLive(entry));

  if (comparisons.length + takeoffs.length === 0) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="No bids asked for yet"
        hint="Assign the same sections to a few subs, and their bids line up here."
        style={styles.emptyState}
      />
    );
  }
  return (
    <>
      {comparisons.map((comparison) => (
        <BidComparison
          key={comparison.id}
          proposalId={workingCopy.proposal.id}
          comparison={comparison}
        />
      ))}
      {comparisons.length > 0 && (
        <Text variant="caption">
          An award goes into your private costs. It changes no selling price and notifies nobody.
        </Text>
      )}
      {takeoffs.length > 0 && (
        <View style={styles.takeoffs}>
          <SectionHeading title="Take-offs" caption="Quantities measured for you" />
          {takeoffs.map((assignment) => (
            <TakeoffCard key={assignment.id} assignment={assignment} workingCopy={workingCopy} />
          ))}
        </View>
      )}
    </>
  );
}

export default function BidsView({ proposalId }) {
  const { workingCopy, status: copyStatus } = useWorkingCopy(proposalId);
  const { assignments, status } = useAssignments(proposalId);
  const [isAssigning, setIsAssigning] = useState(false);
  const proposal = workingCopy?.proposal;
  const backTo = proposal && {
    name: ROUTES.OPPORTUNITY,
    params: { opportunityId: proposal.opportunityId },
  };

  const assignButton = (
    <Button
      variant="link"
      icon="add"
      label="Assign"
      onPress={() => requirePro('assign', () => setIsAssigning(true))}
    />
  );

  return (
    <Screen title="Bids" subtitle={proposal?.title} backTo={backTo}>
      <QueryState
        status={mergeStatuses([copyStatus, status])}
        subject="proposal"
        isMissing={!proposal}
      >
        <ScrollPane contentContainerStyle={styles.content}>
          <SubmissionList assignments={assignments} workingCopy={workingCopy} />
          <AssignmentsPanel proposalId={proposalId} action={assignButton} hasBidsRow={false} />
        </ScrollPane>
      </QueryState>
      {isAssigning && (
        <AssignDialog proposalId={proposalId} onClose={() => setIsAssigning(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_CONTENT_WIDTH },
  emptyState: { flexGrow: 0 },
  takeoffs: { gap: SPACING.md },
});
