// Warns in the Assign sheet that a new purpose replaces one that someone has already answered.

import { useWatch } from 'react-hook-form';

import { Banner } from '@components/common';
import { splitAddresses } from '@lib/schemas/teamForms';
import { PURPOSE_PHRASES } from '@lib/team/assignments';

import { useAssignments } from '../assignmentHooks';

export default function ReplacementBanner({ control, proposalId }) {
  const [emailText, purpose] = useWatch({ control, name: ['emails', 'purpose'] });
  const { assignments } = useAssignments(proposalId);
  const emails = splitAddresses(emailText.toLowerCase());

  return assignments
    .filter((assignment) => assignment.bid && assignment.purpose !== purpose)
    .filter(({ assigneeEmail }) => emails.includes(assigneeEmail))
    .map((assignment) => (
      <Banner
        key={assignment.id}
        tone="warning"
        title={`${assignment.assigneeName} has submitted ${PURPOSE_PHRASES[assignment.purpose]}`}
        message="It is kept, but they can’t see or revise it until you assign them for that purpose again."
      />
    ));
}
