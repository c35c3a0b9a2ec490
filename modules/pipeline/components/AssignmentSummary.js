// What the user was asked for on a proposal, and by when.

import { StatusChip, Text } from '@components/common';
import { useToday } from '@hooks/useToday';
import { formatShortDate } from '@lib/dates';
import { getAssignmentPath } from '@lib/documentPaths';
import { countDaysLate, PURPOSE_LABELS } from '@lib/team/assignments';
import { useAccount } from '@modules/account';
import { UnreadChip } from '@modules/messages';
import { useDocument } from '@services/sync';

function describeProgress({ bid, dueAt }) {
  if (bid) return ' · Submitted';
  return dueAt ? ` · Due ${formatShortDate(dueAt)}` : '';
}

export default function AssignmentSummary({ proposalId }) {
  const { userId } = useAccount();
  const today = useToday();
  const path = getAssignmentPath(proposalId, userId);
  const { document: assignment } = useDocument(path);
  if (!assignment) return null;

  return (
    <>
      <Text variant="caption" numberOfLines={1}>
        For {assignment.companyName}
      </Text>
      <Text variant="caption" color={countDaysLate(assignment, today) > 0 ? 'danger' : 'heading'}>
        {PURPOSE_LABELS[assignment.purpose]}
        {describeProgress(assignment)}
      </Text>
      {assignment.status === 'invited' && (
        <StatusChip icon="clipboard-outline" tone="blue" label="New assignment" />
      )}
      {assignment.lastIncomingMessage && (
        <UnreadChip proposalId={proposalId} assignment={assignment} />
      )}
    </>
  );
}
