// The card that lists who is assigned to a proposal, with a link to their bids.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ListRow, QueryState, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { findById } from '@lib/collections';
import { expectsSubmission, isLive, PURPOSE_LABELS } from '@lib/team/assignments';

import { useAssignJobs, useAssignments } from './assignmentHooks';
import AssignmentRow from './components/AssignmentRow';
import JobStatus from './components/JobStatus';
import TermsDialog from './components/TermsDialog';

function BidsRow({ proposalId, assignments }) {
  const navigation = useNavigation();
  const submittedCount = assignments.filter(({ bid }) => bid).length;
  return (
    <ListRow
      icon="git-compare-outline"
      title="Bids and take-offs"
      subtitle={`${submittedCount} of ${assignments.length} submitted`}
      onPress={() => navigation.navigate(ROUTES.BIDS, { proposalId })}
    />
  );
}

export default function AssignmentsPanel({
  proposalId,
  title = 'Assignments',
  action,
  hasBidsRow = true,
}) {
  const { assignments, status } = useAssignments(proposalId);
  const jobs = useAssignJobs(proposalId);
  const [editedId, setEditedId] = useState(null);
  const liveAssignments = assignments.filter(isLive);
  const submittingAssignments = liveAssignments.filter(expectsSubmission);
  const editedAssignment = findById(liveAssignments, editedId);

  return (
    <>
      <Card title={title} icon="people-outline" action={action} isList>
        {liveAssignments.map((assignment) => (
          <AssignmentRow
            key={assignment.id}
            proposalId={proposalId}
            assignment={assignment}
            onEdit={() => setEditedId(assignment.id)}
          />
        ))}
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.payload.emails.join(', ')}
            subtitle={PURPOSE_LABELS[job.payload.purpose]}
          >
            <JobStatus job={job} />
          </ListRow>
        ))}
        {liveAssignments.length + jobs.length === 0 && (
          <QueryState status={status} subject="list">
            <Text color="secondary" style={styles.hint}>
              Ask subs for bids, or bring in an estimator. You choose what each of them sees.
            </Text>
          </QueryState>
        )}
        {hasBidsRow && submittingAssignments.length > 0 && (
          <BidsRow proposalId={proposalId} assignments={submittingAssignments} />
        )}
      </Card>
      {editedAssignment && (
        <TermsDialog
          proposalId={proposalId}
          assignment={editedAssignment}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
});
