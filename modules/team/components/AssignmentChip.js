// The status of an assignment, or how late its submission is.

import { StatusChip } from '@components/common';
import { useToday } from '@hooks/useToday';
import { formatCount } from '@lib/counts';
import { countDaysLate } from '@lib/team/assignments';

const CHIPS_BY_STATUS = {
  invited: { label: 'Invited', tone: 'grey' },
  accepted: { label: 'Accepted', tone: 'blue' },
  submitted: { label: 'Submitted', tone: 'green' },
  revoked: { label: 'Revoked', tone: 'grey' },
};

export default function AssignmentChip({ assignment, style }) {
  const dayCount = countDaysLate(assignment, useToday());
  if (dayCount === 0) return <StatusChip {...CHIPS_BY_STATUS[assignment.status]} style={style} />;
  return <StatusChip tone="red" label={`${formatCount(dayCount, 'day')} late`} style={style} />;
}
